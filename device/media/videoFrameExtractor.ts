import { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';

import { renderJpegBytes } from '@/device/imaging/manipulatorOutput';
import type { FileSystem } from '@/lib/services/fileSystem';
import type { VideoFrameExtractor } from '@/lib/services/videoFrameExtractor';

const JPEG_QUALITY = 0.95;

/** On iOS, `replaceAsync` resolves before the item is set, and a player without an item yields no frames. */
function loadVideo(player: VideoPlayer, uri: string): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new Error(`Loading ${uri} failed: ${error?.message}`));
    });
    player.replaceAsync(uri).catch(reject);
  });
}

export function createDeviceVideoFrameExtractor(fileSystem: FileSystem): VideoFrameExtractor {
  return {
    async openVideo(path) {
      // Playing or muting a player switches the iOS audio session to playback, which would stop the microphone.
      const player = createVideoPlayer(null);
      try {
        await loadVideo(player, fileSystem.getUri(path));
      } catch (error) {
        player.release();
        throw error;
      }
      return {
        async readFrameJpeg(timeS) {
          // One frame at a time: a decoded 4K frame is 33 MB.
          const [frame] = await player.generateThumbnailsAsync([timeS]);
          return renderJpegBytes(ImageManipulator.manipulate(frame), JPEG_QUALITY).finally(() => frame.release());
        },
        closeVideo: () => player.release(),
      };
    },
  };
}
