import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';
import { parse } from 'csv-parse/sync';

import { getButton, openApp, openTab } from '@/e2e/support/app';
import { openSampleCaptures } from '@/e2e/support/sampleCaptures';

const NOTE = 'Mésange, "juv."\n鳥 🐦';

test('a photo and its note survive a reload and reach the CSV export', async ({ page }) => {
  await openApp(page, { settings: { detectionDefault: false, fringeCorrection: false } });
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Last capture').click();
  await getButton(page, 'Add a note').click();
  await page.getByRole('textbox', { name: 'Note text' }).fill(NOTE);
  await getButton(page, 'Save note').click();
  await getButton(page, 'Back').click();

  await page.reload();
  await openTab(page, 'Captures');
  await expect(page.getByRole('button', { name: /Photo, Mésange/ }).locator('img')).toHaveJSProperty(
    'naturalWidth',
    480,
  );
  await getButton(page, 'Export records').click();
  const pendingDownload = page.waitForEvent('download');
  await getButton(page, 'Export 1 record').click();

  const rows = parse(readFileSync(await (await pendingDownload).path()), { bom: true, columns: true });
  expect(rows).toMatchObject([{ kind: 'photo', source: 'manual', note: NOTE, lat: '50.731225', precisionM: '200' }]);
});

test('the Original toggle keeps the position of a double-tap zoom', async ({ page }) => {
  await openSampleCaptures(page);
  await page.getByRole('button', { name: /11 photos/ }).click();
  await getButton(page, 'View full screen').click();
  const photo = page.getByRole('img', { name: 'Full-screen photo' }).last();
  const correctedUri = await photo.getAttribute('src');
  await photo.dblclick({ position: { x: 250, y: 300 }, delay: 30 });
  await expect.poll(async () => (await photo.boundingBox()).width).toBeCloseTo(393 * 4);
  const zoomedBox = await photo.boundingBox();

  await page.getByRole('radio', { name: 'Original' }).click();

  await expect(photo).not.toHaveAttribute('src', correctedUri);
  expect(await photo.boundingBox()).toEqual(zoomedBox);
});

test('a confirmed deletion removes the photo once its sheet has closed', async ({ page }) => {
  await openApp(page, { settings: { fringeCorrection: false } });
  await getButton(page, 'Take photo').click();
  await openTab(page, 'Captures');
  await page.getByRole('button', { name: /, Photo$/ }).click();

  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete photo').click();

  await expect(page.getByText(/No captures yet/)).toBeVisible();
});

test('deleting the last row of a covered list raises no error', async ({ page }) => {
  const errorMessages = [];
  page.on('pageerror', (error) => errorMessages.push(error.message));
  await openApp(page, { settings: { fringeCorrection: false } });
  await getButton(page, 'Take photo').click();
  await openTab(page, 'Captures');
  await expect(page.getByRole('button', { name: /, Photo$/ })).toBeVisible();
  await openTab(page, 'Camera');
  await getButton(page, 'Take photo').click();
  await expect(page.getByRole('button', { name: /, Photo$/, includeHidden: true })).toHaveCount(2);
  await getButton(page, 'Last capture').click();

  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete photo').click();
  await openTab(page, 'Captures');

  await expect(page.getByRole('button', { name: /, Photo$/ })).toHaveCount(1);
  expect(errorMessages).toEqual([]);
});
