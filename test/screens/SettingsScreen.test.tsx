import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@/test/support/renderApp';

async function renderSettings(options) {
  const services = await renderApp(options);
  await pressControl('tab', 'Settings');
  return services;
}

it.each([
  'Before I press, None',
  'Pre-roll output, Photos',
  'Clip resolution, 1080p',
  'Slowest shutter, 1/250 s',
  'Location precision, 200 m',
])('shows the default "%s"', async (name) => {
  await renderSettings();

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('keeps a choice after a restart', async () => {
  const { keyValueStore } = await renderSettings();
  await pressControl('button', 'Slowest shutter, 1/250 s');
  await pressControl('radio', '1/60 s');

  screen.unmount();
  await renderSettings({ keyValueStore });

  expect(screen.getByRole('button', { name: 'Slowest shutter, 1/60 s' })).toBeOnTheScreen();
});

it('turns colour-fringe correction off', async () => {
  await renderSettings();

  await pressControl('switch', 'Colour-fringe correction');

  expect(screen.getByRole('switch', { name: 'Colour-fringe correction' })).not.toBeChecked();
});

it('offers a location permission that was skipped at the first run', async () => {
  const { permissions } = await renderSettings({ permissions: { location: 'undetermined' } });

  await pressControl('button', /^Allow Location/);

  expect(permissions.store.getState().location).toBe('granted');
});

it('does not offer the location permission while precision is off', async () => {
  await renderSettings({ permissions: { location: 'undetermined' }, settings: { precisionM: 0 } });

  expect(screen.queryByRole('button', { name: /^Allow Location/ })).toBeNull();
});

it('shows the licence of the detector model', async () => {
  await renderSettings();

  await pressControl('button', 'Licences');
  await pressControl('button', /SSD MobileNet/);

  expect(screen.getByText(/Apache License/)).toBeOnTheScreen();
});

it('says that the slowest shutter is not enforced on a lens without manual exposure', async () => {
  await renderSettings({ capabilities: { sensorLimits: null } });

  await pressControl('button', 'Slowest shutter, 1/250 s');

  expect(screen.getByText(/sets the shutter itself/)).toBeOnTheScreen();
});
