import type { Capture } from '@/lib/captures/capture';
import type { ShutterController } from '@/lib/shutter/shutterController';
import type { ShutterState } from '@/lib/shutter/shutterState';

import type { AckResult, WatchCommand, WatchReply } from './watchProtocol';

export type WatchShutter = Pick<ShutterController, 'store' | 'pressShutter' | 'startRecording' | 'stopRecording'>;

/** `completion` is present when the command started a capture. */
type CommandOutcome = { reply: WatchReply; completion?: Promise<Capture[]> };

/** A press also starts and stops clips and the timer, so its result follows from the change of state. */
function getPressResult(stateBefore: ShutterState, stateAfter: ShutterState): AckResult {
  if (stateAfter.timerEndsAtMs !== null) return 'timerStarted';
  if (stateBefore.timerEndsAtMs !== null) return 'ready';
  if (stateBefore.recording !== null) return 'stopped';
  return stateAfter.recording === null ? 'captured' : 'recording';
}

export function executeWatchCommand(shutter: WatchShutter, { id, action, expiresAtMs }: WatchCommand): CommandOutcome {
  const stateBefore = shutter.store.getState();
  if (action === 'status') {
    // Never expired: this is how a watch with an inaccurate clock learns its offset.
    const reason = stateBefore.blockReason;
    return { reply: reason ? { type: 'failure', id, reason } : { type: 'ack', id, result: 'ready' } };
  }
  if (Date.now() > expiresAtMs) return { reply: { type: 'failure', id, reason: 'expired' } };
  if (action === 'stop') {
    void shutter.stopRecording('user');
    return { reply: { type: 'ack', id, result: 'stopped' } };
  }

  const response = action === 'record' ? shutter.startRecording('remote') : shutter.pressShutter({ source: 'remote' });
  if (response.status === 'blocked') return { reply: { type: 'failure', id, reason: response.reason } };
  const result = action === 'record' ? 'recording' : getPressResult(stateBefore, shutter.store.getState());
  const hasStartedCapture = result === 'captured' || result === 'recording';
  return { reply: { type: 'ack', id, result }, completion: hasStartedCapture ? response.completion : undefined };
}
