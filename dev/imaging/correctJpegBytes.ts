import { correctFringe } from '@/lib/fringe/correctFringe';
import type { SkiaHost } from '@/lib/fringe/skia/skiaHost';
import { createSkiaImageProcessor } from '@/lib/fringe/skiaImageProcessor';
import type { FileSystem } from '@/lib/services/fileSystem';

import { createNodeSkiaHost } from './nodeSkiaHost';

/** Runs `correctFringe` on a JPEG in memory. Resolves with `null` when it is skipped. */
export async function correctJpegBytes(
  sourceBytes: Uint8Array,
  hostOverrides: Partial<SkiaHost> = {},
): Promise<Uint8Array | null> {
  let targetBytes: Uint8Array | null = null;
  const fileSystem: Pick<FileSystem, 'readFile' | 'writeFile' | 'moveFile'> = {
    readFile: async () => sourceBytes,
    async writeFile(_path, bytes) {
      targetBytes = bytes;
    },
    moveFile: async () => {},
  };
  const imageProcessor = createSkiaImageProcessor({ ...createNodeSkiaHost(fileSystem), ...hostOverrides });
  await correctFringe(
    { imageProcessor, fileSystem },
    { sourcePath: 'media/source.jpg', targetPath: 'media/target.jpg' },
  );
  return targetBytes;
}
