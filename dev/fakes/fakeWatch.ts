import { createStore } from 'zustand/vanilla';

import type { AddListener } from '@/lib/events/emitter';
import type { ReadonlyStore } from '@/lib/events/store';
import type { AckResult, FailureReason, PhoneMessage, WatchAction, WatchCommand } from '@/lib/remote/watchProtocol';

const REPLY_TIMEOUT_MS = 2000;
const STATUS_DURATION_MS = 3000;

export type WatchStatus = AckResult | FailureReason | 'sent' | 'noReply';

type FakeWatchState = { status: WatchStatus; isRecording: boolean };

export type FakeWatch = {
  store: ReadonlyStore<FakeWatchState>;
  sendCommand: (action: WatchAction) => void;
};

/** The watch's side of the protocol, as the companions in targets/ implement it. */
export function createFakeWatch(
  sendToPhone: (text: string) => void,
  addPhoneMessageListener: AddListener<string>,
  getWatchTimeMs: () => number = () => Date.now(),
): FakeWatch {
  const store = createStore<FakeWatchState>(() => ({ status: 'ready', isRecording: false }));
  let commandCount = 0;
  let lastCommandId: string | null = null;
  let clockOffsetMs = 0;
  let statusTimer: ReturnType<typeof setTimeout> | undefined;

  function showStatus(status: WatchStatus): void {
    store.setState({ status });
    clearTimeout(statusTimer);
    if (status === 'sent') statusTimer = setTimeout(() => showStatus('noReply'), REPLY_TIMEOUT_MS);
    else if (status !== 'ready') statusTimer = setTimeout(() => showStatus('ready'), STATUS_DURATION_MS);
  }

  function sendCommand(action: WatchAction): void {
    lastCommandId = `command-${++commandCount}`;
    const expiresAtMs = getWatchTimeMs() + clockOffsetMs + REPLY_TIMEOUT_MS;
    showStatus('sent');
    sendToPhone(JSON.stringify({ id: lastCommandId, action, expiresAtMs } satisfies WatchCommand));
  }

  addPhoneMessageListener((text) => {
    const message: PhoneMessage = JSON.parse(text);
    store.setState({ isRecording: message.recordingElapsedMs !== null });
    if (message.type === 'status' || message.id !== lastCommandId) return;
    if (store.getState().status === 'sent') clockOffsetMs = message.phoneTimeMs - getWatchTimeMs();
    showStatus(message.type === 'ack' ? message.result : message.reason);
  });

  return { store, sendCommand };
}
