import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, pressControl } from '@/test/support/renderApp';
import { renderTrap } from '@/test/support/renderTrap';

const PREVIEW_SIZE = { width: 393, height: 524 };

async function drawZone(finalState = State.END) {
  const start = { x: 0.25 * PREVIEW_SIZE.width, y: 0.25 * PREVIEW_SIZE.height };
  const end = { x: 0.75 * PREVIEW_SIZE.width, y: 0.5 * PREVIEW_SIZE.height };
  fireGestureHandler(getByGestureTestId('trap-zone-drag'), [
    { state: State.BEGAN, ...start },
    { state: State.ACTIVE, ...end },
    { state: finalState, ...end },
  ]);
  await advanceTime();
}

function expectArmDisabled(reason) {
  expect(screen.getByRole('button', { name: 'Arm' })).toBeDisabled();
  expect(screen.getByText(reason)).toBeOnTheScreen();
}

it('arms with the drawn zone and the chosen options', async () => {
  const { readSessions } = await renderTrap();

  await drawZone();
  await pressControl('radio', '5');
  fireEvent(screen.getByLabelText('Cooldown'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await pressControl('radio', 'Clip');
  await pressControl('button', 'Arm');

  expect(readSessions()).toMatchObject([
    { zone: { x: 0.25, y: 0.25, w: 0.5, h: 0.25 }, sensitivity: 5, cooldownS: 15, output: 'clip', state: 'armed' },
  ]);
});

it('has no zone, and says so, after a drag that a pinch cancelled', async () => {
  await renderTrap();

  await drawZone(State.CANCELLED);

  expectArmDisabled('Draw a zone on the picture to arm.');
});

it.each([
  ['Storage is full. Free up some space to arm.', ({ fileSystem }) => void (fileSystem.freeBytes = 50e6)],
  ['Your phone is too hot. Let it cool to arm.', ({ deviceHealth }) => deviceHealth.setThermalState('critical')],
])('disables Arm with the reason "%s"', async (reason, causeBlock) => {
  const services = await renderTrap();
  await drawZone();

  act(() => causeBlock(services));
  await advanceTime(2000);

  expectArmDisabled(reason);
});

it('moves the zone with its buttons and its accessibility actions', async () => {
  const { readSessions } = await renderTrap();

  await pressControl('button', 'Place zone with buttons');
  await pressControl('button', 'Move zone right');
  fireEvent(screen.getByLabelText('Trap zone'), 'accessibilityAction', { nativeEvent: { actionName: 'Move zone up' } });
  await pressControl('button', 'Arm');

  expect(readSessions()[0].zone).toMatchObject({ x: expect.closeTo(0.34), y: expect.closeTo(0.31) });
});

it('says that movement alone triggers once detection is switched off from the collapsed panel', async () => {
  await renderTrap();

  await pressControl('button', 'Hide Trap options');
  await pressControl('switch', 'Detect birds');

  expect(screen.getByText('Detection is off, so any movement triggers.')).toBeOnTheScreen();
});
