import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { settingsSchema } from '@/lib/settings/settings';
import { decodeRecord } from '@/lib/storage/recordCodec';
import { createTexturedScene, EYEPIECE_CIRCLE, matchCircle } from '@/test/support/eyepieceScenes';
import { advanceTime, pressControl, renderApp } from '@/test/support/renderApp';
import { createSimulatedSensor } from '@/test/support/simulatedSensor';

/** On the 393 x 524 pt preview, the centre is at (196.5, 262) and the right handle at (353.7, 262). */
const CENTERED_CIRCLE = { cx: 0.5, cy: 0.5, r: 0.4 };

async function openEditor() {
  const services = await renderApp({ settings: { eyepieceCircle: { wide: CENTERED_CIRCLE } } });
  await pressControl('button', 'Eyepiece circle');
  return services;
}

async function readStoredCircle({ keyValueStore }) {
  await advanceTime();
  return decodeRecord(await keyValueStore.getItem('settings:eyepieceCircle'), settingsSchema.shape.eyepieceCircle).wide;
}

async function fireGesture(testId, startEvent, endEvent) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, ...startEvent },
      { state: State.ACTIVE, translationX: 0, ...startEvent },
      { state: State.ACTIVE, ...endEvent },
      { state: State.END, ...endEvent },
    ]),
  );
}

async function pressFindCircle({ fakeCamera }, sensorOptions) {
  await pressControl('button', 'Find circle');
  await act(async () => createSimulatedSensor(fakeCamera, sensorOptions).runFrames(1));
}

it('moves the circle with a drag', async () => {
  const services = await openEditor();

  await fireGesture('eyepiece-drag', { x: 200, y: 260 }, { translationX: 39.3, translationY: -52.4 });

  expect(await readStoredCircle(services)).toEqual(matchCircle({ cx: 0.6, cy: 0.4, r: 0.4 }));
});

it('keeps the opposite side still while a handle is dragged', async () => {
  const services = await openEditor();

  await fireGesture('eyepiece-drag', { x: 350, y: 270 }, { translationX: -78.6, translationY: 20 });

  expect(await readStoredCircle(services)).toEqual(matchCircle({ cx: 0.4, cy: 0.5, r: 0.3 }));
});

it('resizes the circle with a pinch', async () => {
  const services = await openEditor();

  await fireGesture('eyepiece-pinch', { scale: 1 }, { scale: 1.5 });

  expect(await readStoredCircle(services)).toEqual(matchCircle({ cx: 0.5, cy: 0.5, r: 0.6 }));
});

it.each([
  ['increment', { cx: 0.5, cy: 0.5, r: 0.42 }],
  ['moveLeft', { cx: 0.48, cy: 0.5, r: 0.4 }],
])('applies the %s accessibility action', async (actionName, expectedCircle) => {
  const services = await openEditor();

  fireEvent(screen.getByLabelText('Eyepiece ring'), 'accessibilityAction', { nativeEvent: { actionName } });

  expect(await readStoredCircle(services)).toEqual(matchCircle(expectedCircle));
});

it('stores the result of Find circle', async () => {
  const services = await openEditor();

  await pressFindCircle(services);

  expect(await readStoredCircle(services)).toEqual(matchCircle(EYEPIECE_CIRCLE));
});

it('explains whole-frame metering when Find circle sees no vignette', async () => {
  const services = await openEditor();

  await pressFindCircle(services, { scene: createTexturedScene() });

  expect(screen.getByText('No eyepiece circle in view. Metering the whole picture.')).toBeOnTheScreen();
});

it('returns to the thin ring on Done', async () => {
  await openEditor();

  await pressControl('button', 'Done');

  expect(screen.queryByLabelText('Eyepiece ring')).toBeNull();
  expect(screen.getByTestId('eyepiece-ring')).toBeOnTheScreen();
});
