import { expect, test } from '@playwright/test';

import { getButton, openApp, setSimulatorState, waitForTrack } from '@/e2e/support/app';
import { saveScreenshots } from '@/e2e/support/saveScreenshots';

test('peaking, low light and the eyepiece circle', async ({ page }) => {
  await openApp(page);
  await setSimulatorState(page, 'scene', { isBirdHopping: false });
  await waitForTrack(page);
  await expect(page.getByTestId('eyepiece-ring')).toBeVisible();

  await setSimulatorState(page, 'scene', { lightEv: -7.5 });
  await expect(page.getByText(/^Low light/)).toBeVisible();
  for (const name of ['Detect birds', 'Focus peaking', 'Manual focus']) {
    await page.getByRole('switch', { name }).click();
  }
  await saveScreenshots(page, 'camera-peaking-low-light');

  await page.getByRole('switch', { name: 'Focus peaking' }).click();
  await setSimulatorState(page, 'scene', { lightEv: -2 });
  await expect(page.getByText(/ISO [12]\d\d$/)).toBeVisible();
  await getButton(page, 'Eyepiece circle').click();
  await saveScreenshots(page, 'eyepiece-editing');

  await getButton(page, 'Done').click();
  await page.getByRole('radio', { name: 'Tele' }).click();
  await getButton(page, 'Eyepiece circle').click();
  await expect(page.getByRole('slider', { name: 'Eyepiece ring' })).toHaveAttribute('aria-valuetext', /^12\d% wide/);
  await saveScreenshots(page, 'eyepiece-cut-off');

  await setSimulatorState(page, 'scene', { hasVignette: false });
  await getButton(page, 'Find circle').click();
  await expect(page.getByText(/^Mount the phone/)).toBeVisible();
  await saveScreenshots(page, 'eyepiece-no-vignette');
});
