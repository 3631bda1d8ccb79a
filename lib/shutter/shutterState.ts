import type { BlockReason, PressSource, StopReason } from './captureRequest';

/** Times are epoch times. */
export type ShutterState = {
  /** The clip that the next tap stops. */
  recording: { startedAtMs: number; source: PressSource | 'trap' } | null;
  /** Set during the 3 s after a pre-roll tap. That clip ends by itself, and counts as a pending save. */
  postrollStartedAtMs: number | null;
  pendingSaveCount: number;
  blockReason: BlockReason | null;
  isTimerEnabled: boolean;
  timerEndsAtMs: number | null;
  /** `false` after the encoder or its camera profile has failed. */
  isPrerollAvailable: boolean;
  lastStopReason: StopReason | null;
};

export const INITIAL_SHUTTER_STATE: ShutterState = {
  recording: null,
  postrollStartedAtMs: null,
  pendingSaveCount: 0,
  blockReason: null,
  isTimerEnabled: false,
  timerEndsAtMs: null,
  isPrerollAvailable: true,
  lastStopReason: null,
};

/** Selects `recording`, unless Trap started it. */
export function selectUserRecording({ recording }: ShutterState): ShutterState['recording'] {
  return recording?.source === 'trap' ? null : recording;
}
