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
      const canvas = new OffscreenCanvas(THUMBNAIL_WIDTH, Math.round((THUMBNAIL_WIDTH * image.height) / image.width));
      const context = canvas.getContext('2d')!;
      context.imageSmoothingQuality = 'high';
      context.drawImage(image, 0, 0, canvas.width, canvas.height);
      image.close();
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: THUMBNAIL_JPEG_QUALITY });
      await fileSystem.writeFile(targetPath, new Uint8Array(await jpeg.arrayBuffer()));
    },
  };
}
