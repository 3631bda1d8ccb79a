import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { pressAndWait, renderCaptures } from '@/test/support/renderCaptures';
import { getStoredCaptures } from '@/test/support/storedRecords';

const TODAY_MS = dayjs().startOf('day').add(1, 'minute').valueOf();
const YESTERDAY_MS = TODAY_MS - 3_600_000;

function getRowLabels() {
  return screen
    .queryAllByRole('button', { name: /^\d+.\d\d/ })
    .map((row) => row.props.accessibilityLabel.replace(/^.*?, /, ''));
}

it('leads from the empty state to the camera', async () => {
  await renderCaptures([]);
  expect(screen.getByText('No captures yet — press the shutter or arm Trap.')).toBeVisible();

  await pressAndWait('button', 'Open camera');

  expect(screen.getByRole('tab', { name: 'Camera' })).toBeSelected();
});

it('lists one row per press, newest first, under its day', async () => {
  await renderCaptures([
    { pressedAtMs: YESTERDAY_MS, extension: 'mp4', context: { source: 'trap', trapSessionId: 'session' } },
    { pressedAtMs: TODAY_MS, frameCount: 11, details: { prerollSeconds: 5 }, note: 'Male\nsinging' },
  ]);

  expect(getRowLabels()).toEqual(['11 photos · 5 s before, Male singing', 'Clip, Trap']);
  expect(screen.getAllByText(/^(Today|Yesterday)$/).map((label) => label.props.children)).toEqual([
    'Today',
    'Yesterday',
  ]);
});

it('reads only the records of the rows near the screen', async () => {
  const presses = Array.from({ length: 300 }, (_, index) => ({ pressedAtMs: TODAY_MS + index }));
  const beforeLaunch = ({ keyValueStore }) => jest.spyOn(keyValueStore, 'multiGet');

  const { keyValueStore } = await renderCaptures(presses, { beforeLaunch });

  const readKeys = keyValueStore.multiGet.mock.calls.flat(2).filter((key) => key.startsWith('capture:'));
  expect(getRowLabels().length).toBeGreaterThan(5);
  expect(readKeys.length).toBeLessThan(40);
});

it('shows a capture made after the list was loaded', async () => {
  await renderCaptures([]);

  await pressAndWait('tab', 'Camera');
  await pressAndWait('button', 'Take photo');
  await pressAndWait('tab', 'Captures');

  expect(getRowLabels()).toEqual(['Photo']);
});

it('offers to try again when the list cannot be read', async () => {
  const beforeLaunch = ({ keyValueStore }) =>
    jest.spyOn(keyValueStore, 'getAllKeys').mockRejectedValue(new Error('I/O error'));
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { keyValueStore } = await renderCaptures([{}], { beforeLaunch });
  expect(screen.getByText('Your captures could not be read')).toBeVisible();
  keyValueStore.getAllKeys.mockRestore();
  warnSpy.mockRestore();

  await pressAndWait('button', 'Try again');

  expect(getRowLabels()).toEqual(['Photo']);
});

it('explains denied photo library access and opens the system settings', async () => {
  const { permissions } = await renderCaptures([], { permissions: { photoLibrary: 'denied' } });
  expect(screen.getByText(/captures are saved in Eyering only/)).toBeVisible();

  await pressAndWait('button', 'Settings');

  expect(permissions.openSystemSettings).toHaveBeenCalledTimes(1);
});

describe('selection', () => {
  async function renderSelection() {
    const services = await renderCaptures([{ note: 'Wren' }, { frameCount: 3, note: 'Stonechat' }]);
    await pressAndWait('button', 'Select');
    return services;
  }

  it('disables Export and Delete while it is empty', async () => {
    await renderSelection();

    expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  it('deletes every frame of a burst after confirmation', async () => {
    const services = await renderSelection();

    await pressAndWait('checkbox', /Stonechat/);
    await pressAndWait('button', 'Delete');
    await pressAndWait('button', 'Delete 3 captures');

    expect(getRowLabels()).toEqual(['Photo, Wren']);
    expect(getStoredCaptures(services)).toHaveLength(1);
  });

  it('deletes nothing when the confirmation is cancelled', async () => {
    const services = await renderSelection();

    await pressAndWait('checkbox', /Stonechat/);
    await pressAndWait('button', 'Delete');
    await pressAndWait('button', 'Cancel');

    expect(getStoredCaptures(services)).toHaveLength(4);
  });
});
