import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { createTrapFixture } from '@/test/support/createTrapFixture';

const VISIT_COUNT = 500;
const VISIT_INTERVAL_MS = (8 * 3_600_000) / VISIT_COUNT;
const VISIT_DURATION_MS = 3000;
const FRAME_INTERVAL_MS = 200;

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

/** Empties what only the fakes keep on the heap: the stored data and the record of every call. */
function measureHeapBytes({ keyValueStore, fileSystem, photoLibrary }) {
  keyValueStore.values.clear();
  fileSystem.files.clear();
  photoLibrary.store.setState(photoLibrary.store.getInitialState());
  jest.clearAllMocks();
  collectGarbage();
  return process.memoryUsage().heapUsed;
}

/** A function of its own, so that the parsed records are garbage when the heap is measured. */
function countCaptures({ readCaptures }) {
  return readCaptures().length;
}

async function playMotion({ emitMotion }, hasMotion, durationMs) {
  for (let offsetMs = 0; offsetMs < durationMs; offsetMs += FRAME_INTERVAL_MS) emitMotion(hasMotion, offsetMs);
  await jest.advanceTimersByTimeAsync(VISIT_DURATION_MS);
  // The rest of an empty period has only polling timers, which need no promise to settle between them.
  jest.advanceTimersByTime(durationMs - VISIT_DURATION_MS);
}

async function playVisits(fixture, visitCount) {
  for (let visitIndex = 0; visitIndex < visitCount; visitIndex++) {
    await playMotion(fixture, true, VISIT_DURATION_MS);
    await playMotion(fixture, false, VISIT_INTERVAL_MS - VISIT_DURATION_MS);
  }
}

describe('an 8-hour watch with 500 visits', () => {
  let sessions;
  let photoCount;
  let heapGrowthBytes;

  beforeAll(async () => {
    const fixture = await createTrapFixture({ settings: { detectionDefault: false } });
    await playVisits(fixture, 100);
    photoCount = countCaptures(fixture);
    const initialHeapBytes = measureHeapBytes(fixture);
    await playVisits(fixture, VISIT_COUNT - 100);
    photoCount += countCaptures(fixture);
    sessions = fixture.readSessions();
    heapGrowthBytes = measureHeapBytes(fixture) - initialHeapBytes;
  });

  it('stores every trigger and every photo', () => {
    expect(sessions).toMatchObject([{ state: 'armed', triggerCount: 500 }]);
    expect(photoCount).toBe(2500);
  });

  it('grows the heap by under 1 MB over the last 400 visits', () => {
    expect(heapGrowthBytes).toBeLessThan(1e6);
  });
});
