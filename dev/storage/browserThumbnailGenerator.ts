import { createCanvasContext, encodeJpeg } from '@/dev/camera/canvas';
import type { FileSystem } from '@/lib/services/fileSystem';
import { THUMBNAIL_JPEG_QUALITY, THUMBNAIL_WIDTH, type ThumbnailGenerator } from '@/lib/services/thumbnailGenerator';

async function decodePhoto(uri: string): Promise<ImageBitmap> {
  const response = await fetch(uri);
  return createImageBitmap(await response.blob());
}

async function decodeFirstFrame(uri: string): Promise<ImageBitmap> {
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    video.onseeked = resolve;
    video.onerror = () => reject(new Error(`decoding ${uri} failed: ${video.error?.message}`));
    video.onloadedmetadata = () => (video.currentTime = 0);
    video.src = uri;
  });
  return createImageBitmap(video);
}

export function createBrowserThumbnailGenerator(fileSystem: FileSystem): ThumbnailGenerator {
  return {
    async writeThumbnail({ kind, sourcePath, targetPath }) {
      const uri = fileSystem.getUri(sourcePath);
      const image = await (kind === 'photo' ? decodePhoto(uri) : decodeFirstFrame(uri));
      const height = Math.round((THUMBNAIL_WIDTH * image.height) / image.width);
      const context = createCanvasContext({ width: THUMBNAIL_WIDTH, height });
      context.imageSmoothingQuality = 'high';
      context.drawImage(image, 0, 0, THUMBNAIL_WIDTH, height);
      image.close();
      await fileSystem.writeFile(targetPath, encodeJpeg(context.canvas, THUMBNAIL_JPEG_QUALITY));
    },
  };
}
