import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Display } from '@/lib/services/display';

export type FakeDisplay = Display & { store: StoreApi<{ isKeptAwake: boolean; isDimmed: boolean }> };

export function createFakeDisplay(): FakeDisplay {
  const store = createStore(() => ({ isKeptAwake: false, isDimmed: false }));
  return {
    store,
    setKeepAwake: async (isKeptAwake) => store.setState({ isKeptAwake }),
    setDimmed: async (isDimmed) => store.setState({ isDimmed }),
  };
}
