import type { CaptureKey } from '@/lib/captures/captureKey';
import { getMediaPath } from '@/lib/captures/capturePaths';
import type { CaptureEntry } from '@/lib/captures/readGroup';
import type { FilePath } from '@/lib/services/fileSystem';

export type PhotoVersion = 'original' | 'corrected';

/** What the detail screen and its full-screen viewer both show, and how they change it. */
export type CaptureView = {
  entries: CaptureEntry[];
  entry: CaptureEntry;
  version: PhotoVersion;
  selectEntry: (key: CaptureKey) => void;
  selectVersion: (version: PhotoVersion) => void;
};

export function getDisplayedPath({ entry, version }: CaptureView): FilePath {
  const { mediaPath, originalPath } = entry.capture;
  return getMediaPath(version === 'original' && originalPath !== null ? originalPath : mediaPath);
}
