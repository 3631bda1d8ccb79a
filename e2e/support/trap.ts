import { expect } from '@playwright/test';

import { getButton, openApp, setSimulatorState } from './app';

/** Drags across the preview. `start` and `end` are in frame space. */
export async function dragOnPreview(page, start, end) {
  const { x, y, width, height } = await page.getByTestId('camera-preview').boundingBox();
  await page.mouse.move(x + start.x * width, y + start.y * height);
  await page.mouse.down();
  await page.mouse.move(x + end.x * width, y + end.y * height, { steps: 5 });
  await page.mouse.up();
}

export async function openTrapOnEmptyPerch(page, settings = {}) {
  await openApp(page, { settings: { fringeCorrection: false, ...settings } });
  await setSimulatorState(page, 'scene', { isBirdPresent: false });
  await page.getByRole('radio', { name: 'Trap' }).click();
  await expect(page.getByText('Draw a zone on the picture to arm.')).toBeVisible();
}

export function drawZoneAroundPerch(page) {
  return dragOnPreview(page, { x: 0.27, y: 0.28 }, { x: 0.76, y: 0.71 });
}

export async function waitForTrapStatus(page, name) {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export async function armTrap(page) {
  await getButton(page, 'Arm').click();
  // By then Trap has learned the empty perch.
  await expect(page.getByText(/^0 triggers · ([2-9]|\d\d) s/)).toBeVisible();
}
