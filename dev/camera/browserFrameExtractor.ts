import { BufferSource, CanvasSink, Input, MP4 } from 'mediabunny';

import type { FileSystem } from '@/lib/services/fileSystem';
import type { VideoFrameExtractor } from '@/lib/services/videoFrameExtractor';

/** Synchronous, because `toBlob` runs in idle time, and the simulated camera can leave none for seconds. */
function encodeJpeg(canvas: HTMLCanvasElement): Uint8Array {
  const [, base64] = canvas.toDataURL('image/jpeg', 0.95).split(',');
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

export function createBrowserFrameExtractor(fileSystem: FileSystem): VideoFrameExtractor {
  return {
    async openVideo(path) {
      const input = new Input({ formats: [MP4], source: new BufferSource(await fileSystem.readFile(path)) });
      const [videoTrack] = await input.getVideoTracks();
      const sink = new CanvasSink(videoTrack);
      return {
        async readFrameJpeg(timeS) {
          const frame = await sink.getCanvas(timeS);
          if (frame === null) throw new Error(`${path} has no frame at ${timeS} s`);
          return encodeJpeg(frame.canvas as HTMLCanvasElement);
        },
        closeVideo: () => input.dispose(),
      };
    },
  };
}
