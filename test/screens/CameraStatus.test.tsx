import { act, screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp, renderWithServices } from '@/test/support/renderApp';
import { getStoredCaptures } from '@/test/support/storedRecords';

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

it('shows the preview on return from the system settings with camera access granted', async () => {
  const { appLifecycle, permissions } = await renderApp({ permissions: { camera: 'denied' } });

  await act(async () => {
    appLifecycle.setForeground(false);
    permissions.store.setState({ camera: 'granted' });
    appLifecycle.setForeground(true);
  });
  await advanceTime();

  expect(screen.getByRole('img', { name: 'Scope view' })).toBeOnTheScreen();
});

it('restarts a failed camera on Retry', async () => {
  const { fakeCamera } = await renderApp();
  await act(async () => fakeCamera.emitCameraEvent({ type: 'failed', error: new Error('device disconnected') }));

  await pressControl('button', 'Retry');

  expect(screen.getByRole('img', { name: 'Scope view' })).toBeOnTheScreen();
});

it('reports an interruption', async () => {
  const { fakeCamera } = await renderApp();

  await act(async () => fakeCamera.emitCameraEvent({ type: 'interrupted', reason: 'other' }));

  expect(screen.getByText('Camera paused')).toBeOnTheScreen();
});

it('stops an idle camera when its tab is left', async () => {
  const { fakeCamera } = await renderApp();

  await pressControl('tab', 'Settings');

  expect(fakeCamera.state.configuration).toBeNull();
});

it('reports a detector that fails to load and still takes a photo', async () => {
  const services = await renderApp({ loadDetector: () => Promise.reject(new Error('invalid model')) });

  await pressControl('button', 'Take photo');

  expect(screen.getByText(/Bird detection could not start/)).toBeOnTheScreen();
  expect(getStoredCaptures(services)).toHaveLength(1);
});

it('leads from the full-storage banner to Captures', async () => {
  const { fileSystem } = await renderApp();
  fileSystem.freeBytes = 50e6;
  await advanceTime(2000);

  await pressControl('button', 'Captures');

  expect(screen.getByRole('tab', { name: 'Captures' })).toBeSelected();
});

it('offers to try again after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const CameraPreview = jest.fn(() => {
    throw new Error('render failed');
  });
  await renderApp({ views: { CameraPreview } });
  CameraPreview.mockImplementation(() => null);

  await pressControl('button', 'Try again');

  expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
});

it('takes one photo for a watch command after the app is mounted a second time', async () => {
  const services = await renderApp();
  screen.unmount();
  await renderWithServices(services);
  const sendMessage = jest.spyOn(services.watchBridge, 'sendMessage');

  await act(async () => services.watchBridge.watch.sendCommand('shutter'));
  await advanceTime(1000);

  expect(getStoredCaptures(services)).toHaveLength(1);
  expect(sendMessage).not.toHaveBeenCalledWith(expect.stringContaining('failure'));
});

it('shows a message when a native call throws during start-up', async () => {
  const getThermalState = () => {
    throw new Error('native module is missing');
  };

  await renderApp({ deviceHealth: { getThermalState } });

  expect(screen.getByText('Eyering could not start')).toBeOnTheScreen();
});
