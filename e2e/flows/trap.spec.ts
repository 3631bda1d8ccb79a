import { expect, test } from '@playwright/test';

import { getButton, setSimulatorState } from '@/e2e/support/app';
import { armTrap, drawZoneAroundPerch, openTrapOnEmptyPerch, waitForTrapStatus } from '@/e2e/support/trap';

test('a bird that lands in the drawn zone becomes a Trap capture in the list', async ({ page }) => {
  await openTrapOnEmptyPerch(page);
  await drawZoneAroundPerch(page);
  await armTrap(page);

  await setSimulatorState(page, 'scene', { isBirdPresent: true });
  await waitForTrapStatus(page, 'Cooldown');
  await getButton(page, 'Disarm').click();
  await getButton(page, 'View captures').click();

  await expect(page.getByRole('button', { name: /5 photos/ })).toHaveAccessibleName(/Trap/);
});

test('a tap inside the zone still focuses', async ({ page }) => {
  await openTrapOnEmptyPerch(page);
  await drawZoneAroundPerch(page);
  await page.evaluate(() => {
    window.phone.services.focusControl.focusAtPoint = async (point) => void (window.focusPoint = point);
  });

  await page.getByRole('img', { name: 'Trap zone' }).click();

  const zoneCenter = { x: expect.closeTo(0.515), y: expect.closeTo(0.495) };
  await expect.poll(() => page.evaluate(() => window.focusPoint)).toEqual(zoneCenter);
});

test('Until it leaves stops after the bird has left, and the empty perch is not tracked', async ({ page }) => {
  await openTrapOnEmptyPerch(page, { clipResolution: '720' });
  await drawZoneAroundPerch(page);
  await page.getByRole('radio', { name: 'Until it leaves' }).click();
  await armTrap(page);
  await setSimulatorState(page, 'scene', { isBirdPresent: true });
  await expect(page.getByRole('heading', { name: 'Recording' })).toBeVisible();

  await setSimulatorState(page, 'scene', { isBirdPresent: false });

  await waitForTrapStatus(page, 'Watching');
  await expect(page.getByText(/^1 trigger/)).toBeVisible();
  expect(await page.getByRole('img', { name: 'Tracked bird' }).count()).toBe(0);
});
