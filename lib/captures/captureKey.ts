import { formatLocalDay } from '@/lib/format/timestamp';

/**
 * Identifies one press or Trap trigger: `<epochMs>_<local day>_<random>[_trap-<session>]`. Keys sort by instant, and
 * hold everything needed to order, group and filter captures without reading a record.
 */
export type GroupKey = string;

/** `<GroupKey>_<frame number>.<extension>`. It is also the file name of the capture's original. */
export type CaptureKey = string;

export type MediaExtension = 'jpg' | 'mp4' | 'mov';

const EPOCH_LENGTH = 13;
const DAY_LENGTH = 10;
const SHORT_ID_LENGTH = 8;
const TRAP_TAG_PREFIX = '_trap-';
const CAPTURE_KEY_PATTERN = /_\d\d\.(jpg|mp4|mov)$/;

/** The substring that the keys of one Trap session have in common. */
export function getTrapTag(trapSessionId: string): string {
  return TRAP_TAG_PREFIX + trapSessionId.slice(-SHORT_ID_LENGTH);
}

export function hasTrapTag(key: GroupKey | CaptureKey): boolean {
  return key.includes(TRAP_TAG_PREFIX);
}

export function createGroupKey(epochMs: number, uuid: string, trapSessionId: string | null): GroupKey {
  const sortPrefix = String(Math.floor(epochMs)).padStart(EPOCH_LENGTH, '0');
  const trapTag = trapSessionId === null ? '' : getTrapTag(trapSessionId);
  return `${sortPrefix}_${formatLocalDay(epochMs)}_${uuid.slice(-SHORT_ID_LENGTH)}${trapTag}`;
}

export function createCaptureKey(groupKey: GroupKey, frameNumber: number, extension: MediaExtension): CaptureKey {
  return `${groupKey}_${String(frameNumber).padStart(2, '0')}.${extension}`;
}

/** Distinguishes an original from the thumbnails and corrected copies beside it in the media directory. */
export function isCaptureKey(fileName: string): boolean {
  return CAPTURE_KEY_PATTERN.test(fileName);
}

export function getGroupKey(key: CaptureKey): GroupKey {
  return key.slice(0, key.lastIndexOf('_'));
}

export function getKeyEpochMs(key: GroupKey | CaptureKey): number {
  return Number(key.slice(0, EPOCH_LENGTH));
}

/** The day, as `YYYY-MM-DD`, in the time zone where the capture was made. */
export function getKeyDay(key: GroupKey | CaptureKey): string {
  return key.slice(EPOCH_LENGTH + 1, EPOCH_LENGTH + 1 + DAY_LENGTH);
}
