import { createOpticsFixture } from '@/test/support/createOpticsFixture';

async function createPeakingFixture() {
  const fixture = await createOpticsFixture({ eyepieceCircle: { wide: { cx: 0.5, cy: 0.5, r: 0.025 } } });
  const images = [];
  const removeListener = fixture.peaking.addImageListener((image) => images.push(image));
  fixture.peaking.setEnabled(true);
  return { ...fixture, images, removeListener };
}

it('delivers 15 images a second', async () => {
  const { sensor, images } = await createPeakingFixture();

  sensor.runFrames(30);

  expect(images).toHaveLength(15);
});

it('samples the zoomed circle at frame resolution', async () => {
  const { sensor, camera, images } = await createPeakingFixture();

  camera.setZoom(2);
  sensor.runFrames(1);

  expect(images[0].size).toEqual({ width: 108, height: 108 });
});

it('stops sampling when it is disabled', async () => {
  const { peaking, fakeCamera } = await createPeakingFixture();

  peaking.setEnabled(false);

  expect(fakeCamera.state.request.peaking).toBeNull();
});

it('stops sampling when the last listener is removed', async () => {
  const { removeListener, fakeCamera } = await createPeakingFixture();

  removeListener();

  expect(fakeCamera.state.request.peaking).toBeNull();
});

it('clears the image when the camera is interrupted', async () => {
  const { sensor, fakeCamera, images } = await createPeakingFixture();
  sensor.runFrames(1);

  fakeCamera.emitCameraEvent({ type: 'interrupted', reason: 'other' });

  expect(images.at(-1)).toBeNull();
});
