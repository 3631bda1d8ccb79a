import { screen } from '@testing-library/react-native';

import { PERCHED_BIRD } from '@/test/support/perchScene';
import { renderArmedTrap } from '@/test/support/renderTrap';

it('saves exactly one burst when a bird enters the zone twice within 4 s of a 10 s cooldown', async () => {
  const { playScene, readCaptures, readSessions } = await renderArmedTrap('Photos');

  await playScene(1500, { bird: PERCHED_BIRD });
  await playScene(1000);
  await playScene(1500, { bird: PERCHED_BIRD });
  await playScene(9000);

  const [session] = readSessions();
  const captures = readCaptures();
  expect(session).toMatchObject({ cooldownS: 10, state: 'armed', triggerCount: 1 });
  expect(captures).toMatchObject(Array(5).fill({ trapSessionId: session.id, burstId: captures[0].burstId }));
  expect(screen.getByText(/^1 trigger ·/)).toBeOnTheScreen();
});
