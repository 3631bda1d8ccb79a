import fc from 'fast-check';

import { roundCoordinates } from '@/lib/location/roundCoordinates';

const EARTH_RADIUS_M = 6_371_000;
const RUN_OPTIONS = { seed: 20270508, numRuns: 5000 };

/** Uniform over the whole range, and dense within 0.2° of either end. */
function createDegreesArbitrary(limit) {
  const createRange = (min, max) =>
    fc.noBias(fc.integer({ min: Math.round(min * 1e7), max: Math.round(max * 1e7) })).map((value) => value / 1e7);
  return fc.oneof(
    createRange(-limit, limit),
    createRange(limit - 0.2, limit),
    createRange(limit - 0.002, limit),
    createRange(-limit, 0.2 - limit),
    fc.constantFrom(-limit, 0, limit),
  );
}

const coordinatesArbitrary = fc.record({ lat: createDegreesArbitrary(90), lon: createDegreesArbitrary(180) });
const precisionArbitrary = fc.constantFrom(50, 200, 1000, 5000);

function assertForAnyLocation(checkProperty) {
  fc.assert(fc.property(coordinatesArbitrary, precisionArbitrary, checkProperty), RUN_OPTIONS);
}

function computeHaversineDistanceM(first, second) {
  const toRadians = (degrees) => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(toRadians(second.lat - first.lat) / 2) ** 2 +
    Math.cos(toRadians(first.lat)) *
      Math.cos(toRadians(second.lat)) *
      Math.sin(toRadians(second.lon - first.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

it('is idempotent anywhere on Earth', () => {
  assertForAnyLocation((coordinates, precisionM) => {
    const rounded = roundCoordinates(coordinates, precisionM);

    expect(roundCoordinates(rounded, precisionM)).toEqual(rounded);
  });
});

it('moves a location by less than precisionM anywhere on Earth', () => {
  assertForAnyLocation((coordinates, precisionM) => {
    expect(computeHaversineDistanceM(coordinates, roundCoordinates(coordinates, precisionM))).toBeLessThan(precisionM);
  });
});

it('returns valid coordinates anywhere on Earth', () => {
  assertForAnyLocation((coordinates, precisionM) => {
    const { lat, lon } = roundCoordinates(coordinates, precisionM);

    expect(Math.abs(lat)).toBeLessThanOrEqual(90);
    expect(Math.abs(lon)).toBeLessThanOrEqual(180);
  });
});

it('maps 10,000 locations in a 1 km square to at most 36 points of the 200 m grid', () => {
  const gridPoints = new Set();
  for (let northM = 0; northM < 1000; northM += 10) {
    for (let eastM = 0; eastM < 1000; eastM += 10) {
      // At 60° N a degree of longitude is half as long as a degree of latitude.
      gridPoints.add(JSON.stringify(roundCoordinates({ lat: 60 + northM / 111_320, lon: 10 + eastM / 55_660 }, 200)));
    }
  }

  expect(gridPoints.size).toBeGreaterThanOrEqual(25);
  expect(gridPoints.size).toBeLessThanOrEqual(36);
});

it('rounds both sides of the antimeridian to one point', () => {
  const west = roundCoordinates({ lat: -16.8, lon: 179.9999 }, 200);

  expect(roundCoordinates({ lat: -16.8, lon: -179.9999 }, 200)).toEqual(west);
});

it('discards the longitude at a pole', () => {
  expect(roundCoordinates({ lat: 89.9999, lon: 77 }, 200)).toEqual({ lat: 90, lon: -180 });
});
