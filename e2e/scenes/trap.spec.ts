import { expect, test } from '@playwright/test';

import { getButton, openTab, setSimulatorState } from '@/e2e/support/app';
import { saveScreenshots } from '@/e2e/support/saveScreenshots';
import { armTrap, drawZoneAroundPerch, openTrapOnEmptyPerch, waitForTrapStatus } from '@/e2e/support/trap';

test('Trap from set-up to summary', async ({ page }) => {
  await openTrapOnEmptyPerch(page);
  await saveScreenshots(page, 'trap-no-zone');
  await drawZoneAroundPerch(page);
  await saveScreenshots(page, 'trap-arming');
  await getButton(page, 'Hide Trap options').click();
  await saveScreenshots(page, 'trap-collapsed');
  await getButton(page, 'Place zone with buttons').click();
  await saveScreenshots(page, 'trap-zone-buttons');

  await armTrap(page);
  await saveScreenshots(page, 'trap-watching');
  await setSimulatorState(page, 'scene', { isBirdPresent: true });
  await waitForTrapStatus(page, 'Cooldown');
  await saveScreenshots(page, 'trap-cooldown');
  await openTab(page, 'Captures');
  await saveScreenshots(page, 'trap-watching-bar');

  await page.getByRole('button', { name: /Back to Trap/ }).click();
  await setSimulatorState(page, 'camera', { condition: 'interrupted' });
  await waitForTrapStatus(page, 'Paused');
  await saveScreenshots(page, 'trap-paused');
  await setSimulatorState(page, 'camera', { condition: 'working' });
  await getButton(page, 'Disarm').click();
  await expect(getButton(page, 'View captures')).toBeVisible();
  await saveScreenshots(page, 'trap-summary');
});

test('Trap without detection, stopped by heat', async ({ page }) => {
  await openTrapOnEmptyPerch(page, { detectionDefault: false });
  await drawZoneAroundPerch(page);
  await page.getByRole('radio', { name: 'Until it leaves' }).click();
  await saveScreenshots(page, 'trap-detection-off');

  await armTrap(page);
  await setSimulatorState(page, 'scene', { isBirdPresent: true });
  await waitForTrapStatus(page, 'Recording');
  await saveScreenshots(page, 'trap-recording');

  await setSimulatorState(page, 'deviceHealth', { thermalState: 'critical' });
  await expect(getButton(page, 'Done')).toBeVisible();
  await saveScreenshots(page, 'trap-summary-too-hot');
  await getButton(page, 'Done').click();
  await saveScreenshots(page, 'trap-too-hot');
});
