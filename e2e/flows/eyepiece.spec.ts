import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { getButton, openApp, setSimulatorState } from '@/e2e/support/app';

/** The lens position at which the simulated scene is sharp. */
const SUBJECT_LENS_POSITION = 0.68;
const THUMB_SIZE = 28;

async function captureSubject(page) {
  const { x, y, width, height } = await page.getByTestId('camera-preview').boundingBox();
  return sharp(
    await page.screenshot({ clip: { x: x + width / 2 - 100, y: y + height / 2 - 100, width: 200, height: 200 } }),
  );
}

async function measureSharpness(page) {
  const image = await captureSubject(page);
  return (await image.stats()).sharpness;
}

async function countRedPixels(page) {
  const rgb = await (await captureSubject(page)).removeAlpha().raw().toBuffer();
  return rgb.filter((red, offset) => offset % 3 === 0 && red > 220 && rgb[offset + 1] < 80 && rgb[offset + 2] < 80)
    .length;
}

async function setFocusSlider(page, lensPosition) {
  const slider = page.getByRole('slider', { name: 'Focus distance' });
  if (await slider.isHidden()) await page.getByRole('switch', { name: 'Manual focus' }).click();
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: THUMB_SIZE / 2 + lensPosition * (width - THUMB_SIZE), y: height / 2 } });
}

test('the focus slider blurs and sharpens the picture, and the red edges follow it', async ({ page }) => {
  await openApp(page, { settings: { detectionDefault: false } });
  await setSimulatorState(page, 'scene', { isBirdHopping: false });
  await page.getByRole('switch', { name: 'Focus peaking' }).click();

  await setFocusSlider(page, SUBJECT_LENS_POSITION);
  await expect.poll(() => countRedPixels(page)).toBeGreaterThan(300);

  await setFocusSlider(page, 0.4);
  await expect.poll(() => countRedPixels(page)).toBe(0);
  const blurredSharpness = await measureSharpness(page);

  await page.getByRole('switch', { name: 'Focus peaking' }).click();
  await setFocusSlider(page, SUBJECT_LENS_POSITION);
  await expect.poll(() => measureSharpness(page)).toBeGreaterThan(1.5 * blurredSharpness);
});

test('the light control raises ISO, then brings up the amber chip', async ({ page }) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  await openApp(page, { settings: { detectionDefault: false } });
  const lightControl = page.getByRole('slider', { name: /^Light/ });

  await lightControl.fill('-5');
  await expect(page.getByText(/^1\/250 · ISO \d{4}$/)).toBeVisible();

  await lightControl.fill('-8');
  await expect(page.getByText(/^Low light · 1\/\d{2,3}$/)).toBeVisible();
});

test('Find circle returns a dragged ring to the eyepiece', async ({ page }) => {
  await openApp(page, { settings: { detectionDefault: false } });
  await expect(page.getByTestId('eyepiece-ring')).toBeVisible();
  await getButton(page, 'Eyepiece circle').click();
  const ring = page.getByRole('slider', { name: 'Eyepiece ring' });

  await ring.dragTo(ring, { sourcePosition: { x: 200, y: 260 }, targetPosition: { x: 300, y: 260 }, steps: 10 });
  await expect(ring).toHaveAttribute('aria-valuetext', /centre 7\d% across/);

  await getButton(page, 'Find circle').click();
  await expect(ring).toHaveAttribute('aria-valuetext', /^(89|90|91)% wide, centre 50% across and 50% down$/);
});
