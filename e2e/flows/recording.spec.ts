import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { getButton, openApp, setSimulatorState, waitForTrack } from '@/e2e/support/app';
import { decodeFrame, probeClip } from '@/e2e/support/ffmpeg';
import { readFrameNumber, startNumberingFrames } from '@/e2e/support/numberedFrames';
import { downloadMedia, waitForCaptures } from '@/e2e/support/storedCaptures';

const SETTINGS = { clipResolution: '720', fringeCorrection: false, detectionDefault: false };

/** Runs the real model on the central square of `image`. */
async function isBirdDetected(page, image) {
  const pixels = new Uint8Array(await sharp(image).resize(300, 300).removeAlpha().raw().toBuffer());
  const detections = await page.evaluate(
    async (input) => (await window.phone.services.loadDetector()).detect(input),
    pixels,
  );
  return detections.some((detection) => detection.confidence > 0.5);
}

// The waits below are the lengths being recorded.

test('a pre-roll clip shows the bird that left before the press, and plays in Capture detail', async ({ page }) => {
  await openApp(page, { settings: { ...SETTINGS, detectionDefault: true, prerollSeconds: 5, prerollOutput: 'clip' } });
  await waitForTrack(page);
  await page.waitForTimeout(5000);
  await setSimulatorState(page, 'scene', { isBirdPresent: false });
  await page.waitForTimeout(1500);

  await getButton(page, 'Record clip').click();

  const [capture] = await waitForCaptures(page, 1);
  const clipPath = await downloadMedia(page, capture);
  const clip = probeClip(clipPath);
  expect(clip).toEqual({ durationS: expect.closeTo(8, 0), codecs: ['h264', 'opus'], decodeErrors: '' });
  expect(capture.durationMs / 1000).toBeCloseTo(clip.durationS, 1);

  await getButton(page, 'Last capture').click();
  await getButton(page, 'Play clip').click();
  await expect.poll(() => page.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(0.5);

  expect(await isBirdDetected(page, decodeFrame(clipPath, 0))).toBe(true);
  expect(await isBirdDetected(page, decodeFrame(clipPath, capture.prerollSeconds))).toBe(false);
});

test('each pre-roll photo is the sharp frame that was scored, with the time of that frame', async ({ page }) => {
  await openApp(page, { settings: { ...SETTINGS, prerollSeconds: 10 } });
  await page.evaluate(() => window.phone.services.focusControl.focusAtPoint({ x: 0.5, y: 0.5 }));
  await startNumberingFrames(page, 3);
  await page.waitForTimeout(13_000);

  await getButton(page, 'Take photo').click();

  const captures = await waitForCaptures(page, 11);
  const frameNumbers = await Promise.all(
    captures.map(async (capture) => readFrameNumber(await downloadMedia(page, capture))),
  );
  expect(frameNumbers.slice(0, 10).map((frameNumber) => frameNumber % 3)).toEqual(Array(10).fill(0));

  const timestampsMs = await page.evaluate(() => window.frameTimestampsMs);
  const clockOffsetsMs = captures.map(
    (capture, index) => Date.parse(capture.createdAt) - timestampsMs[frameNumbers[index]],
  );
  expect(Math.max(...clockOffsetsMs) - Math.min(...clockOffsetsMs)).toBeLessThan(2);
});

test('an open pre-roll clip is recovered after a reload', async ({ page }) => {
  await openApp(page, { settings: { ...SETTINGS, prerollSeconds: 2 } });
  await getButton(page, 'Take photo').click({ delay: 1500 });
  await expect(getButton(page, 'Stop recording')).toBeVisible();
  await page.waitForTimeout(4000);

  await page.reload();

  const [capture] = await waitForCaptures(page, 1);
  expect(capture.durationMs).toBeGreaterThan(2000);
  expect(probeClip(await downloadMedia(page, capture)).decodeErrors).toBe('');
});

for (const prerollSeconds of [0, 2]) {
  test(`backgrounding leaves a playable, upright clip with ${prerollSeconds} s of pre-roll`, async ({ page }) => {
    await openApp(page, { settings: { ...SETTINGS, prerollSeconds } });
    await setSimulatorState(page, 'scene', { rotation: 90 });
    await getButton(page, 'Take photo').click({ trial: true });
    await page.mouse.down();
    await expect(getButton(page, 'Stop recording')).toBeVisible();
    await page.mouse.up();
    await page.waitForTimeout(4000);

    await setSimulatorState(page, 'appLifecycle', { isForeground: false });

    const [capture] = await waitForCaptures(page, 1);
    const clipPath = await downloadMedia(page, capture);
    const durationS = expect.closeTo(capture.durationMs / 1000, 1);
    expect(capture.durationMs).toBeGreaterThan(3000);
    expect(probeClip(clipPath)).toEqual({ durationS, codecs: ['h264', 'opus'], decodeErrors: '' });
    expect(await sharp(decodeFrame(clipPath, 1)).metadata()).toMatchObject({ width: 1280, height: 720 });
  });
}
