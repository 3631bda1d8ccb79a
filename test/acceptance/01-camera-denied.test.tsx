import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@/test/support/renderApp';

it('shows a message with Open Settings and no preview on a fresh install with camera access denied', async () => {
  const services = await renderApp({ settings: { firstRunCompleted: false }, permissions: { camera: 'denied' } });

  await pressControl('button', 'Open Settings');

  expect(screen.getByText('Eyering needs the camera')).toBeOnTheScreen();
  expect(screen.queryByTestId('camera-preview')).toBeNull();
  expect(services.permissions.openSystemSettings).toHaveBeenCalledTimes(1);
  expect(services.cameraSession.startSession).not.toHaveBeenCalled();
});
