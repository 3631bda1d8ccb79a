const DEFAULT_VIEWPORT = { width: 393, height: 852 };

const VARIANTS = [
  { directory: '393x852', viewport: DEFAULT_VIEWPORT, textScale: 1 },
  { directory: '430x932', viewport: { width: 430, height: 932 }, textScale: 1 },
  { directory: '360x640', viewport: { width: 360, height: 640 }, textScale: 1 },
  { directory: '360x640-large-text', viewport: { width: 360, height: 640 }, textScale: 1.3 },
];

/** React Native text, other than icon glyphs. */
const TEXT_SELECTOR = '.phone [dir="auto"]:not([style*="ionicons"])';
const LAYOUT_DELAY_MS = 450;

/** Writes screenshots/VARIANT/NAME.png for each variant, or only for the one named in SCREENSHOT_VARIANT. */
export async function saveScreenshots(page, name) {
  const variants = VARIANTS.filter(({ directory }) => directory === (process.env.SCREENSHOT_VARIANT ?? directory));
  for (const { directory, viewport, textScale } of variants) {
    const styleElement = await page.addStyleTag({
      content: `${TEXT_SELECTOR} { zoom: ${textScale} } .panel { display: none }`,
    });
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `screenshots/${directory}/${name}.png` });
    await styleElement.evaluate((element) => element.remove());
  }
  await page.setViewportSize(DEFAULT_VIEWPORT);
}
