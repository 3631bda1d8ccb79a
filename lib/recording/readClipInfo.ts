import type { Size } from '@/lib/geometry/rect';
import type { FilePath, FileSystem } from '@/lib/services/fileSystem';

import { withClipInput } from './clipInput';

/** `size` is the upright size. */
export type ClipInfo = { size: Size; durationMs: number };

/** Rejects when the file is not an MP4 or QuickTime file with at least one video frame. */
export function readClipInfo(fileSystem: FileSystem, path: FilePath): Promise<ClipInfo> {
  return withClipInput(fileSystem, path, async ({ videoTrack }) => {
    const durationMs = Math.round((await videoTrack.computeDuration()) * 1000);
    if (durationMs === 0) throw new Error(`${path} has no video frames`);
    const size = { width: await videoTrack.getDisplayWidth(), height: await videoTrack.getDisplayHeight() };
    return { size, durationMs };
  });
}
