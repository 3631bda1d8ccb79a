import { act, screen } from '@testing-library/react-native';

import { PERCHED_BIRD } from '@/test/support/perchScene';
import { advanceTime, pressControl, renderApp } from '@/test/support/renderApp';
import { renderArmedTrap, renderTrap } from '@/test/support/renderTrap';

async function renderRecording(settings = {}) {
  await renderApp({ settings: { prerollOutput: 'clip', ...settings } });
  await advanceTime(2000);
  await pressControl('button', 'Record clip');
  await advanceTime(2000);
}

it.each([
  ['being set up', () => renderTrap()],
  ['armed', () => renderArmedTrap('Photos')],
])('stops a recording that the watch started while Trap is %s', async (_, renderScreen) => {
  const { watchBridge, readCaptures } = await renderScreen();
  await act(async () => watchBridge.watch.sendCommand('record'));
  await advanceTime(2000);

  await pressControl('button', 'Stop recording');

  expect(readCaptures()).toMatchObject([{ kind: 'clip', source: 'remote' }]);
});

it('keeps the Trap panel during a recording that Trap started', async () => {
  const { playScene } = await renderArmedTrap('Clip');

  await playScene(1500, { bird: PERCHED_BIRD });

  expect(screen.getByRole('heading', { name: 'Recording' })).toBeOnTheScreen();
});

it('shows a recording on another tab, with a bar that leads back', async () => {
  await renderRecording();
  await pressControl('tab', 'Settings');

  await pressControl('button', 'Recording, 0:02. Back to the camera');

  expect(screen.getByRole('button', { name: 'Stop recording' })).toBeOnTheScreen();
});

it('shows the timer while a slider is open', async () => {
  await renderRecording();

  await pressControl('switch', 'Exposure');

  expect(screen.getByRole('timer', { name: 'Recording 0:02' })).toBeOnTheScreen();
});

describe('after a pre-roll tap', () => {
  beforeEach(() => renderRecording({ prerollSeconds: 2 }));

  it('shows the timer', () => {
    expect(screen.getByRole('timer', { name: 'Recording 0:02' })).toBeOnTheScreen();
  });

  it('says Recording on the blank screen', async () => {
    await pressControl('button', 'Blank screen');

    expect(screen.getByText('Recording 0:02')).toBeOnTheScreen();
  });

  it('locks the lens until 3 s after the last tap', async () => {
    await pressControl('button', 'Record clip');

    await advanceTime(2500);
    expect(screen.getByRole('radio', { name: 'Tele' })).toBeDisabled();

    await advanceTime(1000);
    expect(screen.getByRole('radio', { name: 'Tele' })).toBeEnabled();
  });
});
