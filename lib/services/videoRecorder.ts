import type { FilePath } from './fileSystem';

export type VideoRecording = {
  /** Resolves once the complete file is at its path. Also valid after `onEnded`. */
  stopRecording: () => Promise<void>;
};

/** Available in the `video` profile. */
export type VideoRecorder = {
  fileExtension: 'mp4' | 'mov';
  /**
   * Records to `path`, oriented for the way the phone is mounted, with no location. `onEnded` is called when the
   * recorder ends without a `stopRecording` call.
   */
  startRecording: (path: FilePath, onEnded: (error: Error | null) => void) => Promise<VideoRecording>;
};
