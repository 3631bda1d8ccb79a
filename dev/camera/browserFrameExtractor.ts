import { CanvasSink } from 'mediabunny';

import { withClipInput } from '@/lib/recording/clipInput';
import type { FileSystem } from '@/lib/services/fileSystem';
import type { VideoFrameExtractor } from '@/lib/services/videoFrameExtractor';

async function encodeJpeg(image: HTMLCanvasElement | OffscreenCanvas): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(image.width, image.height);
  canvas.getContext('2d')!.drawImage(image, 0, 0);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 });
  return new Uint8Array(await jpeg.arrayBuffer());
}

export function createBrowserFrameExtractor(fileSystem: FileSystem): VideoFrameExtractor {
  return {
    openVideo: async (path) => ({
      readFrameJpeg: (timeS) =>
        withClipInput(fileSystem, path, async ({ videoTrack }) => {
          const frame = await new CanvasSink(videoTrack).getCanvas(timeS);
          if (frame === null) throw new Error(`${path} has no frame at ${timeS} s`);
          return encodeJpeg(frame.canvas);
        }),
      closeVideo: () => {},
    }),
  };
}
