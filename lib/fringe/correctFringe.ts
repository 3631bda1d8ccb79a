import { computeArea } from '@/lib/geometry/rect';
import { removeColorProfile } from '@/lib/jpeg/colorProfile';
import { copyJpegMetadata } from '@/lib/jpeg/copyJpegMetadata';
import { isJpegComplete } from '@/lib/jpeg/isJpegComplete';
import { readJpegMetadata } from '@/lib/jpeg/readJpegMetadata';
import type { FilePath, FileSystem } from '@/lib/services/fileSystem';
import type { ImageProcessor } from '@/lib/services/imageProcessor';

type Dependencies = {
  imageProcessor: ImageProcessor;
  fileSystem: Pick<FileSystem, 'readFile' | 'writeFile' | 'moveFile'>;
};

const MAX_PIXEL_COUNT = 100e6;
const PARTIAL_FILE_PATH: FilePath = 'cache/fringe-correction.partial';

/**
 * Writes a corrected copy of the JPEG at `sourcePath` to `targetPath`. Resolves with `skipped`, and leaves no file at
 * `targetPath`, when the photo does not improve or any step fails. Calls must not overlap.
 */
export async function correctFringe(
  { imageProcessor, fileSystem }: Dependencies,
  { sourcePath, targetPath }: { sourcePath: FilePath; targetPath: FilePath },
): Promise<'applied' | 'skipped'> {
  try {
    const sourceBytes = await fileSystem.readFile(sourcePath);
    const pixelCount = computeArea(readJpegMetadata(sourceBytes).size);
    if (pixelCount > MAX_PIXEL_COUNT || !isJpegComplete(sourceBytes)) return 'skipped';

    const correctedBytes = await imageProcessor.removeFringes(sourcePath, removeColorProfile(sourceBytes));
    if (!correctedBytes) return 'skipped';

    await fileSystem.writeFile(PARTIAL_FILE_PATH, copyJpegMetadata(sourceBytes, correctedBytes));
    await fileSystem.moveFile(PARTIAL_FILE_PATH, targetPath);
    return 'applied';
  } catch (error) {
    // The user keeps the original, and the capture shows that it was left unchanged.
    console.warn(`Fringe correction of ${sourcePath} failed`, error);
    return 'skipped';
  }
}
