import { screen } from '@testing-library/react-native';

import tw from '@/components/ui/tw';
import { pressRemoteKey } from '@/test/support/pressRemoteKey';
import { advanceTime, pressControl, renderApp } from '@/test/support/renderApp';
import { renderCaptureDetail, typeNote } from '@/test/support/renderCaptures';
import { getStoredCaptures } from '@/test/support/storedRecords';

const REMOTE_ENABLED = { settings: { remoteEnabled: true } };

describe('on the Camera screen', () => {
  it('shows no chip while Remote shutter is off', async () => {
    await renderApp();

    expect(screen.queryByText('Remote')).toBeNull();
  });

  it('shows the chip as connected after the first press', async () => {
    const services = await renderApp(REMOTE_ENABLED);

    await pressRemoteKey(services);

    expect(screen.getByRole('button', { name: 'Remote connected' })).toBeVisible();
  });

  it('highlights the chip for 400 ms after a press', async () => {
    const services = await renderApp(REMOTE_ENABLED);
    const highlightStyle = { color: tw.color('emerald-950') };

    await pressRemoteKey(services);
    expect(screen.getByText('Remote')).toHaveStyle(highlightStyle);
    await advanceTime(400);
    expect(screen.getByText('Remote')).not.toHaveStyle(highlightStyle);
  });

  it('captures while the screen is blank', async () => {
    const services = await renderApp(REMOTE_ENABLED);
    await pressControl('button', 'Blank screen');

    await pressRemoteKey(services);

    expect(getStoredCaptures(services)).toHaveLength(1);
  });

  it('saves the 11 pre-roll photos with source remote', async () => {
    const services = await renderApp({ settings: { remoteEnabled: true, prerollSeconds: 2 } });
    await advanceTime(3000);

    await pressRemoteKey(services);
    await advanceTime(1000);

    expect(getStoredCaptures(services)).toMatchObject(Array(11).fill({ source: 'remote', prerollSeconds: 2 }));
  });
});

it('leaves Enter to a note that is being edited', async () => {
  const services = await renderCaptureDetail({}, REMOTE_ENABLED);
  await typeNote('Stonechat');

  await pressRemoteKey(services, 'enter');

  expect(services.remoteKeys.store.getState().isIntercepting).toBe(false);
  expect(getStoredCaptures(services)).toMatchObject([{ source: 'manual' }]);
});

describe('button test', () => {
  async function renderRemoteShutterScreen(options) {
    const services = await renderApp(options);
    await pressControl('tab', 'Settings');
    await pressControl('button', 'Pair and test a remote');
    return services;
  }

  it('starts when Remote shutter is turned on', async () => {
    await renderRemoteShutterScreen({ settings: { remoteEnabled: false } });

    await pressControl('switch', 'Remote shutter');

    expect(screen.getByText('Press your remote')).toBeVisible();
  });

  it('counts presses without capturing', async () => {
    const services = await renderRemoteShutterScreen(REMOTE_ENABLED);

    await pressRemoteKey(services);
    await pressRemoteKey(services);

    expect(screen.getByText(/Press 2 received/)).toBeVisible();
    expect(getStoredCaptures(services)).toEqual([]);
  });

  it('ends when the user returns to the Camera screen', async () => {
    const services = await renderApp(REMOTE_ENABLED);
    await pressControl('button', 'Remote on, none connected yet');
    await pressControl('button', 'Back');

    await pressRemoteKey(services);

    expect(getStoredCaptures(services)).toHaveLength(1);
  });
});
