import { createStore } from 'zustand/vanilla';

import type { Capture } from '@/lib/captures/capture';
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
  let latestCommandId = '';

  function sendMessage(body: PhoneMessageBody): void {
    const { recording } = shutter.store.getState();
    const phoneTimeMs = Date.now();
    const recordingElapsedMs = recording && phoneTimeMs - recording.startedAtMs;
    const message: PhoneMessage = { ...body, phoneTimeMs, recordingElapsedMs };
    // The watch reports a lost reply to the user through its own timeout.
    watchBridge.sendMessage(JSON.stringify(message)).catch((error) => console.warn('sendMessage failed', error));
  }

  function cacheReply(reply: WatchReply): void {
    replyByCommandId.set(reply.id, reply);
    const [oldestCommandId] = replyByCommandId.keys();
    if (replyByCommandId.size > MAX_CACHED_REPLY_COUNT) replyByCommandId.delete(oldestCommandId);
  }

  /** The watch shows replies to its latest command only, which may be later than the one that started the capture. */
  function handleCompletion(captures: Capture[]): void {
    if (captures.length === 0) sendMessage({ type: 'failure', id: latestCommandId, reason: 'saveFailed' });
  }

  function handleMessage(text: string): void {
    const command = parseWatchCommand(text);
    if (command === null) return;
    const cachedReply = replyByCommandId.get(command.id);
    if (cachedReply) return sendMessage(cachedReply);

    latestCommandId = command.id;
    const { reply, completion } = executeWatchCommand(shutter, command);
    cacheReply(reply);
    sendMessage(reply);
    void completion?.then(handleCompletion);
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
