import type { FilePath } from './fileSystem';

export type VideoFrameReader = {
  /** Returns the frame that is shown at `timeS` as an upright, full-size JPEG. Calls must not overlap. */
  readFrameJpeg: (timeS: number) => Promise<Uint8Array>;
  closeVideo: () => void;
};

export type VideoFrameExtractor = {
  openVideo: (path: FilePath) => Promise<VideoFrameReader>;
};
