import type { FileSystem } from '@/lib/services/fileSystem';

import type { Capture } from './capture';
import type { CaptureKey, GroupKey } from './captureKey';
import { getMediaPath, getThumbnailPath } from './capturePaths';
import type { CaptureRepository } from './captureRepository';
import { createDefaultCapture } from './createDefaultCapture';

/** A capture as the screens show it. */
export type CaptureEntry = {
  key: CaptureKey;
  /** Holds defaults, in memory only, when `isRecordReadable` is false. */
  capture: Capture;
  isRecordReadable: boolean;
  hasMediaFile: boolean;
  hasThumbnail: boolean;
};

type Dependencies = { repository: CaptureRepository; fileSystem: FileSystem };

/** Reads the captures of one press, oldest first. */
export async function readGroup({ repository, fileSystem }: Dependencies, groupKey: GroupKey): Promise<CaptureEntry[]> {
  const keys = (await repository.loadIndex()).listKeysInGroup(groupKey);
  const records = await repository.readCaptures(keys);
  return Promise.all(
    keys.map(async (key, index) => {
      const capture = records[index] ?? createDefaultCapture(key, key);
      return {
        key,
        capture,
        isRecordReadable: records[index] !== null,
        hasMediaFile: (await fileSystem.getFileInfo(getMediaPath(capture.mediaPath))) !== null,
        hasThumbnail: (await fileSystem.getFileInfo(getThumbnailPath(key))) !== null,
      };
    }),
  );
}

/** The middle frame represents a burst: the bird may be arriving in the first frame and gone in the last. */
export function getCoverEntry(entries: CaptureEntry[]): CaptureEntry | undefined {
  return entries[Math.floor(entries.length / 2)];
}
