import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEmitter } from '@/lib/events/emitter';
import { subscribeToValue } from '@/lib/events/store';
import { clampValue } from '@/lib/geometry/scalar';
import type { RemoteKey, RemoteKeyDown, RemoteKeys } from '@/lib/services/remoteKeys';

export const MAX_VOLUME = 16;

type FakeRemoteKeysState = { isIntercepting: boolean; hasInputDevice: boolean; volume: number };

export type FakeRemoteKeys = RemoteKeys & {
  store: StoreApi<FakeRemoteKeysState>;
  /** Delivers one key-down and `repeatCount` repeats, if keys are intercepted. */
  pressKey: (key: RemoteKey, repeatCount?: number) => void;
  /** As on a phone, the key changes `volume` by `volumeStep` unless it is intercepted. */
  pressVolumeKey: (volumeStep?: 1 | -1) => void;
};

export function createFakeRemoteKeys(): FakeRemoteKeys {
  const store = createStore<FakeRemoteKeysState>(() => ({
    isIntercepting: false,
    hasInputDevice: false,
    volume: MAX_VOLUME / 2,
  }));
  const keyDowns = createEmitter<RemoteKeyDown>();

  function pressKey(key: RemoteKey, repeatCount = 0): void {
    if (!store.getState().isIntercepting) return;
    for (let index = 0; index <= repeatCount; index++) keyDowns.emitEvent({ key, isRepeat: index > 0 });
  }

  return {
    store,
    setIntercepting: async (isIntercepting) => store.setState({ isIntercepting }),
    addKeyDownListener: keyDowns.addListener,
    hasInputDevice: () => store.getState().hasInputDevice,
    addInputDeviceListener: (listener) => subscribeToValue(store, (state) => state.hasInputDevice, listener),
    pressKey,
    pressVolumeKey(volumeStep = 1) {
      const { isIntercepting, volume } = store.getState();
      if (isIntercepting) pressKey('volume');
      else store.setState({ volume: clampValue(volume + volumeStep, 0, MAX_VOLUME) });
    },
  };
}
