import { loadNodeDetector } from '@/dev/detection/loadNodeDetector';
import { createTrackingFixture } from '@/test/support/createTrackingFixture';

const CIRCLE = { cx: 0.5, cy: 0.5, r: 0.48 };

it.each([
  [0, { x: 0.4, y: 0.3, width: 0.36, height: 0.34 }],
  [90, { x: 0.2, y: 0.3, width: 0.45, height: 0.27 }],
])('finds the bird of the bundled scene and focuses on it, at a rotation of %i', async (rotation, bird) => {
  const fixture = await createTrackingFixture({ circle: CIRCLE, loadDetector: loadNodeDetector });
  fixture.fakeCamera.emitRotation(rotation);

  await fixture.playFrames(10, { birds: [bird], circle: CIRCLE, rotation });

  expect(fixture.getTrackOverlap(bird)).toBeGreaterThan(0.6);
  expect(fixture.focusControl.focusAtPoint).toHaveBeenLastCalledWith({
    x: expect.closeTo(bird.x + bird.width / 2, 1),
    y: expect.closeTo(bird.y + bird.height / 2, 1),
  });
});
