import { test } from '@playwright/test';

/** React Native text, other than icon glyphs. */
const TEXT_SELECTOR = '[dir="auto"]:not([style*="ionicons"])';
const LAYOUT_DELAY_MS = 450;

/** Writes screenshots/PROJECT/NAME.png. The project's `textScale` stays applied for the rest of the scene. */
export async function saveScreenshots(page, name) {
  const { project } = test.info();
  await page.addStyleTag({
    content: `${TEXT_SELECTOR} { zoom: ${project.use.textScale ?? 1} } .panel { display: none }`,
  });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
}
