import { screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp } from '@/test/support/renderApp';

const UNDETERMINED = {
  camera: 'undetermined',
  microphone: 'undetermined',
  photoLibrary: 'undetermined',
  location: 'undetermined',
};

function renderFirstRun(permissions = {}) {
  return renderApp({ settings: { firstRunCompleted: false }, permissions: { ...UNDETERMINED, ...permissions } });
}

it('requests only the permission whose Allow button is pressed', async () => {
  const { permissions } = await renderFirstRun();

  await pressControl('button', 'Allow Microphone');

  expect(permissions.store.getState()).toEqual({ ...UNDETERMINED, microphone: 'granted' });
});

it('requests every permission except location on Continue', async () => {
  const { permissions } = await renderFirstRun();

  await pressControl('button', 'Continue');

  expect(permissions.store.getState()).toEqual({
    camera: 'granted',
    microphone: 'granted',
    photoLibrary: 'granted',
    location: 'undetermined',
  });
});

it('leads to the Camera screen', async () => {
  await renderFirstRun();

  await pressControl('button', 'Continue');
  await advanceTime();

  expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
});

it('explains where captures go when photo library access is denied', async () => {
  await renderFirstRun({ photoLibrary: 'denied' });

  expect(screen.getByText(/saved in Eyering only/)).toBeOnTheScreen();
});
