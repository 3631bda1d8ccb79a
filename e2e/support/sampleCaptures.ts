import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';
import sharp from 'sharp';

import { createCaptureKey, createGroupKey } from '@/lib/captures/captureKey';
import { getCorrectedFileName, getMediaPath, listDerivedPaths } from '@/lib/captures/capturePaths';
import { createDefaultCapture } from '@/lib/captures/createDefaultCapture';
import { createStorageEntry } from '@/lib/captures/storageKeys';

import { openApp, openTab } from './app';

const ASSET_DIRECTORY = `${__dirname}/../../dev/assets`;
const BIRD_POSITION = { left: 741, top: 640 };
const BIRD_CENTER = { x: BIRD_POSITION.left + 282, y: BIRD_POSITION.top + 359 };

const COMMON_FIELDS = {
  width: 3024,
  height: 4032,
  iso: 200,
  shutterS: 1 / 500,
  lens: 'tele',
  zoom: 1.4,
  lat: 50.731225,
  lon: -1.754159,
  precisionM: 200,
  correctionState: 'skipped',
  savedToLibrary: true,
};

const SAMPLE_PRESSES = [
  {
    time: [0, 7, 41],
    frameCount: 11,
    crop: { width: 1240 },
    fields: {
      source: 'preroll',
      prerollSeconds: 5,
      correctionState: 'applied',
      note: 'Calling from the old oak',
    },
  },
  {
    time: [0, 7, 18],
    extension: 'mp4',
    crop: { width: 1300, isMirrored: true },
    fields: { source: 'trap', durationMs: 23_000, note: 'Back on the same trunk, carrying food' },
  },
  { time: [0, 6, 55], crop: { width: 780, hue: -12 } },
  { time: [1, 17, 32], crop: { width: 880, hue: -30, isMirrored: true }, fields: { note: 'First for the patch!' } },
  { time: [1, 16, 7], frameCount: 5, crop: { width: 1200, hue: 12 }, fields: { source: 'trap' } },
  { time: [1, 15, 40], crop: { width: 820 } },
];

/** Crops the simulated camera's scene around the bird, and returns a base64 JPEG. */
async function renderPhoto({ width, hue = 0, isMirrored = false }) {
  const scene = await sharp(`${ASSET_DIRECTORY}/background.jpg`)
    .modulate({ hue })
    .composite([{ input: `${ASSET_DIRECTORY}/nuthatch.png`, ...BIRD_POSITION }])
    .toBuffer();
  const height = Math.round((width * 2) / 3) * 2;
  const region = { left: BIRD_CENTER.x - width / 2, top: BIRD_CENTER.y - height / 2, width, height };
  return (
    await sharp(await sharp(scene).extract(region).toBuffer())
      .flop(isMirrored)
      .toBuffer()
  ).toString('base64');
}

function createRecords({ time: [daysAgo, hour, minute], frameCount = 1, extension = 'jpg', fields }) {
  const groupKey = createGroupKey(
    dayjs().subtract(daysAgo, 'day').hour(hour).minute(minute).valueOf(),
    randomUUID(),
    null,
  );
  return Array.from({ length: frameCount }, (_, index) => {
    const key = createCaptureKey(groupKey, index + 1, extension);
    const record = { ...createDefaultCapture(key, randomUUID()), ...COMMON_FIELDS, ...fields };
    const paths = record.correctionState === 'applied' && { mediaPath: getCorrectedFileName(key), originalPath: key };
    return { key, record: { ...record, ...paths, pressOffsetMs: (index + 1 - frameCount) * 480 } };
  });
}

/** Opens the Captures tab on SAMPLE_PRESSES. The sample clip has a thumbnail but does not play. */
export async function openSampleCaptures(page, options = {}) {
  const groups = SAMPLE_PRESSES.map(createRecords);
  const entries = groups.flat().map(({ key, record }) => createStorageEntry('capture', key, record));
  await openApp(page, { settings: { detectionDefault: false }, storage: Object.fromEntries(entries), ...options });
  await openTab(page, 'Settings');
  for (const [index, group] of groups.entries()) {
    const paths = group.flatMap(({ key }) => [getMediaPath(key), ...listDerivedPaths(key)]);
    await page.evaluate(
      async ([filePaths, base64]) => {
        const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
        await Promise.all(filePaths.map((path) => window.phone.fileSystem.writeFile(path, bytes)));
      },
      [paths, await renderPhoto(SAMPLE_PRESSES[index].crop)],
    );
  }
  await openTab(page, 'Captures');
}
