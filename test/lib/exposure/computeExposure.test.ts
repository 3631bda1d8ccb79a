import { computeExposure } from '@/lib/exposure/computeExposure';

const LIMITS = { minIso: 50, maxIso: 3200, minShutterS: 1 / 16000, maxShutterS: 1 };

it.each([
  ['shortens the shutter at the minimum ISO', 0.025, 50, 1 / 2000],
  ['raises ISO before shutterS exceeds slowestShutterS', 3.2, 800, 1 / 250],
  ['lengthens the shutter at the maximum ISO', 25.6, 3200, 1 / 125],
  ['stops at the shortest shutter of the sensor', 0.0001, 50, 1 / 16000],
  ['stops at 1/8 s in darkness', 10_000, 3200, 1 / 8],
])('%s', (_, exposureProduct, iso, shutterS) => {
  expect(computeExposure(exposureProduct, 1 / 250, LIMITS)).toEqual({ iso, shutterS });
});
