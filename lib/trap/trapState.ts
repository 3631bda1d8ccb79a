import type { Rect } from '@/lib/geometry/rect';
import type { BlockReason } from '@/lib/shutter/captureRequest';

import { DEFAULT_TRAP_OPTIONS, type TrapOptions, type TrapSession } from './trapSession';

export type PauseReason = 'playback' | 'cameraInterrupted';
export type ArmBlockReason = BlockReason | 'noZone' | 'zoneOutOfView';

export type TrapState = {
  options: TrapOptions;
  /** Sensor space keeps the zone on the perch through zoom and profile changes. */
  sensorZone: Rect | null;
  /** `sensorZone` in frame space; `null` also when it is out of view. */
  zone: Rect | null;
  /** The running session. */
  session: TrapSession | null;
  pauseReason: PauseReason | null;
  /** The last session to end. */
  endedSession: TrapSession | null;
  isSummaryOpen: boolean;
};

export const INITIAL_TRAP_STATE: TrapState = {
  options: DEFAULT_TRAP_OPTIONS,
  sensorZone: null,
  zone: null,
  session: null,
  pauseReason: null,
  endedSession: null,
  isSummaryOpen: false,
};

export function getArmBlockReason(state: TrapState, shutterBlockReason: BlockReason | null): ArmBlockReason | null {
  if (shutterBlockReason !== null) return shutterBlockReason;
  if (state.sensorZone === null) return 'noZone';
  return state.zone === null ? 'zoneOutOfView' : null;
}
