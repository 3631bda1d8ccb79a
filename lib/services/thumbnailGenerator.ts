import type { FilePath } from './fileSystem';

/** In pixels. The height follows from the aspect ratio. */
export const THUMBNAIL_WIDTH = 480;
export const THUMBNAIL_JPEG_QUALITY = 0.8;

export type ThumbnailRequest = { kind: 'photo' | 'clip'; sourcePath: FilePath; targetPath: FilePath };

export type ThumbnailGenerator = {
  /** Writes an upright JPEG of a photo, or of a clip's first frame. */
  writeThumbnail: (request: ThumbnailRequest) => Promise<void>;
};
