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
