import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp } from '@/test/support/renderApp';

const LIBRARY_MESSAGE = /Photo library access is off/;

it('shows one warning under 500 MB', async () => {
  const { fileSystem } = await renderApp();

  fileSystem.freeBytes = 450e6;
  await advanceTime(1000);

  expect(screen.getAllByText(/500 MB/)).toHaveLength(1);
});

it('shows one warning at a critical thermal state', async () => {
  const { deviceHealth } = await renderApp();

  await act(async () => deviceHealth.setThermalState('critical'));

  expect(screen.getAllByText(/phone is too hot/)).toHaveLength(1);
});

it('defers a toast until the blank screen is closed', async () => {
  const { deviceHealth } = await renderApp();
  await pressControl('button', 'Blank screen');

  await act(async () => deviceHealth.setThermalState('serious'));
  expect(screen.queryByText(/getting hot/)).toBeNull();

  fireEvent(screen.getByRole('button', { name: /Show the camera/ }), 'accessibilityTap');
  expect(screen.getByText(/getting hot/)).toBeOnTheScreen();
});

it('shows the library banner until it is dismissed', async () => {
  await renderApp({ permissions: { photoLibrary: 'denied' } });
  expect(screen.getByText(LIBRARY_MESSAGE)).toBeOnTheScreen();

  await pressControl('button', 'Dismiss');

  expect(screen.queryByText(LIBRARY_MESSAGE)).toBeNull();
});
