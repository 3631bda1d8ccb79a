import { expect, test } from '@playwright/test';

import { getButton, openApp, openTab, waitForTrack } from '@/e2e/support/app';

// Wide enough to show the control panel, which holds the remote and the watch.
test.use({ viewport: { width: 1280, height: 900 } });

function listCaptures(page) {
  return page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.startsWith('capture:'))
      .map(([, text]) => JSON.parse(text).data),
  );
}

test('the remote changes the volume until Remote shutter is on, and then captures', async ({ page }) => {
  await openApp(page, { settings: { fringeCorrection: false } });
  await getButton(page, 'Press remote button').click();
  await expect(page.getByLabel('Phone volume')).toHaveText('9');

  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Remote shutter' }).click();
  await openTab(page, 'Camera');
  await waitForTrack(page);
  await getButton(page, 'Press remote button').click();

  await expect.poll(() => listCaptures(page)).toMatchObject([{ kind: 'photo', source: 'remote' }]);
  await expect(page.getByLabel('Phone volume')).toHaveText('9');
});

test('the watch records a clip', async ({ page }) => {
  await openApp(page, { settings: { prerollOutput: 'clip', clipResolution: '720' } });
  await waitForTrack(page);

  await getButton(page, 'Tap watch record').click();
  await expect(page.getByText(/^0:0[2-9]$/)).toBeVisible();
  await getButton(page, 'Tap watch stop').click();

  await expect.poll(() => listCaptures(page)).toMatchObject([{ kind: 'clip', source: 'remote' }]);
});

test('the watch reports a delayed command, which captures nothing', async ({ page }) => {
  await openApp(page, { settings: { detectionDefault: false } });
  await page.getByLabel('Watch messages').selectOption('delayed');

  await getButton(page, 'Tap watch shutter').click();

  await expect(page.getByLabel('Watch status')).toHaveText('No reply from phone');
  await expect(page.getByLabel('Watch status')).toHaveText('Too late. Tap again');
  expect(await listCaptures(page)).toEqual([]);
});
