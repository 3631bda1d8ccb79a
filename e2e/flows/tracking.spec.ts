import { expect, test } from '@playwright/test';

import { openApp, setSimulatorState, waitForTrack } from '@/e2e/support/app';
import { computeIntersectionOverUnion } from '@/lib/geometry/rect';
import { mapFrameRectToRegion } from '@/lib/geometry/rectTransforms';

const PERCHED_BIRD = { x: 0.33, y: 0.32, width: 0.37, height: 0.36 };

/** The drawn box, normalized to the preview. */
async function readTrackingBox(page) {
  const preview = await page.getByTestId('camera-preview').boundingBox();
  return mapFrameRectToRegion(await page.getByTestId('tracking-box').boundingBox(), preview);
}

/** The mean squared difference between neighbouring pixels in the middle of the camera frame. */
function measureSharpness(page) {
  const frameCanvas = page.getByTestId('camera-preview').locator('canvas').first();
  return frameCanvas.evaluate((canvas) => {
    const { width, height } = canvas;
    const { data } = canvas.getContext('2d').getImageData(0.35 * width, 0.4 * height, 0.2 * width, 0.2 * height);
    let sum = 0;
    for (let index = 5; index < data.length; index += 4) sum += (data[index] - data[index - 4]) ** 2;
    return sum / (data.length / 4);
  });
}

test('the box lands on the bird and the picture comes into focus', async ({ page }) => {
  await openApp(page, { settings: { detectionDefault: false } });
  await setSimulatorState(page, 'scene', { isBirdHopping: false });
  await expect.poll(() => measureSharpness(page)).toBeGreaterThan(0);
  const unfocusedSharpness = await measureSharpness(page);

  await page.getByRole('switch', { name: 'Detect birds' }).click();

  await waitForTrack(page);
  await expect
    .poll(async () => computeIntersectionOverUnion(await readTrackingBox(page), PERCHED_BIRD))
    .toBeGreaterThan(0.6);
  await expect.poll(() => measureSharpness(page)).toBeGreaterThan(1.5 * unfocusedSharpness);
});

test('focus is held when the bird leaves and resumes when it returns', async ({ page }) => {
  await openApp(page);
  await waitForTrack(page);

  await setSimulatorState(page, 'scene', { isBirdPresent: false });
  await expect(page.getByText('Focus held')).toBeVisible();
  await setSimulatorState(page, 'scene', { isBirdPresent: true });

  await waitForTrack(page);
  await expect(page.getByText('Focus held')).toBeHidden();
});
