import { createCameraFixture } from '@/test/support/createCameraFixture';

const VIDEO_OUTPUT = { profile: 'video', resolution: '1080', isAudioEnabled: true };
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

describe('session lifetime', () => {
  it('stops when the last lease is released', async () => {
    const { camera, fakeCamera, releaseLease } = await createCameraFixture();

    releaseLease();
    await flushPromises();

    expect(camera.store.getState().status).toBe('off');
    expect(fakeCamera.state.configuration).toBeNull();
  });

  it('keeps running while another lease is held', async () => {
    const { camera, releaseLease } = await createCameraFixture();

    camera.acquireLease();
    releaseLease();
    await flushPromises();

    expect(camera.store.getState().status).toBe('running');
  });

  it('restarts when the app returns to the foreground', async () => {
    const { appLifecycle, cameraSession } = await createCameraFixture();

    appLifecycle.setForeground(false);
    await flushPromises();
    appLifecycle.setForeground(true);
    await flushPromises();

    expect(cameraSession.stopSession).toHaveBeenCalledTimes(1);
    expect(cameraSession.startSession).toHaveBeenCalledTimes(2);
  });

  it('awaits the session finalizer before it stops', async () => {
    const { camera, cameraSession, releaseLease } = await createCameraFixture();
    camera.setSessionFinalizer(() => new Promise((resolve) => setTimeout(resolve, 500)));

    releaseLease();
    await jest.advanceTimersByTimeAsync(499);
    expect(cameraSession.stopSession).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(cameraSession.stopSession).toHaveBeenCalled();
  });

  it('does not reconfigure for an equal output', async () => {
    const { camera, cameraSession } = await createCameraFixture();

    await expect(camera.setOutput({ profile: 'photo' })).resolves.toBe(true);

    expect(cameraSession.startSession).toHaveBeenCalledTimes(1);
  });
});

describe('failures', () => {
  it('fails when startSession does not resolve within 15 s', async () => {
    const { camera, cameraSession } = await createCameraFixture();
    cameraSession.startSession.mockReturnValueOnce(new Promise(() => {}));

    const isRunning = camera.setOutput(VIDEO_OUTPUT);
    await jest.advanceTimersByTimeAsync(15_000);

    await expect(isRunning).resolves.toBe(false);
    expect(camera.store.getState().status).toBe('failed');
  });

  it('recovers when the previous output is requested after a failed reconfiguration', async () => {
    const { camera, cameraSession } = await createCameraFixture();
    cameraSession.startSession.mockRejectedValueOnce(new Error('unsupported output'));
    await camera.setOutput(VIDEO_OUTPUT);

    await expect(camera.setOutput({ profile: 'photo' })).resolves.toBe(true);
  });

  it('runs again after restartSession', async () => {
    const { camera, fakeCamera } = await createCameraFixture();
    fakeCamera.emitCameraEvent({ type: 'failed', error: new Error('device disconnected') });

    camera.restartSession();
    await flushPromises();

    expect(camera.store.getState().status).toBe('running');
  });

  it('resumes after an interruption', async () => {
    const { camera, fakeCamera } = await createCameraFixture();

    fakeCamera.emitCameraEvent({ type: 'interrupted', reason: 'other' });
    expect(camera.store.getState().status).toBe('interrupted');

    fakeCamera.emitCameraEvent({ type: 'resumed' });
    expect(camera.store.getState().status).toBe('running');
  });
});

describe('lens and zoom', () => {
  it('uses the wide lens when the saved lens is not listed', async () => {
    const { camera } = await createCameraFixture({ settings: { lens: 'tele' }, lenses: ['wide'] });

    expect(camera.store.getState()).toMatchObject({ lens: 'wide', lenses: ['wide'] });
  });

  it('clamps zoom to maxZoom', async () => {
    const { camera, fakeCamera } = await createCameraFixture({ capabilities: { maxZoom: 4 } });

    camera.setZoom(9);

    expect(fakeCamera.state.zoom).toBe(4);
  });

  it('reapplies zoom after a profile change', async () => {
    const { camera, cameraSession } = await createCameraFixture();
    camera.setZoom(2.5);
    cameraSession.setZoom.mockClear();

    await camera.setOutput(VIDEO_OUTPUT);

    expect(cameraSession.setZoom).toHaveBeenCalledWith(2.5);
  });

  it('resets zoom when the lens changes', async () => {
    const { camera } = await createCameraFixture();
    camera.setZoom(2.5);

    camera.selectLens('tele');
    await flushPromises();

    expect(camera.store.getState()).toMatchObject({ lens: 'tele', zoom: 1 });
  });
});
