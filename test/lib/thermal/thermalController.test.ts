import { createFakeDeviceHealth } from '@/dev/fakes/fakeDeviceHealth';
import { createThermalController } from '@/lib/thermal/thermalController';
import { createCameraFixture } from '@/test/support/createCameraFixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function createFixture({ thermalState = 'nominal', ...settings } = {}) {
  const fixture = await createCameraFixture({ settings: { prerollSeconds: 10, ...settings } });
  const deviceHealth = createFakeDeviceHealth();
  deviceHealth.setThermalState(thermalState);
  const { store } = createThermalController({ ...fixture, deviceHealth });
  return { ...fixture, ...deviceHealth, getStatus: store.getState };
}

it.each([
  [10, [5, 2, 2]],
  [5, [2, 2, 2]],
  [2, [2, 2, 2]],
  [0, [0, 0, 0]],
])('halves %i s of pre-roll to %j under repeated memory pressure', async (prerollSeconds, expectedSeconds) => {
  const { emitMemoryPressure, getStatus, settings } = await createFixture({ prerollSeconds });

  const seconds = expectedSeconds.map(() => {
    emitMemoryPressure();
    return getStatus().prerollSeconds;
  });

  expect(seconds).toEqual(expectedSeconds);
  expect(settings.store.getState().prerollSeconds).toBe(prerollSeconds);
});

it('restores the pre-roll 60 s after the last memory pressure', async () => {
  const { emitMemoryPressure, getStatus } = await createFixture();
  emitMemoryPressure();
  jest.advanceTimersByTime(30_000);
  emitMemoryPressure();

  jest.advanceTimersByTime(59_999);
  expect(getStatus()).toMatchObject({ prerollSeconds: 2, isPrerollReduced: true });
  jest.advanceTimersByTime(1);

  expect(getStatus()).toMatchObject({ prerollSeconds: 10, isPrerollReduced: false });
});

it('restores the pre-roll 60 s after the end of a serious state', async () => {
  const { setThermalState, getStatus } = await createFixture({ thermalState: 'serious' });
  jest.advanceTimersByTime(600_000);
  setThermalState('fair');

  jest.advanceTimersByTime(59_999);
  expect(getStatus().prerollSeconds).toBe(5);
  jest.advanceTimersByTime(1);

  expect(getStatus().prerollSeconds).toBe(10);
});

it('halves a pre-roll that is set under pressure', async () => {
  const { settings, getStatus } = await createFixture({ thermalState: 'serious', prerollSeconds: 0 });

  settings.updateSettings({ prerollSeconds: 5 });

  expect(getStatus().prerollSeconds).toBe(2);
});

it('reduces quality from a serious state until the next nominal one', async () => {
  const { setThermalState, getStatus } = await createFixture();

  const reductions = ['fair', 'serious', 'fair', 'nominal'].map((thermalState) => {
    setThermalState(thermalState);
    return getStatus().isQualityReduced;
  });

  expect(reductions).toEqual([false, true, true, false]);
});

it('tells the user of each change that affects capture', async () => {
  const { setThermalState, notices } = await createFixture({ clipResolution: '4K' });

  ['fair', 'serious', 'critical', 'serious', 'fair', 'nominal'].forEach(setThermalState);

  expect(notices.map((notice) => notice.message)).toEqual([
    'Your phone is getting hot. Using 1080p and 5 s before the press until it cools.',
    'Your phone is cooling. You can shoot again.',
    'Your phone has cooled.',
  ]);
});

it('names no reduction when the settings are within the limits', async () => {
  const { notices } = await createFixture({ thermalState: 'serious', prerollSeconds: 0 });

  expect(notices).toEqual([{ tone: 'thermal', message: 'Your phone is getting hot. Shade it if you can.' }]);
});

it.each([
  ['the camera resumes', (fakeCamera) => fakeCamera.emitCameraEvent({ type: 'resumed' })],
  ['60 s have passed', () => jest.advanceTimersByTime(60_000)],
])('treats a system-pressure interruption as critical until %s', async (_, endPressure) => {
  const { fakeCamera, getStatus } = await createFixture({ thermalState: 'fair' });

  fakeCamera.emitCameraEvent({ type: 'interrupted', reason: 'systemPressure' });
  expect(getStatus().thermalState).toBe('critical');
  endPressure(fakeCamera);

  expect(getStatus().thermalState).toBe('fair');
});
