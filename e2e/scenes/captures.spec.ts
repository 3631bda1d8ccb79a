import { expect, test } from '@playwright/test';

import { getButton, openApp, openTab, setSimulatorState } from '@/e2e/support/app';
import { openSampleCaptures } from '@/e2e/support/sampleCaptures';
import { saveScreenshots } from '@/e2e/support/saveScreenshots';
import { armTrap, drawZoneAroundPerch, openTrapOnEmptyPerch } from '@/e2e/support/trap';

test('list, selection and deletion', async ({ page }) => {
  await openSampleCaptures(page);
  await expect(page.getByText('First for the patch!')).toBeVisible();
  await saveScreenshots(page, 'captures');

  await getButton(page, 'Select').click();
  await page.getByRole('checkbox', { name: /11 photos/ }).click();
  await page.getByRole('checkbox', { name: /Clip/ }).click();
  await saveScreenshots(page, 'captures-selection');

  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Delete 12 captures')).toBeInViewport();
  await saveScreenshots(page, 'captures-delete');
});

test('export', async ({ page }) => {
  await openSampleCaptures(page);
  await getButton(page, 'Export records').click();
  await expect(getButton(page, 'Export 20 records')).toBeInViewport();
  await saveScreenshots(page, 'export');

  await setSimulatorState(page, 'fileSystem', { freeBytes: 0 });
  await getButton(page, 'Export 20 records').click();
  await expect(page.getByRole('alert').filter({ hasText: 'The export failed' })).toBeVisible();
  await saveScreenshots(page, 'export-failed');

  await setSimulatorState(page, 'fileSystem', { freeBytes: 18e9 });
  await page.evaluate(() => void (window.phone.services.shareSheet.shareFile = () => new Promise(() => {})));
  await getButton(page, 'Export 20 records').click();
  await saveScreenshots(page, 'export-progress');
});

test('empty, without photo library access', async ({ page }) => {
  await openApp(page, { permissions: { photoLibrary: 'denied' } });
  await openTab(page, 'Captures');
  await expect(getButton(page, 'Open camera')).toBeVisible();
  await saveScreenshots(page, 'captures-empty-library-denied');
});

test('loading and error', async ({ page }) => {
  // Replaces getAllKeys as the dev entry assigns window.phone, which is before the app's first read.
  await page.addInitScript(() => {
    const pendingKeys = new Promise((_, reject) => (window.rejectKeys = () => reject(new Error('I/O error'))));
    Object.defineProperty(window, 'phone', {
      set: (phone) => (phone.services.keyValueStore.getAllKeys = () => pendingKeys),
    });
  });
  await openApp(page);
  await openTab(page, 'Captures');
  await expect(page.getByRole('progressbar', { name: 'Loading captures' })).toBeVisible();
  await saveScreenshots(page, 'captures-loading');

  await page.evaluate(() => window.rejectKeys());
  await expect(getButton(page, 'Try again')).toBeVisible();
  await saveScreenshots(page, 'captures-error');
});

test('filtered to one Trap session', async ({ page }) => {
  await openTrapOnEmptyPerch(page);
  await drawZoneAroundPerch(page);
  await armTrap(page);
  await setSimulatorState(page, 'scene', { isBirdPresent: true });
  await expect(getButton(page, 'Last capture').locator('img')).toBeVisible();
  await getButton(page, 'Disarm').click();
  await getButton(page, 'View captures').click();
  await expect(getButton(page, 'Show all')).toBeVisible();
  await saveScreenshots(page, 'captures-trap-session');
});
