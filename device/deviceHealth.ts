import type { DeviceHealth } from '@/lib/services/deviceHealth';
import { deviceHealthModule } from '@/modules/device-events';

import { createUnsubscribe } from './createUnsubscribe';

export const deviceHealth: DeviceHealth = {
  getThermalState: () => deviceHealthModule.getThermalState(),
  addThermalStateListener: (listener) =>
    createUnsubscribe(deviceHealthModule.addListener('onThermalStateChange', (event) => listener(event.thermalState))),
  addMemoryPressureListener: (listener) =>
    createUnsubscribe(deviceHealthModule.addListener('onMemoryPressure', () => listener())),
};
