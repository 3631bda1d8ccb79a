import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { createDisplay } from '@/device/display';
import { emitAppState } from '@/test/support/emitAppState';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(async () => 0.7),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

async function createDimmedDisplay(platformName) {
  jest.replaceProperty(Platform, 'OS', platformName);
  await emitAppState('active');
  const display = createDisplay();
  await display.setDimmed(true);
  return display;
}

function getBrightnessValues() {
  return Brightness.setBrightnessAsync.mock.calls.flat();
}

describe('on iOS', () => {
  it('restores the brightness that the user had set', async () => {
    const display = await createDimmedDisplay('ios');

    await display.setDimmed(false);

    expect(getBrightnessValues()).toEqual([0.01, 0.7]);
  });

  it('restores the brightness only while the app is inactive', async () => {
    await createDimmedDisplay('ios');

    await emitAppState('inactive');
    await emitAppState('active');

    expect(getBrightnessValues()).toEqual([0.01, 0.7, 0.01]);
  });

  it('does not change the brightness once it is restored', async () => {
    const display = await createDimmedDisplay('ios');
    await display.setDimmed(false);

    await emitAppState('background');
    await emitAppState('active');

    expect(getBrightnessValues()).toEqual([0.01, 0.7]);
  });
});

describe('on Android', () => {
  it('dims without reading the system settings, which can throw', async () => {
    await createDimmedDisplay('android');

    expect(getBrightnessValues()).toEqual([0.01]);
    expect(Brightness.getBrightnessAsync).not.toHaveBeenCalled();
  });

  it('restores the brightness by removing the override', async () => {
    const display = await createDimmedDisplay('android');

    await display.setDimmed(false);

    expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
  });
});

it('releases an earlier wake lock before it takes one', async () => {
  await createDisplay().setKeepAwake(true);

  const [releaseOrder] = deactivateKeepAwake.mock.invocationCallOrder;
  const [activationOrder] = activateKeepAwakeAsync.mock.invocationCallOrder;
  expect(releaseOrder).toBeLessThan(activationOrder);
});
