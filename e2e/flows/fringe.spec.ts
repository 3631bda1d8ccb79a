import { expect, test } from '@playwright/test';

import { getButton, openApp, waitForTrack } from '@/e2e/support/app';

test('corrects the fringes of a photo from the simulated scope', async ({ page }) => {
  await openApp(page);
  await waitForTrack(page);

  await getButton(page, 'Take photo').click();
  await getButton(page, 'Last capture').click();

  await expect(page.getByRole('radio', { name: 'Corrected' })).toBeChecked();
});
