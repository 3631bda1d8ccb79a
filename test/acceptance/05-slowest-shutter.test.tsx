import { act, screen } from '@testing-library/react-native';

import { SENSOR_LIMITS } from '@/test/fakes/fakeCamera';
import { EYEPIECE_CIRCLE } from '@/test/support/eyepieceScenes';
import { renderApp } from '@/test/support/renderApp';
import { createSimulatedSensor } from '@/test/support/simulatedSensor';

/** Starts in light that needs ISO 400 at 1/250 s. */
async function renderDimScene() {
  const { fakeCamera } = await renderApp({
    settings: { slowestShutterS: 1 / 250, eyepieceCircle: { wide: EYEPIECE_CIRCLE } },
  });
  return createSimulatedSensor(fakeCamera, { lightEv: -2 });
}

/** Lowers the light by 1 EV every 1.5 s, and returns every frame. */
async function darkenScene(sensor, totalEv) {
  const frames = [];
  for (let step = 0; step < totalEv; step++) {
    sensor.lightEv -= 1;
    await act(async () => frames.push(...sensor.runFrames(45)));
  }
  return frames;
}

describe('Acceptance check 5: slowest shutter of 1/250 s as the scene darkens', () => {
  it('raises ISO and holds the shutter', async () => {
    const sensor = await renderDimScene();

    await darkenScene(sensor, 2);

    expect(screen.getByText(/^1\/250 · ISO 1[56]\d\d$/)).toBeOnTheScreen();
  });

  it('exceeds 1/250 s only at the maximum ISO', async () => {
    const sensor = await renderDimScene();

    const frames = await darkenScene(sensor, 5);

    const slowFrames = frames.filter((frame) => frame.shutterS > 1 / 249.9);
    expect(new Set(slowFrames.map((frame) => frame.iso))).toEqual(new Set([SENSOR_LIMITS.maxIso]));
  });

  it('shows the low light chip once the shutter has lengthened', async () => {
    const sensor = await renderDimScene();

    await darkenScene(sensor, 4);

    expect(screen.getByText('Low light · 1/125')).toBeOnTheScreen();
  });
});
