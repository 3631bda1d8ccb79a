import type { FilePath } from '@/lib/services/fileSystem';

import type { CaptureKey } from './captureKey';

/** Resolves a `CaptureKey`, `mediaPath` or `originalPath`. */
export function getMediaPath(fileName: string): FilePath {
  return `media/${fileName}`;
}

function removeExtension(key: CaptureKey): string {
  return key.slice(0, key.lastIndexOf('.'));
}

export function getCorrectedFileName(key: CaptureKey): string {
  return `${removeExtension(key)}_corrected.jpg`;
}

export function getThumbnailPath(key: CaptureKey): FilePath {
  return getMediaPath(`${removeExtension(key)}_thumbnail.jpg`);
}

/** The files that the processing queue may create from the original. */
export function listDerivedPaths(key: CaptureKey): FilePath[] {
  return [getThumbnailPath(key), getMediaPath(getCorrectedFileName(key))];
}
