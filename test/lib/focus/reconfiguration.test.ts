import { CENTER_BIRD, createTrackingFixture } from '@/test/support/createTrackingFixture';

const VIDEO_OUTPUT = { profile: 'video', resolution: '1080', isAudioEnabled: false };

function changeNextCapabilities({ cameraSession, camera }, changes) {
  cameraSession.startSession.mockResolvedValueOnce({ ...camera.store.getState().capabilities, ...changes });
}

it('reapplies the manual lens position', async () => {
  const { focus, camera, fakeCamera } = await createTrackingFixture();
  focus.setMode('manual');
  focus.setLensPosition(0.25);
  fakeCamera.state.lensPosition = 0.9;

  await camera.setOutput(VIDEO_OUTPUT);

  expect(fakeCamera.state.lensPosition).toBe(0.25);
});

it('reapplies a held lens position', async () => {
  const { playFrames, camera, fakeCamera, focusControl } = await createTrackingFixture();
  fakeCamera.state.lensPosition = 0.8;
  await playFrames(4, { birds: [CENTER_BIRD] });
  await playFrames(50, {});

  await camera.setOutput(VIDEO_OUTPUT);

  expect(focusControl.setLensPosition.mock.calls).toEqual([[0.8]]);
});

it('keeps the focus point on the same part of the scene from 3:4 to 9:16', async () => {
  const fixture = await createTrackingFixture();
  fixture.focus.handlePreviewTap({ x: 0.8, y: 0.1 });
  changeNextCapabilities(fixture, { frameSize: { width: 1080, height: 1920 } });

  await fixture.camera.setOutput(VIDEO_OUTPUT);

  expect(fixture.focusControl.focusAtPoint).toHaveBeenLastCalledWith({
    x: expect.closeTo(0.9),
    y: expect.closeTo(0.1),
  });
});

it('leaves manual focus, with a notice, when the new session does not support it', async () => {
  const fixture = await createTrackingFixture();
  fixture.focus.setMode('manual');
  changeNextCapabilities(fixture, { supportsManualFocus: false });

  await fixture.camera.setOutput(VIDEO_OUTPUT);

  expect(fixture.focus.store.getState().mode).toBe('auto');
  expect(fixture.notices).toMatchObject([{ message: 'This lens has no manual focus. Autofocus is on.' }]);
});
