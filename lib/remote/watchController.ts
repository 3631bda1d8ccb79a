import { createStore } from 'zustand/vanilla';

import { subscribeToValue, type ReadonlyStore } from '@/lib/events/store';
import type { AppLifecycle } from '@/lib/services/appLifecycle';
import type { WatchBridge, WatchConnection } from '@/lib/services/watchBridge';

import { executeWatchCommand, type WatchShutter } from './executeWatchCommand';
import { parseWatchCommand, type PhoneMessage, type PhoneMessageBody, type WatchReply } from './watchProtocol';

/** Far more commands than a watch can send before the oldest of them expires. */
const MAX_CACHED_REPLY_COUNT = 100;

export type WatchController = { store: ReadonlyStore<{ connection: WatchConnection }> };

type Dependencies = { watchBridge: WatchBridge; appLifecycle: AppLifecycle; shutter: WatchShutter };

/** Executes each watch command at most once, replies to it, and tells the watch when a clip starts or ends. */
export function createWatchController({ watchBridge, appLifecycle, shutter }: Dependencies): WatchController {
  const store = createStore<{ connection: WatchConnection }>(() => ({ connection: 'noWatch' }));
  const replyByCommandId = new Map<string, WatchReply>();

  function sendMessage(body: PhoneMessageBody): void {
    const { recording } = shutter.store.getState();
    const phoneTimeMs = Date.now();
    const recordingElapsedMs = recording && phoneTimeMs - recording.startedAtMs;
    const message: PhoneMessage = { ...body, phoneTimeMs, recordingElapsedMs };
    // The watch reports a lost reply to the user through its own timeout.
    watchBridge.sendMessage(JSON.stringify(message)).catch((error) => console.warn('sendMessage failed', error));
  }

  function sendReply(reply: WatchReply): void {
    replyByCommandId.set(reply.id, reply);
    const [oldestCommandId] = replyByCommandId.keys();
    if (replyByCommandId.size > MAX_CACHED_REPLY_COUNT) replyByCommandId.delete(oldestCommandId);
    sendMessage(reply);
  }

  function handleMessage(text: string): void {
    const command = parseWatchCommand(text);
    if (command === null) return;
    const cachedReply = replyByCommandId.get(command.id);
    if (cachedReply) sendMessage(cachedReply);
    else if (Date.now() > command.expiresAtMs) sendReply({ type: 'failure', id: command.id, reason: 'expired' });
    else executeWatchCommand(shutter, command, sendReply);
  }

  function refreshConnection(): void {
    watchBridge
      .getConnection()
      .then((connection) => store.setState({ connection }))
      .catch((error) => console.warn('getConnection failed', error));
  }

  watchBridge.addMessageListener(handleMessage);
  watchBridge.addConnectionChangeListener(refreshConnection);
  appLifecycle.addForegroundListener(refreshConnection);
  subscribeToValue(
    shutter.store,
    (state) => state.recording,
    () => sendMessage({ type: 'status' }),
  );
  refreshConnection();

  return { store };
}
