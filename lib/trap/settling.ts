import type { ZoneObservation } from './zoneObservation';

/** Foreground this soon after the first frame comes from the tap on Arm, or from focus and exposure converging. */
const DISTURBANCE_WINDOW_MS = 400;
const SETTLING_DURATION_MS = 2000;

/** Whether the first frame was a usable background. `invalid` lasts one frame, and asks for a new model. */
export type Settling = { status: 'checking' | 'disturbed' | 'invalid' | 'settled'; startMs: number };

export function updateSettling(previous: Settling | null, observation: ZoneObservation): Settling {
  const { timestampMs, hasForeground, birdLevel } = observation;
  const { status, startMs } = previous ?? { status: 'checking', startMs: timestampMs };
  const elapsedMs = timestampMs - startMs;
  if (status === 'settled' || status === 'invalid' || birdLevel > 0) return { status: 'settled', startMs };
  if (status === 'disturbed') return { status: elapsedMs < SETTLING_DURATION_MS ? status : 'invalid', startMs };
  if (elapsedMs >= DISTURBANCE_WINDOW_MS) return { status: 'settled', startMs };
  return { status: hasForeground ? 'disturbed' : status, startMs };
}
