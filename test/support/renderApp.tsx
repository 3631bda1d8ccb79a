import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import App from '@/app/App';
import { createFakeServices } from '@/test/fakes/createFakeServices';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 393, height: 852 },
  insets: { top: 54, right: 0, bottom: 34, left: 0 },
};

/** Advances Jest's fake timers, and lets the promises and renders that they cause settle. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderWithServices(services, renderOptions) {
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
    renderOptions,
  );
  // The first pass mounts the screens, and the second starts the camera.
  await advanceTime();
  await advanceTime();
}

/** Mounts the whole app under fake timers, and returns its services. `options` are those of `createFakeServices`. */
export async function renderApp(options = {}) {
  jest.useFakeTimers();
  jest.clearAllTimers();
  const services = createFakeServices(options);
  await renderWithServices(services);
  return services;
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}
