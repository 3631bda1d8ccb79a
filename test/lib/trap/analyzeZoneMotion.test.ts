import { WHOLE_FRAME_CIRCLE } from '@/lib/geometry/circle';
import { computeIntersectionOverUnion } from '@/lib/geometry/rect';
import { analyzeZoneMotion, createZoneMotionState } from '@/lib/trap/analyzeZoneMotion';
import { createPerchFrame, PERCH_ZONE, PERCHED_BIRD } from '@/test/support/perchScene';

/** An ellipse 9.6 cells across, of the 22 x 22 cells that are compared. */
const BIRD_AREA_FRACTION = ((Math.PI / 4) * 9.6 ** 2) / 22 ** 2;

/** Returns a function that analyzes a scene for `durationMs` and returns the last result. The zone starts empty. */
function createAnalyzer(circle = WHOLE_FRAME_CIRCLE) {
  const state = createZoneMotionState();
  let timestampMs = 0;
  function analyzeScene(scene, { durationMs = 100, modelId = 1 } = {}) {
    const frame = createPerchFrame(scene);
    let result = null;
    for (const endMs = timestampMs + durationMs; timestampMs < endMs; timestampMs += 100) {
      result = analyzeZoneMotion({ ...frame, timestampMs }, { modelId, region: PERCH_ZONE, circle }, state);
    }
    return result;
  }
  analyzeScene({}, { durationMs: 3000 });
  return analyzeScene;
}

it('finds no foreground in a still zone', () => {
  expect(createAnalyzer()({})).toEqual({ foregroundFraction: 0, movingFraction: 0, bounds: null });
});

it('measures the area and the bounds of a bird that lands', () => {
  const { foregroundFraction, bounds } = createAnalyzer()({ bird: PERCHED_BIRD });

  expect(foregroundFraction).toBeCloseTo(BIRD_AREA_FRACTION, 1);
  expect(computeIntersectionOverUnion(bounds, PERCHED_BIRD)).toBeGreaterThan(0.8);
});

it('finds a bird that has the luma of the leaves behind it', () => {
  const { foregroundFraction } = createAnalyzer()({ bird: PERCHED_BIRD, birdColors: ['#96683c', '#96683c'] });

  expect(foregroundFraction).toBeCloseTo(BIRD_AREA_FRACTION, 1);
});

it('keeps a motionless bird as foreground that is not moving', () => {
  const result = createAnalyzer()({ bird: PERCHED_BIRD }, { durationMs: 20_000 });

  expect(result).toMatchObject({ foregroundFraction: expect.closeTo(BIRD_AREA_FRACTION, 1), movingFraction: 0 });
});

it('reports movement when a motionless bird hops', () => {
  const analyzeScene = createAnalyzer();
  analyzeScene({ bird: PERCHED_BIRD }, { durationMs: 2000 });

  expect(analyzeScene({ bird: { ...PERCHED_BIRD, x: 0.46 } }).movingFraction).toBeGreaterThan(0.02);
});

it('absorbs an object that stays unchanged for a minute', () => {
  expect(createAnalyzer()({ bird: PERCHED_BIRD }, { durationMs: 61_000 }).foregroundFraction).toBe(0);
});

it.each([0.7, 1.3])('ignores a sudden change of brightness to %d', (brightness) => {
  expect(createAnalyzer()({ brightness }).foregroundFraction).toBe(0);
});

it.each([
  { x: 0.008, y: 0.006 },
  { x: -0.03, y: 0.015 },
  { x: 0.02, y: -0.028 },
])('ignores a scope shake of %j', (shake) => {
  expect(createAnalyzer()({ shake }).foregroundFraction).toBeLessThan(0.01);
});

it('ignores a change outside the eyepiece circle', () => {
  const circleLeftOfBird = { cx: 0.1, cy: 0.5, r: 0.32 };

  expect(createAnalyzer(circleLeftOfBird)({ bird: PERCHED_BIRD }).foregroundFraction).toBe(0);
});

it('starts a new background model when modelId changes', () => {
  expect(createAnalyzer()({ bird: PERCHED_BIRD }, { modelId: 2, durationMs: 200 }).foregroundFraction).toBe(0);
});
