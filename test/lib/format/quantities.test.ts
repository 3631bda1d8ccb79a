import { formatCompensation, formatShutter, formatZoom, roundShutterToThirdStop } from '@/lib/format/cameraLabels';
import { formatBytes, formatDuration } from '@/lib/format/quantities';

it.each([
  [formatDuration, 74_900, '1:14'],
  [formatDuration, -20, '0:00'],
  [formatBytes, 499_900_000, '499 MB'],
  [formatBytes, 1_990_000_000, '1.9 GB'],
  [formatShutter, 0.004, '1/250'],
  [formatShutter, 0.5, '0.5 s'],
  [formatZoom, 2, '2×'],
  [formatZoom, 1.42, '1.4×'],
  [formatCompensation, -2 / 3, '−0.7 EV'],
  [formatCompensation, -0, '0 EV'],
])('%p formats %d as %s', (formatValue, value, expectedText) => {
  expect(formatValue(value)).toBe(expectedText);
});

it.each([
  [302, 320],
  [39, 40],
  [250, 250],
  [47_000, 50_000],
  [2, 2],
])('rounds a shutter of 1/%d to 1/%d', (denominator, expectedDenominator) => {
  expect(roundShutterToThirdStop(1 / denominator)).toBe(1 / expectedDenominator);
});
