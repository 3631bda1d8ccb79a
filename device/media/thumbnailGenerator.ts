import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { renderJpegFile } from '@/device/imaging/manipulatorOutput';
import type { FilePath, FileSystem } from '@/lib/services/fileSystem';
import { THUMBNAIL_JPEG_QUALITY, THUMBNAIL_WIDTH, type ThumbnailGenerator } from '@/lib/services/thumbnailGenerator';
import type { VideoFrameExtractor } from '@/lib/services/videoFrameExtractor';

export function createDeviceThumbnailGenerator(
  fileSystem: FileSystem,
  videoFrameExtractor: VideoFrameExtractor,
): ThumbnailGenerator {
  /** The manipulator applies the Exif orientation as it decodes. */
  async function downscaleJpeg(sourcePath: FilePath, targetPath: FilePath): Promise<void> {
    const context = ImageManipulator.manipulate(fileSystem.getUri(sourcePath)).resize({ width: THUMBNAIL_WIDTH });
    const jpegFile = await renderJpegFile(context, THUMBNAIL_JPEG_QUALITY);
    await jpegFile.move(new File(fileSystem.getUri(targetPath)), { overwrite: true });
  }

  async function writeFirstFrame(sourcePath: FilePath, targetPath: FilePath): Promise<void> {
    const reader = await videoFrameExtractor.openVideo(sourcePath);
    await fileSystem.writeFile(targetPath, await reader.readFrameJpeg(0).finally(reader.closeVideo));
  }

  return {
    async writeThumbnail({ kind, sourcePath, targetPath }) {
      if (kind === 'photo') return downscaleJpeg(sourcePath, targetPath);
      await writeFirstFrame(sourcePath, targetPath);
      await downscaleJpeg(targetPath, targetPath);
    },
  };
}
