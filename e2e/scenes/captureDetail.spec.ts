import { expect, test } from '@playwright/test';

import { getButton, openApp, waitForTrack } from '@/e2e/support/app';
import { openSampleCaptures } from '@/e2e/support/sampleCaptures';
import { saveScreenshots } from '@/e2e/support/saveScreenshots';

const SENTENCE = 'Carried a hazelnut to the split oak bark. ';

async function openRow(page, name) {
  await page.getByRole('button', { name }).click();
  await expect(getButton(page, 'Share')).toBeVisible();
}

test('burst', async ({ page }) => {
  await openSampleCaptures(page);
  await openRow(page, /11 photos/);
  await page.getByRole('radio', { name: 'Photo 9 of 11' }).click();
  await saveScreenshots(page, 'detail-burst');

  await page.getByRole('button', { name: /^Note/ }).click();
  await expect(page.getByRole('textbox')).toBeInViewport();
  await saveScreenshots(page, 'detail-note');
  await page.getByRole('textbox').fill(SENTENCE.repeat(52));
  await saveScreenshots(page, 'detail-note-too-long');
  await page.getByRole('textbox').fill(SENTENCE.repeat(20));
  await getButton(page, 'Save note').click();
  await expect(page.getByRole('textbox')).toBeHidden();
  await saveScreenshots(page, 'detail-long-note');

  await page.getByRole('button', { name: /^Keep this photo/ }).click();
  await expect(getButton(page, 'Cancel')).toBeInViewport();
  await saveScreenshots(page, 'detail-keep-photo');
  await getButton(page, 'Cancel').click();
  await expect(getButton(page, 'Cancel')).toBeHidden();

  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Cancel')).toBeInViewport();
  await saveScreenshots(page, 'detail-delete');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'View full screen').click();
  await getButton(page, 'Zoom in').click();
  await saveScreenshots(page, 'detail-full-screen');
});

test('photo left unchanged, then with its file missing', async ({ page }) => {
  await openSampleCaptures(page);
  await openRow(page, /First for the patch/);
  await saveScreenshots(page, 'detail-photo');
  await getButton(page, 'Back').click();

  await page.evaluate(async () => {
    const { fileSystem } = window.phone;
    for (const fileName of await fileSystem.listFileNames('media')) await fileSystem.deleteFile(`media/${fileName}`);
  });
  await openRow(page, /First for the patch/);
  await expect(page.getByText('file is missing')).toBeVisible();
  await saveScreenshots(page, 'detail-missing-file');
});

test('clip without photo library access', async ({ page }) => {
  const settings = { prerollOutput: 'clip', clipResolution: '720' };
  await openApp(page, { settings, permissions: { photoLibrary: 'denied' } });
  await waitForTrack(page);
  await getButton(page, 'Record clip').click();
  await page.waitForTimeout(4000);
  await getButton(page, 'Stop recording').click();
  await getButton(page, 'Last capture').click();
  await expect(getButton(page, 'Play clip').locator('img')).toBeVisible();
  await saveScreenshots(page, 'detail-clip-library-denied');

  await getButton(page, 'Play clip').click();
  const video = page.locator('video[controls]');
  await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0);
  await video.evaluate((element) => element.pause());
  await saveScreenshots(page, 'detail-clip-player');
});
