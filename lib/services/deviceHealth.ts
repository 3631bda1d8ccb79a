import type { AddListener } from '@/lib/events/emitter';

export type ThermalState = 'nominal' | 'fair' | 'serious' | 'critical';

export type DeviceHealth = {
  getThermalState: () => ThermalState;
  addThermalStateListener: AddListener<ThermalState>;
  addMemoryPressureListener: AddListener<void>;
};
