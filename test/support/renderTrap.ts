import { act } from '@testing-library/react-native';

import { createTrapServices } from './createTrapFixture';
import { pressControl, renderWithServices } from './renderApp';

/** Mounts the app and opens Trap. `options` and the result are those of `createTrapServices`. */
export async function renderTrap(options = {}) {
  jest.useFakeTimers();
  jest.clearAllTimers();
  const services = createTrapServices(options);
  await renderWithServices(services);
  await pressControl('radio', 'Trap');
  return { ...services, playScene: (durationMs, scene) => act(() => services.playScene(durationMs, scene)) };
}

/** Also arms Trap on the default zone, which is PERCH_ZONE, and shows it the empty perch. */
export async function renderArmedTrap(outputLabel, options = {}) {
  const services = await renderTrap(options);
  await pressControl('radio', outputLabel);
  await pressControl('button', 'Place zone with buttons');
  await pressControl('button', 'Arm');
  await services.playScene(1000);
  return services;
}
