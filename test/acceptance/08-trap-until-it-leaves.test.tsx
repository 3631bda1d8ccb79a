import { screen } from '@testing-library/react-native';

import { PERCHED_BIRD } from '@/test/support/perchScene';
import { renderArmedTrap } from '@/test/support/renderTrap';

it('ends an "Until it leaves" recording about 3 s after a bird that stayed 20 s has left', async () => {
  const { playScene, readCaptures } = await renderArmedTrap('Until it leaves');
  await playScene(20_000, { bird: PERCHED_BIRD });

  await playScene(2500);
  expect(screen.getByRole('heading', { name: 'Recording' })).toBeOnTheScreen();

  await playScene(1000);
  expect(screen.getByRole('heading', { name: 'Cooldown' })).toBeOnTheScreen();
  expect(readCaptures()).toMatchObject([{ kind: 'clip', source: 'trap', durationMs: expect.closeTo(22_500, -3) }]);
});
