import type { ShutterController } from '@/lib/shutter/shutterController';

import type { AckResult, WatchCommand, WatchReply } from './watchProtocol';

export type WatchShutter = Pick<ShutterController, 'store' | 'pressShutter' | 'startRecording' | 'stopRecording'>;

type ShutterState = ReturnType<WatchShutter['store']['getState']>;

/** A press also starts and stops clips and the timer, so its result follows from the change of state. */
function getPressResult(stateBefore: ShutterState, stateAfter: ShutterState): AckResult {
  if (stateAfter.timerEndsAtMs !== null) return 'timerStarted';
  if (stateBefore.timerEndsAtMs !== null) return 'ready';
  if (stateBefore.recording !== null) return 'stopped';
  return stateAfter.recording === null ? 'captured' : 'recording';
}

/** Replies synchronously. An acknowledged capture that then cannot be saved gets a second reply, `saveFailed`. */
export function executeWatchCommand(
  shutter: WatchShutter,
  { id, action }: WatchCommand,
  sendReply: (reply: WatchReply) => void,
): void {
  const stateBefore = shutter.store.getState();
  if (action === 'status') {
    const reason = stateBefore.blockReason;
    return sendReply(reason ? { type: 'failure', id, reason } : { type: 'ack', id, result: 'ready' });
  }
  if (action === 'stop') {
    void shutter.stopRecording('user');
    return sendReply({ type: 'ack', id, result: 'stopped' });
  }

  const response = action === 'record' ? shutter.startRecording('remote') : shutter.pressShutter({ source: 'remote' });
  if (response.status === 'blocked') return sendReply({ type: 'failure', id, reason: response.reason });
  const result = action === 'record' ? 'recording' : getPressResult(stateBefore, shutter.store.getState());
  sendReply({ type: 'ack', id, result });

  if (result !== 'captured' && result !== 'recording') return;
  void response.completion.then((captures) => {
    if (captures.length === 0) sendReply({ type: 'failure', id, reason: 'saveFailed' });
  });
}
