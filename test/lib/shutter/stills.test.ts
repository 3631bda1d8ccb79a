import { SENSOR_SIZE } from '@/test/fakes/fakeCamera';
import { createShutterFixture } from '@/test/support/createShutterFixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('stores one full-resolution photo with the state of the camera', async () => {
  const { tapShutter, camera, focus } = await createShutterFixture({ lens: 'tele' });
  camera.setZoom(2);
  focus.store.setState({ mode: 'manual' });

  expect(await tapShutter()).toMatchObject([
    {
      kind: 'photo',
      source: 'manual',
      ...SENSOR_SIZE,
      lens: 'tele',
      zoom: 2,
      focusMode: 'manual',
      iso: 200,
      burstId: null,
    },
  ]);
});

it('stores null for an exposure that the camera does not report', async () => {
  const { tapShutter, fakeCamera } = await createShutterFixture();
  fakeCamera.state.exposure = null;

  expect(await tapShutter()).toMatchObject([{ iso: null, shutterS: null }]);
});

it('stores a photo for each of ten taps that do not wait for a save', async () => {
  const { tapShutter } = await createShutterFixture();

  const captures = (await Promise.all(Array.from({ length: 10 }, () => tapShutter()))).flat();

  expect(new Set(captures.map((capture) => capture.mediaPath)).size).toBe(10);
});

it('counts a capture as pending until it is stored', async () => {
  const { tapShutter, shutter } = await createShutterFixture();

  const completion = tapShutter();
  expect(shutter.store.getState().pendingSaveCount).toBe(1);
  await completion;

  expect(shutter.store.getState().pendingSaveCount).toBe(0);
});

it('queues a tap during a profile change', async () => {
  const { tapShutter, settings, camera, delayNextCall, cameraSession } = await createShutterFixture({
    prerollOutput: 'clip',
  });
  delayNextCall(cameraSession.startSession, 400);
  settings.updateSettings({ prerollOutput: 'photos' });
  await jest.advanceTimersByTimeAsync(100);
  expect(camera.store.getState().status).toBe('starting');

  const completion = tapShutter();
  await jest.advanceTimersByTimeAsync(300);

  expect(await completion).toMatchObject([{ kind: 'photo' }]);
});

it('keeps the camera running for a photo after the screen has released it', async () => {
  const { tapShutter, stillCamera, camera, releaseLease, delayNextCall } = await createShutterFixture();
  delayNextCall(stillCamera.takePhoto, 400);

  const completion = tapShutter();
  releaseLease();
  await jest.advanceTimersByTimeAsync(400);

  expect(await completion).toHaveLength(1);
  expect(camera.store.getState().status).toBe('off');
});

it('reports a failed photo and takes the next', async () => {
  const { tapShutter, stillCamera, listMessages } = await createShutterFixture();
  stillCamera.takePhoto.mockRejectedValueOnce(new Error('capture failed'));

  expect(await tapShutter()).toEqual([]);
  expect(listMessages()).toEqual(['The photo could not be saved.']);
  expect(await tapShutter()).toHaveLength(1);
});

it.each([
  ['tooHot', (fixture) => fixture.deviceHealth.setThermalState('critical')],
  ['storageFull', (fixture) => (fixture.fileSystem.freeBytes = 99e6)],
  ['cameraUnavailable', (fixture) => fixture.releaseLease()],
])('blocks a tap with the reason %s', async (reason, applyCondition) => {
  const fixture = await createShutterFixture();
  applyCondition(fixture);
  await jest.advanceTimersByTimeAsync(1000);

  expect(fixture.shutter.pressShutter({ source: 'manual' })).toEqual({ status: 'blocked', reason });
  expect(fixture.stillCamera.takePhoto).not.toHaveBeenCalled();
});

it('accepts a tap again once the thermal state has fallen from critical', async () => {
  const { tapShutter, deviceHealth } = await createShutterFixture();
  deviceHealth.setThermalState('critical');
  deviceHealth.setThermalState('serious');

  expect(await tapShutter()).toMatchObject([{ thermalReduced: true }]);
});
