import { describeCapture, describeGroup, formatMediaSize } from '@/lib/captures/captureLabels';

const PHOTO = { kind: 'photo', source: 'manual', prerollSeconds: 0, durationMs: null, pressOffsetMs: 0 };

it.each([
  ['Photo', PHOTO, 1],
  ['11 photos · 5 s before', { ...PHOTO, prerollSeconds: 4.97 }, 11],
  ['Clip · 2 s before', { ...PHOTO, kind: 'clip', prerollSeconds: 2 }, 1],
])('describes a row as "%s"', (expectedText, capture, captureCount) => {
  expect(describeGroup(capture, captureCount)).toBe(expectedText);
});

it.each([
  ['9 of 11 · 0.4 s before the press', { ...PHOTO, pressOffsetMs: -420 }, 8, 11],
  ['11 of 11 · at the press', { ...PHOTO, pressOffsetMs: -20 }, 10, 11],
  ['Clip · 0:10 · Trap', { ...PHOTO, kind: 'clip', source: 'trap', durationMs: 9967 }, 0, 1],
])('describes a capture as "%s"', (expectedText, capture, index, captureCount) => {
  expect(describeCapture(capture, index, captureCount)).toBe(expectedText);
});

it.each([
  [1920, 1080, '1080p'],
  [2160, 3840, '4K'],
  [3024, 4032, '12 MP'],
  [1080, 1440, '1.6 MP'],
])('formats %d x %d as "%s"', (width, height, expectedText) => {
  expect(formatMediaSize({ width, height })).toBe(expectedText);
});
