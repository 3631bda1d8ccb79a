import { requireNativeModule } from 'expo';

import { deviceHealth } from '@/device/deviceHealth';
import { remoteKeys } from '@/device/remoteKeys';
import { watchBridge } from '@/device/watchBridge';

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const nativeModules = {};
  return { ...expo, requireNativeModule: (name) => (nativeModules[name] ??= new expo.EventEmitter()) };
});

const EVENTS = [
  ['DeviceHealth', 'onThermalStateChange', deviceHealth.addThermalStateListener, { thermalState: 'fair' }, ['fair']],
  ['DeviceHealth', 'onMemoryPressure', deviceHealth.addMemoryPressureListener, {}, []],
  [
    'RemoteKeys',
    'onRemoteKeyDown',
    remoteKeys.addKeyDownListener,
    { key: 'enter', isRepeat: true },
    [{ key: 'enter', isRepeat: true }],
  ],
  ['RemoteKeys', 'onInputDeviceChange', remoteKeys.addInputDeviceListener, { hasInputDevice: true }, [true]],
  ['WatchBridge', 'onWatchMessage', watchBridge.addMessageListener, { text: '{}' }, ['{}']],
  ['WatchBridge', 'onWatchConnectionChange', watchBridge.addConnectionChangeListener, {}, []],
];

it.each(EVENTS)(
  'forwards %s.%s until the listener is removed',
  (moduleName, eventName, addListener, payload, expectedArguments) => {
    const listener = jest.fn();
    const unsubscribe = addListener(listener);

    requireNativeModule(moduleName).emit(eventName, payload);
    unsubscribe();
    requireNativeModule(moduleName).emit(eventName, payload);

    expect(listener.mock.calls).toEqual([expectedArguments]);
  },
);
