import { act, cleanup, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';

import { createFakeServices } from '@/test/fakes/createFakeServices';
import { PHOTO_FRAME_SIZE } from '@/test/fakes/fakeCamera';
import { advanceTime, pressControl, renderWithServices } from '@/test/support/renderApp';

const FRAME_INTERVAL_MS = 33;
const BIRD_BOX = { x: 0.5, y: 0.25, width: 0.25, height: 0.125 };

/** Has no texture, so only the scripted detector moves the box. */
function createUniformFrame(timestampMs) {
  const sampleRegion = (_region, { width, height }, pixelFormat) =>
    new Uint8Array(width * height * (pixelFormat === 'rgb' ? 3 : 1)).fill(128);
  return { size: PHOTO_FRAME_SIZE, timestampMs, sampleRegion };
}

async function renderTrackedBird() {
  jest.useFakeTimers();
  const onRender = jest.fn();
  const services = createFakeServices({
    settings: { eyepieceCircle: { wide: { cx: 0.5, cy: 0.5, r: 0.5 } } },
    capabilities: { sensorLimits: null },
  });
  const RenderProfiler = ({ children }) => (
    <Profiler id="app" onRender={onRender}>
      {children}
    </Profiler>
  );
  await renderWithServices(services, { wrapper: RenderProfiler });

  async function playFrames(durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_INTERVAL_MS) {
      await act(async () => {
        services.fakeCamera.emitFrame(createUniformFrame(performance.now()));
        await jest.advanceTimersByTimeAsync(FRAME_INTERVAL_MS);
      });
    }
  }

  services.detector.setBirds([{ box: BIRD_BOX }]);
  await playFrames(1500);
  return { ...services, onRender, playFrames };
}

// Reanimated unregisters a frame callback on a timer, and would otherwise not restart its loop in the next test.
afterEach(async () => {
  cleanup();
  await advanceTime(100);
});

it('draws an off-centre box at its position in the 393 x 524 preview', async () => {
  await renderTrackedBird();

  expect(getAnimatedStyle(screen.getByTestId('tracking-box'))).toMatchObject({
    left: expect.closeTo(196.5),
    top: expect.closeTo(131),
    width: expect.closeTo(98.25),
    height: expect.closeTo(65.5),
    opacity: 1,
  });
});

it('follows a moving bird without a React render', async () => {
  const { detector, onRender, playFrames } = await renderTrackedBird();
  onRender.mockClear();

  detector.setBirds([{ box: { ...BIRD_BOX, x: 0.4 } }]);
  await playFrames(2000);

  expect(getAnimatedStyle(screen.getByTestId('tracking-box')).left).toBeCloseTo(157.2, -0.5);
  expect(onRender).not.toHaveBeenCalled();
});

it('says that focus is held after the bird has been lost for over 1 s', async () => {
  const { detector, playFrames } = await renderTrackedBird();

  detector.setBirds([]);
  await playFrames(3000);

  expect(screen.getByText('Focus held')).toBeOnTheScreen();
});

it('hides the box when detection is turned off', async () => {
  await renderTrackedBird();

  await pressControl('switch', 'Detect birds');

  expect(screen.queryByRole('img', { name: 'Tracked bird' })).toBeNull();
});
