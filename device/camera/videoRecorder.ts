import type { Recorder } from 'react-native-vision-camera';

import type { VideoRecorder, VideoRecording } from '@/lib/services/videoRecorder';

import { getNativePath, type CaptureDependencies } from './captureDependencies';
import { requireProfile } from './captureOutput';

/**
 * `Recorder.stopRecording` resolves before the file is finalized, so the recording waits for a callback. That may be
 * the error callback although the file is playable, as after an interruption on iOS; the caller reads the file.
 */
async function startRecorder(recorder: Recorder, onEnded: (error: Error | null) => void): Promise<VideoRecording> {
  let isRecording = true;
  let resolveFinalization: () => void;
  const finalization = new Promise<void>((resolve) => {
    resolveFinalization = resolve;
  });

  function handleFinalized(error: Error | null): void {
    resolveFinalization();
    if (!isRecording) return;
    isRecording = false;
    onEnded(error);
  }

  // On Android the start never settles when the camera closes before the first frame is written.
  await Promise.race([recorder.startRecording(() => handleFinalized(null), handleFinalized), finalization]);
  return {
    async stopRecording() {
      if (isRecording) {
        isRecording = false;
        // On Android the stop rejects when the recorder has just finalized the file by itself.
        await Promise.race([finalization, recorder.stopRecording()]);
      }
      await finalization;
    },
  };
}

export function createVideoRecorder(
  { cameraSession, mountOrientation, fileSystem }: CaptureDependencies,
  fileExtension: VideoRecorder['fileExtension'],
): VideoRecorder {
  return {
    fileExtension,
    async startRecording(path, onEnded) {
      const { output } = requireProfile(cameraSession.getCaptureOutput(), 'video');
      output.outputOrientation = mountOrientation.getOrientation();
      return startRecorder(await output.createRecorder({ filePath: getNativePath(fileSystem, path) }), onEnded);
    },
  };
}
