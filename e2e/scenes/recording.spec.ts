import { expect, test } from '@playwright/test';

import { getButton, openApp, openTab, setSimulatorState, waitForTrack } from '@/e2e/support/app';
import { saveScreenshots } from '@/e2e/support/saveScreenshots';
import { waitForCaptures } from '@/e2e/support/storedCaptures';

test('pre-roll results and failures', async ({ page }) => {
  await openApp(page, { settings: { prerollSeconds: 5, clipResolution: '720', fringeCorrection: false } });
  await waitForTrack(page);
  await page.waitForTimeout(5000);
  await getButton(page, 'Take photo').click();
  await waitForCaptures(page, 11);
  await getButton(page, 'Last capture').click();
  await expect(getButton(page, 'View full screen')).toBeVisible();
  await saveScreenshots(page, 'preroll-burst');

  await page.evaluate(() => {
    window.phone.services.packetEncoder.startEncoding = () => Promise.reject(new Error('simulated encoder failure'));
  });
  await getButton(page, 'Back').click();
  await expect(page.getByText(/is not working/)).toBeVisible();
  await saveScreenshots(page, 'preroll-unavailable');

  await page.getByRole('radio', { name: 'Clip' }).click();
  await getButton(page, 'Record clip').click();
  await page.waitForTimeout(2000);
  await setSimulatorState(page, 'deviceHealth', { thermalState: 'critical' });
  await expect(page.getByText(/The clip is saved/)).toBeVisible();
  await saveScreenshots(page, 'recording-stopped');
});

test('a recording stays visible', async ({ page }) => {
  const settings = { prerollSeconds: 2, prerollOutput: 'clip', clipResolution: '720' };
  await openApp(page, { settings });
  await waitForTrack(page);
  await getButton(page, 'Record clip').click();
  await saveScreenshots(page, 'recording-postroll');

  await waitForCaptures(page, 1);
  await getButton(page, 'Record clip').click({ delay: 900 });
  await page.getByRole('switch', { name: 'Manual focus' }).click();
  await saveScreenshots(page, 'recording-slider');

  await openTab(page, 'Captures');
  await expect(page.getByRole('button', { name: /Back to the camera/ })).toBeVisible();
  await saveScreenshots(page, 'recording-bar');
});
