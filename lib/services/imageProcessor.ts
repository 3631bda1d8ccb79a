import type { FilePath } from './fileSystem';

export type ImageProcessor = {
  /**
   * Resolves with the corrected pixels as an upright JPEG, or with `null` when correction does not improve the photo.
   * `jpegBytes` is the file at `path` without its colour profile, and spans its whole buffer.
   */
  removeFringes: (path: FilePath, jpegBytes: Uint8Array) => Promise<Uint8Array | null>;
};
