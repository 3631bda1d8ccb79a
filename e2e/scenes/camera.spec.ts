import { expect, test } from '@playwright/test';

import { getButton, openApp, setSimulatorState, waitForTrack } from '@/e2e/support/app';
import { saveScreenshots } from '@/e2e/support/saveScreenshots';

async function openTrackingCamera(page, settings = {}) {
  await openApp(page, { settings: { fringeCorrection: false, ...settings } });
  await setSimulatorState(page, 'scene', { isBirdHopping: false });
  await waitForTrack(page);
}

const pressSwitch = (page, name) => page.getByRole('switch', { name }).click();

test('tracking and tools', async ({ page }) => {
  await openTrackingCamera(page);
  await saveScreenshots(page, 'camera-no-captures');

  await getButton(page, 'Take photo').click();
  await expect(page.getByLabel('Saving')).toBeHidden();
  await saveScreenshots(page, 'camera-tracking');

  await pressSwitch(page, 'Exposure');
  await getButton(page, 'Decrease exposure').click({ clickCount: 2 });
  await saveScreenshots(page, 'camera-exposure');

  await pressSwitch(page, 'Zoom');
  await getButton(page, 'Increase zoom').click({ clickCount: 7 });
  await saveScreenshots(page, 'camera-zoom');

  await setSimulatorState(page, 'scene', { isBirdPresent: false });
  await expect(page.getByText('Focus held')).toBeVisible();
  await saveScreenshots(page, 'camera-focus-held');
});

test('timer', async ({ page }) => {
  await openTrackingCamera(page);
  await pressSwitch(page, '2 second timer');
  await getButton(page, 'Take photo').click();
  await saveScreenshots(page, 'camera-timer');
});

test('recording, heat and storage', async ({ page }) => {
  await openTrackingCamera(page, { prerollSeconds: 5, clipResolution: '720', remoteEnabled: true });
  await saveScreenshots(page, 'camera-preroll');

  await getButton(page, 'Take photo').click({ delay: 900 });
  await setSimulatorState(page, 'deviceHealth', { thermalState: 'serious' });
  await saveScreenshots(page, 'camera-recording-hot');

  await getButton(page, 'Blank screen').click();
  await saveScreenshots(page, 'camera-blank');
  await page.getByText('Double-tap to show the camera').dblclick();

  await setSimulatorState(page, 'deviceHealth', { thermalState: 'critical' });
  await expect(page.getByText('Shade it and let it cool')).toBeVisible();
  await page.waitForTimeout(7000);
  await saveScreenshots(page, 'camera-too-hot');

  await setSimulatorState(page, 'deviceHealth', { thermalState: 'fair' });
  await setSimulatorState(page, 'fileSystem', { freeBytes: 50e6 });
  await expect(page.getByText('Free some space to capture')).toBeVisible();
  await saveScreenshots(page, 'camera-storage-full');
});

test('without photo library access', async ({ page }) => {
  await openApp(page, { permissions: { photoLibrary: 'denied' } });
  await waitForTrack(page);
  await saveScreenshots(page, 'camera-library-denied');
});

test('camera unavailable', async ({ page }) => {
  await openApp(page, { permissions: { camera: 'denied' } });
  await saveScreenshots(page, 'camera-denied');

  await setSimulatorState(page, 'camera', { condition: 'unresponsive' });
  await page.evaluate(() => window.phone.changePermissions({ camera: 'granted' }));
  await saveScreenshots(page, 'camera-starting');

  await setSimulatorState(page, 'camera', { condition: 'working' });
  await expect(page.getByText('Starting the camera')).toBeHidden();
  await setSimulatorState(page, 'camera', { condition: 'interrupted' });
  await saveScreenshots(page, 'camera-interrupted');

  await setSimulatorState(page, 'camera', { condition: 'failed' });
  await saveScreenshots(page, 'camera-failed');
});
