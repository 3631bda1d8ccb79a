import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEmitter } from '@/lib/events/emitter';
import { subscribeToValue } from '@/lib/events/store';
import type { DeviceHealth, ThermalState } from '@/lib/services/deviceHealth';

export type FakeDeviceHealth = DeviceHealth & {
  store: StoreApi<{ thermalState: ThermalState }>;
  setThermalState: (thermalState: ThermalState) => void;
  emitMemoryPressure: () => void;
};

export function createFakeDeviceHealth(): FakeDeviceHealth {
  const store = createStore<{ thermalState: ThermalState }>(() => ({ thermalState: 'nominal' }));
  const memoryPressure = createEmitter();
  return {
    store,
    getThermalState: () => store.getState().thermalState,
    addThermalStateListener: (listener) => subscribeToValue(store, (state) => state.thermalState, listener),
    addMemoryPressureListener: memoryPressure.addListener,
    setThermalState: (thermalState) => store.setState({ thermalState }),
    emitMemoryPressure: () => memoryPressure.emitEvent(),
  };
}
