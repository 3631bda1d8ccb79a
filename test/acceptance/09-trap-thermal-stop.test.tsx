import { act, screen } from '@testing-library/react-native';

import { PERCHED_BIRD } from '@/test/support/perchScene';
import { advanceTime } from '@/test/support/renderApp';
import { renderArmedTrap } from '@/test/support/renderTrap';

it('saves the recording, ends the session as thermalStopped and says why at a critical thermal state', async () => {
  const { playScene, deviceHealth, readCaptures, readSessions } = await renderArmedTrap('Until it leaves');
  await playScene(4500, { bird: PERCHED_BIRD });

  act(() => deviceHealth.setThermalState('critical'));
  await advanceTime(500);

  expect(readCaptures()).toMatchObject([{ kind: 'clip', durationMs: expect.closeTo(4000, -3) }]);
  expect(readSessions()).toMatchObject([{ state: 'thermalStopped', triggerCount: 1 }]);
  expect(screen.getByText('Your phone got too hot. Let it cool, then arm again.')).toBeOnTheScreen();
});
