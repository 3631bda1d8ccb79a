import { act, screen } from '@testing-library/react-native';

import { PERCHED_BIRD } from '@/test/support/perchScene';
import { pressControl } from '@/test/support/renderApp';
import { pressAndWait } from '@/test/support/renderCaptures';
import { renderArmedTrap } from '@/test/support/renderTrap';

it('shows movement without a bird on its meters', async () => {
  const { playScene } = await renderArmedTrap('Photos');

  await playScene(300, { bird: PERCHED_BIRD, isDetectable: false });

  expect(screen.getByLabelText('Movement: above the trigger level')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bird: below the trigger level')).toBeOnTheScreen();
});

it('captures under the blank screen', async () => {
  const { playScene, readCaptures } = await renderArmedTrap('Photos');

  await pressControl('button', 'Blank screen');
  await playScene(1500, { bird: PERCHED_BIRD });

  expect(readCaptures()).toHaveLength(5);
});

it('keeps watching on another tab, with a bar that leads back', async () => {
  const { playScene } = await renderArmedTrap('Photos');
  await pressControl('tab', 'Settings');

  await playScene(1500, { bird: PERCHED_BIRD });
  await pressControl('button', 'Cooldown, 1 trigger. Back to Trap');

  expect(screen.getByRole('button', { name: 'Disarm' })).toBeOnTheScreen();
});

it('shows Paused while the camera is interrupted', async () => {
  const { fakeCamera } = await renderArmedTrap('Photos');

  act(() => fakeCamera.emitCameraEvent({ type: 'interrupted', reason: 'other' }));

  expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
});

it('leads from the summary to the captures', async () => {
  const { playScene } = await renderArmedTrap('Photos');
  await playScene(1500, { bird: PERCHED_BIRD });

  await pressControl('button', 'Disarm');
  await pressControl('button', 'View captures');

  expect(screen.getByRole('tab', { name: 'Captures' })).toBeSelected();
});

it('offers only the records of the last session for export from its captures', async () => {
  const { playScene } = await renderArmedTrap('Photos');
  await playScene(1500, { bird: PERCHED_BIRD });
  await pressControl('button', 'Disarm');
  await pressControl('button', 'Done');
  await pressControl('button', 'Arm');
  await playScene(2000);
  await playScene(1500, { bird: PERCHED_BIRD });
  await pressControl('button', 'Disarm');
  await pressAndWait('button', 'View captures');

  await pressAndWait('button', 'Export records');

  expect(screen.getByRole('button', { name: 'Export 5 records' })).toBeOnTheScreen();
});
