import { formatElapsedTime } from '@/lib/format/elapsedTime';

it.each([
  [-400, '0 s'],
  [59_999, '59 s'],
  [60_000, '1 min'],
  [7_500_000, '2 h 5 min'],
])('formats %d ms as "%s"', (durationMs, expected) => {
  expect(formatElapsedTime(durationMs)).toBe(expected);
});
