import { createCameraFixture } from '@/test/support/createCameraFixture';

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

function failToLockTele(cameraSession) {
  cameraSession.startSession.mockImplementationOnce(async () => {
    cameraSession.listLenses.mockResolvedValue(['ultra', 'wide']);
    throw new Error('no frame');
  });
}

it('falls back to the wide lens, with a notice, when the selected lens cannot be locked', async () => {
  const { camera, cameraSession, notices } = await createCameraFixture();
  failToLockTele(cameraSession);

  camera.selectLens('tele');
  await flushPromises();

  expect(camera.store.getState()).toMatchObject({ status: 'running', lens: 'wide', lenses: ['ultra', 'wide'] });
  expect(notices).toMatchObject([{ message: expect.stringContaining('using the wide lens') }]);
});

it('saves the wide lens, so that the next launch does not wait for the failed lens', async () => {
  const { camera, cameraSession, settings } = await createCameraFixture();
  failToLockTele(cameraSession);

  camera.selectLens('tele');
  await flushPromises();

  expect(settings.store.getState().lens).toBe('wide');
});

it('keeps the saved lens when the wide lens fails too', async () => {
  const { camera, cameraSession, settings } = await createCameraFixture();
  failToLockTele(cameraSession);
  cameraSession.startSession.mockRejectedValue(new Error('camera in use'));

  camera.selectLens('tele');
  await flushPromises();

  expect(camera.store.getState().status).toBe('failed');
  expect(settings.store.getState().lens).toBe('tele');
});

it('warns once about a camera that can switch lenses', async () => {
  const { camera, notices } = await createCameraFixture({ capabilities: { canSwitchLens: true } });

  camera.restartSession();
  await flushPromises();

  expect(notices).toMatchObject([{ tone: 'warning', message: expect.stringContaining('cannot lock its lens') }]);
});
