import { KEY_FRAME_INTERVAL_S } from '@/lib/recording/prerollEncoder';
import { PREROLL_SECONDS_OPTIONS } from '@/lib/settings/settings';

import type { PressSource } from './captureRequest';

/** Who asked for a capture, and when. `pressedAtMs` is an epoch time. */
export type CaptureTrigger = { pressedAtMs: number } & (
  { source: PressSource } | { source: 'trap'; trapSessionId: string; firstMotionTimestampMs: number }
);

/** A clip ends at the first of `postrollMs` after the press and `maxDurationMs` after its first frame. */
export type ClipPlan = { maxPrerollMs: number; postrollMs: number; maxDurationMs: number };

/** A clip starts on the nearest key frame, which can be this much earlier than requested. */
export const KEY_FRAME_TOLERANCE_MS = (KEY_FRAME_INTERVAL_S * 1000) / 2;

export const CLIP_PLANS = {
  prerollTap: { maxPrerollMs: Infinity, postrollMs: 3000, maxDurationMs: Infinity },
  untilStopped: { maxPrerollMs: Infinity, postrollMs: Infinity, maxDurationMs: Infinity },
  trapClip: { maxPrerollMs: 5000 - KEY_FRAME_TOLERANCE_MS, postrollMs: Infinity, maxDurationMs: 10_000 },
  trapUntilLeaves: { maxPrerollMs: Infinity, postrollMs: Infinity, maxDurationMs: 300_000 },
} satisfies Record<string, ClipPlan>;

export const TRAP_PHOTO_COUNT = 5;

/** Returns the real pre-roll for a record, to 0.1 s and within the range of the setting. */
export function computePrerollSeconds(startUs: number, pressUs: number): number {
  const seconds = Math.round(Math.max(0, pressUs - startUs) / 100_000) / 10;
  return Math.min(seconds, Math.max(...PREROLL_SECONDS_OPTIONS));
}
