import { BufferSource, CanvasSink, Input, MP4 } from 'mediabunny';

import type { FileSystem } from '@/lib/services/fileSystem';
import type { VideoFrameExtractor } from '@/lib/services/videoFrameExtractor';

import { encodeJpeg } from './canvas';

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
