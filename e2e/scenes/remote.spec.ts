import { expect, test } from '@playwright/test';

import { getButton, openApp, openTab, setSimulatorState, waitForTrack } from '@/e2e/support/app';
import { saveScreenshots } from '@/e2e/support/saveScreenshots';

test('remote and watch shutter', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await getButton(page, 'Watch shutter, Connected').click();
  for (const [connection, name] of [
    ['connected', 'watch-connected'],
    ['unreachable', 'watch-unreachable'],
    ['notInstalled', 'watch-not-installed'],
    ['noWatch', 'watch-not-paired'],
  ]) {
    await setSimulatorState(page, 'watchBridge', { connection });
    await saveScreenshots(page, name);
  }
  await getButton(page, 'Back').click();

  await getButton(page, 'Pair and test a remote').click();
  await saveScreenshots(page, 'remote-off');
  await page.getByRole('switch', { name: 'Remote shutter' }).click();
  await saveScreenshots(page, 'remote-test-waiting');
  await page.evaluate(() => window.phone.remoteKeys.pressVolumeKey());
  await expect(page.getByText('Your remote works')).toBeVisible();
  await saveScreenshots(page, 'remote-test-passed');
  await getButton(page, 'Back').click();

  await openTab(page, 'Camera');
  await waitForTrack(page);
  await saveScreenshots(page, 'remote-chip');
});
