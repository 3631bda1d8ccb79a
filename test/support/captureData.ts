import { createCanvas } from '@napi-rs/canvas';

import { getGroupKey } from '@/lib/captures/captureKey';
import { waitForState } from '@/lib/events/store';

export const PHOTO_BYTES = new Uint8Array(createCanvas(30, 40).encodeSync('jpeg'));
export const PHOTO_DETAILS = {
  width: 3024,
  height: 4032,
  durationMs: null,
  prerollSeconds: 0,
  iso: 200,
  shutterS: 0.002,
};
export const ALL_DAYS = { from: '1970-01-01', to: '2199-12-31' };

export const CAPTURE_CONTEXT = {
  source: 'manual',
  trapSessionId: null,
  detectionUsed: true,
  focusMode: 'auto',
  lens: 'tele',
  zoom: 1.4,
  thermalReduced: false,
  isBurst: false,
};

/** Stores one press as the shutter does. The frames of a burst are 500 ms apart and end at `pressedAtMs`. */
export async function storeCapture({ captures, fileSystem }, options = {}) {
  const { frameCount = 1, pressedAtMs = Date.now(), extension = 'jpg', bytes = PHOTO_BYTES } = options;
  const writer = captures.beginCapture({
    ...CAPTURE_CONTEXT,
    ...options.context,
    isBurst: frameCount > 1,
    pressedAtMs,
  });
  const keys = [];
  for (let remainingCount = frameCount - 1; remainingCount >= 0; remainingCount--) {
    const file = writer.allocateFile(extension, pressedAtMs - remainingCount * 500);
    await fileSystem.writeFile(file.path, bytes);
    await writer.saveRecord(file, { ...PHOTO_DETAILS, ...options.details });
    keys.push(file.key);
  }
  const groupKey = getGroupKey(keys[0]);
  if (options.note !== undefined) await captures.saveNote(groupKey, options.note);
  return { groupKey, keys, key: keys[0] };
}

/** Resolves once the processing queue is empty. */
export function waitForProcessing({ captures }) {
  return waitForState(captures.store, (state) => state.processingKeys.length === 0);
}

/** Every listed record, oldest first. */
export async function readAllCaptures({ captures }) {
  return captures.readCaptures((await captures.loadIndex()).listKeysInRange(ALL_DAYS));
}
