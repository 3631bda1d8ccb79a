import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Coordinates, LocationProvider } from '@/lib/services/locationProvider';

export type FakeLocationState = {
  coordinates: Coordinates;
  /** `silent` never answers, like a phone with no view of the sky. */
  behavior: 'fix' | 'failure' | 'silent';
  requestCount: number;
};

export type FakeLocationProvider = LocationProvider & { store: StoreApi<FakeLocationState> };

export function createFakeLocationProvider(): FakeLocationProvider {
  const store = createStore<FakeLocationState>(() => ({
    coordinates: { lat: 50.7312345, lon: -1.7543219 },
    behavior: 'fix',
    requestCount: 0,
  }));
  return {
    store,
    async getCoordinates() {
      const { coordinates, behavior, requestCount } = store.getState();
      store.setState({ requestCount: requestCount + 1 });
      if (behavior === 'failure') throw new Error('Simulated location failure');
      return behavior === 'silent' ? new Promise<never>(() => {}) : coordinates;
    },
  };
}
