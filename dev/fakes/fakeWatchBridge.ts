import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEmitter, type AddListener, type Emitter } from '@/lib/events/emitter';
import { subscribeToValue } from '@/lib/events/store';
import type { WatchBridge, WatchConnection } from '@/lib/services/watchBridge';

import { createFakeWatch, type FakeWatch } from './fakeWatch';

/** Longer than the watch's reply timeout, so a delayed command arrives expired. */
export const MESSAGE_DELAY_MS = 3000;

export type DeliveryMode = 'normal' | 'delayed' | 'dropped' | 'duplicated';

type FakeWatchBridgeState = { connection: WatchConnection; deliveryMode: DeliveryMode };

export type FakeWatchBridge = WatchBridge & {
  store: StoreApi<FakeWatchBridgeState>;
  /** The companion at the other end of the bridge. */
  watch: FakeWatch;
  sendToPhone: (text: string) => void;
  addPhoneMessageListener: AddListener<string>;
};

export function createFakeWatchBridge(): FakeWatchBridge {
  const store = createStore<FakeWatchBridgeState>(() => ({ connection: 'connected', deliveryMode: 'normal' }));
  const watchMessages = createEmitter<string>();
  const phoneMessages = createEmitter<string>();

  function deliverMessage(messages: Emitter<string>, text: string): void {
    const { connection, deliveryMode } = store.getState();
    if (connection !== 'connected' || deliveryMode === 'dropped') return;
    if (deliveryMode === 'delayed') setTimeout(() => messages.emitEvent(text), MESSAGE_DELAY_MS);
    else messages.emitEvent(text);
    if (deliveryMode === 'duplicated') messages.emitEvent(text);
  }

  const sendToPhone = (text: string): void => deliverMessage(watchMessages, text);

  return {
    store,
    watch: createFakeWatch(sendToPhone, phoneMessages.addListener),
    sendToPhone,
    addPhoneMessageListener: phoneMessages.addListener,
    getConnection: async () => store.getState().connection,
    addConnectionChangeListener: (listener) =>
      subscribeToValue(
        store,
        (state) => state.connection,
        () => listener(),
      ),
    sendMessage: async (text) => deliverMessage(phoneMessages, text),
    addMessageListener: watchMessages.addListener,
  };
}
