import { formatLocalTimestamp } from '@/lib/format/timestamp';
import type { Rect } from '@/lib/geometry/rect';
import type { ShutterController } from '@/lib/shutter/shutterController';

import type { TrapOptions, TrapSession } from './trapSession';
import { INITIAL_TRAP_MACHINE_STATE, updateTrap, type TrapEvent, type TrapMachineState } from './updateTrap';

export type TrapSessionRunner = { dispatchEvent: (event: TrapEvent) => void };

type RunnerOptions = {
  id: string;
  sensorZone: Rect;
  options: TrapOptions;
  shutter: Pick<ShutterController, 'captureForTrap' | 'stopRecording'>;
  /** Called at the start, and at each change of `state` or `triggerCount`. The count can change after the end. */
  onSessionChange: (session: TrapSession) => void;
};

/** Runs the state machine for one session and applies its effects, so a late capture never reaches a later session. */
export function startTrapSession({
  id,
  sensorZone,
  options,
  shutter,
  onSessionChange,
}: RunnerOptions): TrapSessionRunner {
  const startedAt = formatLocalTimestamp(Date.now());
  let machineState = INITIAL_TRAP_MACHINE_STATE;
  let session: TrapSession = {
    id,
    startedAt,
    updatedAt: startedAt,
    endedAt: null,
    zone: { x: sensorZone.x, y: sensorZone.y, w: sensorZone.width, h: sensorZone.height },
    ...options,
    triggerCount: 0,
    state: 'armed',
    stopReason: null,
  };

  function updateSession({ phase, triggerCount }: TrapMachineState): void {
    if (phase.name === session.state && triggerCount === session.triggerCount) return;
    const updatedAt = formatLocalTimestamp(Date.now());
    session = { ...session, state: phase.name, triggerCount, updatedAt };
    if ('reason' in phase) session = { ...session, endedAt: session.endedAt ?? updatedAt, stopReason: phase.reason };
    onSessionChange(session);
  }

  async function runCapture(firstMotionTimestampMs: number): Promise<void> {
    const response = shutter.captureForTrap({ trapSessionId: id, output: options.output, firstMotionTimestampMs });
    const captures = response.status === 'accepted' ? await response.completion : [];
    dispatchEvent({ type: 'captureEnded', isSaved: captures.length > 0 });
  }

  function dispatchEvent(event: TrapEvent): void {
    const { state, effect } = updateTrap(machineState, event, options);
    machineState = state;
    // The effect comes first: ending the session releases the camera, which would stop the clip with another reason.
    if (effect?.type === 'startCapture') void runCapture(effect.firstMotionTimestampMs);
    if (effect?.type === 'stopRecording') void shutter.stopRecording(effect.reason);
    updateSession(machineState);
  }

  onSessionChange(session);
  return { dispatchEvent };
}
