import { createTrackingFixture, RIGHT_BIRD } from '@/test/support/createTrackingFixture';

it('locks the lens at its current position', async () => {
  const { focus, focusControl, fakeCamera } = await createTrackingFixture();
  fakeCamera.state.lensPosition = 0.73;

  focus.setMode('manual');

  expect(focus.store.getState()).toMatchObject({ mode: 'manual', lensPosition: 0.73 });
  expect(focusControl.setLensPosition.mock.calls).toEqual([[0.73]]);
});

it('is not moved by a track, its loss or a tap', async () => {
  const { focus, focusControl, playFrames } = await createTrackingFixture();
  focus.setMode('manual');

  await playFrames(4, { birds: [RIGHT_BIRD] });
  await playFrames(50, {});
  focus.handlePreviewTap({ x: 0.8, y: 0.1 });

  expect(focusControl.focusAtPoint).not.toHaveBeenCalled();
  expect(focusControl.holdFocus).not.toHaveBeenCalled();
});

it('clamps lensPosition to 0-1', async () => {
  const { focus, focusControl } = await createTrackingFixture();
  focus.setMode('manual');

  focus.setLensPosition(1.02);

  expect(focusControl.setLensPosition).toHaveBeenLastCalledWith(1);
});

it('returns autofocus to the tracked bird', async () => {
  const { focus, focusControl, playFrames } = await createTrackingFixture();
  focus.setMode('manual');
  await playFrames(4, { birds: [RIGHT_BIRD] });

  focus.setMode('auto');

  expect(focusControl.focusAtPoint.mock.calls).toEqual([[{ x: expect.closeTo(0.76, 1), y: expect.closeTo(0.5, 1) }]]);
});

it('stays automatic on a lens without manual focus', async () => {
  const { focus } = await createTrackingFixture({ capabilities: { supportsManualFocus: false } });

  focus.setMode('manual');

  expect(focus.store.getState().mode).toBe('auto');
});

it('reports only the last of several failed lens commands', async () => {
  const { focus, focusControl, notices, playFrames } = await createTrackingFixture();
  focusControl.setLensPosition.mockRejectedValue(new Error('lens busy'));

  focus.setMode('manual');
  focus.setLensPosition(0.2);
  await playFrames(1, {});

  expect(notices).toMatchObject([{ message: 'The camera could not set the focus.' }]);
});
