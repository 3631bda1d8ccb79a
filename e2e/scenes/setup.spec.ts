import { expect, test } from '@playwright/test';

import { getButton, openApp, openTab } from '@/e2e/support/app';
import { saveScreenshots } from '@/e2e/support/saveScreenshots';

const CHOICE_SCREENS = {
  'Before I press': 'preroll',
  'Pre-roll output': 'output',
  'Clip resolution': 'resolution',
  'Slowest shutter': 'shutter',
  'Location precision': 'location',
};

test('first run', async ({ page }) => {
  await openApp(page, {
    settings: { firstRunCompleted: false },
    permissions: { photoLibrary: 'undetermined', location: 'undetermined' },
  });
  await saveScreenshots(page, 'first-run');

  await page.evaluate(() => window.phone.changePermissions({ photoLibrary: 'denied' }));
  await saveScreenshots(page, 'first-run-denied');
});

test('start failure', async ({ page }) => {
  // Replaces getThermalState as the dev entry assigns window.phone, which is before the runtime starts.
  await page.addInitScript(() => {
    const throwError = () => {
      throw new Error('simulated native failure');
    };
    Object.defineProperty(window, 'phone', {
      set: (phone) => (phone.services.deviceHealth.getThermalState = throwError),
    });
  });
  await page.goto('/');
  await expect(page.getByText('Eyering could not start')).toBeVisible();
  await saveScreenshots(page, 'start-failure');
});

test('settings', async ({ page }) => {
  await openApp(page, { settings: { prerollSeconds: 5 }, permissions: { location: 'undetermined' } });
  await openTab(page, 'Settings');
  await saveScreenshots(page, 'settings');

  for (const [title, sceneName] of Object.entries(CHOICE_SCREENS)) {
    await page.getByRole('button', { name: `${title},` }).click();
    await saveScreenshots(page, `settings-${sceneName}`);
    await getButton(page, 'Back').click();
  }

  await getButton(page, 'Licences').scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'settings-end');
  await getButton(page, 'Licences').click();
  await saveScreenshots(page, 'settings-licences');
  await getButton(page, 'Inter typeface').click();
  await saveScreenshots(page, 'settings-licence-text');
});
