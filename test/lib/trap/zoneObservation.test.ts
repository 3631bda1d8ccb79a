import { observeZone } from '@/lib/trap/zoneObservation';

const BOX = { x: 0.4, y: 0.4, width: 0.1, height: 0.1 };
const THRESHOLDS = { minAreaFraction: 0.02, minConfidence: 0.4 };

function observeValues({ foregroundFraction = 0.05, track = { box: BOX, confidence: 0.8 }, usesDetection = true }) {
  const motion = { foregroundFraction, movingFraction: 0, bounds: BOX };
  return observeZone({ timestampMs: 0, motion, track, usesDetection }, THRESHOLDS);
}

it.each([
  ['a bird on the foreground', {}, true],
  ['foreground under minAreaFraction', { foregroundFraction: 0.01 }, false],
  ['a track under minConfidence', { track: { box: BOX, confidence: 0.3 } }, false],
  ['a track away from the foreground', { track: { box: { ...BOX, x: 0.6 }, confidence: 0.8 } }, false],
  ['foreground with no track', { track: null }, false],
  ['foreground with detection off', { track: null, usesDetection: false }, true],
])('decides hasSubject for %s', (_, values, expected) => {
  expect(observeValues(values).hasSubject).toBe(expected);
});

it('counts a tracked bird as present after the background has absorbed it', () => {
  expect(observeValues({ foregroundFraction: 0 }).isOccupied).toBe(true);
});

it('gives the meter levels as multiples of their thresholds', () => {
  expect(observeValues({})).toMatchObject({ movementLevel: 2.5, birdLevel: 2 });
});
