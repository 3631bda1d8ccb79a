import { writeFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

function readRecords(page) {
  return page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith('capture:'))
      .sort()
      .map((key) => JSON.parse(localStorage[key]).data),
  );
}

/** Resolves with the stored records, oldest first, once there are `captureCount`. */
export async function waitForCaptures(page, captureCount) {
  await expect.poll(() => readRecords(page)).toHaveLength(captureCount);
  return readRecords(page);
}

/** Copies a capture's media from the browser to the test's output directory, and returns its path there. */
export async function downloadMedia(page, { mediaPath }) {
  const bytes = await page.evaluate((path) => window.phone.fileSystem.readFile(path), `media/${mediaPath}`);
  const outputPath = test.info().outputPath(mediaPath);
  writeFileSync(outputPath, bytes);
  return outputPath;
}
