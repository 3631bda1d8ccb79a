import fc from 'fast-check';

function createActionArbitrary(weight, type, values = [null]) {
  return { weight, arbitrary: fc.constantFrom(...values).map((value) => ({ type, value })) };
}

const USER_ACTIONS = [
  createActionArbitrary(8, 'advanceTime', [0, 100, 400, 1000, 3500]),
  createActionArbitrary(4, 'pressShutter'),
  createActionArbitrary(1, 'holdShutter'),
  createActionArbitrary(1, 'pressRemoteKey'),
  createActionArbitrary(1, 'sendWatchCommand', ['shutter', 'record', 'stop']),
  createActionArbitrary(2, 'armTrap', ['photos', 'clip', 'untilLeaves']),
  createActionArbitrary(1, 'disarmTrap'),
  createActionArbitrary(1, 'setBirdPresent', [true, false]),
  createActionArbitrary(1, 'selectLens', ['ultra', 'wide', 'tele']),
  createActionArbitrary(1, 'setCameraTabVisible', [true, false]),
  createActionArbitrary(4, 'updateSettings', [
    ...[0, 2, 10].map((prerollSeconds) => ({ prerollSeconds })),
    ...['photos', 'clip'].map((prerollOutput) => ({ prerollOutput })),
    ...['720', '4K'].map((clipResolution) => ({ clipResolution })),
    { remoteEnabled: true },
  ]),
];

const FAULT_ACTIONS = [
  createActionArbitrary(2, 'setThermalState', ['nominal', 'nominal', 'serious', 'critical']),
  createActionArbitrary(1, 'emitMemoryPressure'),
  createActionArbitrary(1, 'setFreeBytes', [18e9, 400e6, 50e6]),
  createActionArbitrary(2, 'setForeground', [true, true, false]),
  createActionArbitrary(1, 'emitCameraEvent', [{ type: 'interrupted', reason: 'other' }, { type: 'resumed' }]),
  createActionArbitrary(1, 'failWrites', [1, 3]),
  createActionArbitrary(1, 'restartApp'),
];

function createSequenceArbitrary(actions) {
  return fc.array(fc.oneof(...actions), { minLength: 1, maxLength: 30, size: 'max' });
}

export const userSequenceArbitrary = createSequenceArbitrary(USER_ACTIONS);
export const faultSequenceArbitrary = createSequenceArbitrary([...USER_ACTIONS, ...FAULT_ACTIONS]);
