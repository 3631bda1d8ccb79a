import { createStore, type StoreApi } from 'zustand/vanilla';

import { subscribeToValue } from '@/lib/events/store';
import type { AppLifecycle } from '@/lib/services/appLifecycle';

export type FakeAppLifecycle = AppLifecycle & {
  store: StoreApi<{ isForeground: boolean }>;
  setForeground: (isForeground: boolean) => void;
};

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const store = createStore(() => ({ isForeground: true }));
  return {
    store,
    isForeground: () => store.getState().isForeground,
    addForegroundListener: (listener) => subscribeToValue(store, (state) => state.isForeground, listener),
    setForeground: (isForeground) => store.setState({ isForeground }),
  };
}
