import type { BlockReason, StopReason } from './captureRequest';

/** Times are epoch times. */
export type ShutterState = {
  /** The clip that the next tap stops. The 3 s after a pre-roll tap count as a pending save instead. */
  recording: { startedAtMs: number } | null;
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
  pendingSaveCount: 0,
  blockReason: null,
  isTimerEnabled: false,
  timerEndsAtMs: null,
  isPrerollAvailable: true,
  lastStopReason: null,
};
