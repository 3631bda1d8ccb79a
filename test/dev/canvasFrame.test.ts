import { createCanvas } from '@napi-rs/canvas';

import { createCanvasFrame } from '@/dev/frames/canvasFrame';
import { FULL_FRAME } from '@/lib/geometry/rect';

/** `rects` are [colour, x, y, width, height] on a black frame of 64 x 32. */
function createFrame(rects) {
  const canvas = createCanvas(64, 32);
  const context = canvas.getContext('2d');
  for (const [color, ...rect] of [['#000', 0, 0, 64, 32], ...rects]) {
    context.fillStyle = color;
    context.fillRect(...rect);
  }
  return createCanvasFrame(canvas, 0, createCanvas);
}

it.each([
  [0, [255, 0, 0, 0]],
  [90, [0, 255, 0, 0]],
  [180, [0, 0, 0, 255]],
  [270, [0, 0, 255, 0]],
])('rotates clockwise by %i', (rotation, expectedLuma) => {
  const frame = createFrame([['#fff', 0, 0, 32, 16]]);

  expect([...frame.sampleRegion(FULL_FRAME, { width: 2, height: 2 }, 'luma', rotation)]).toEqual(expectedLuma);
});

it('crops a region as RGB', () => {
  const frame = createFrame([['#0a141e', 32, 16, 32, 16]]);
  const region = { x: 0.5, y: 0.5, width: 0.5, height: 0.5 };

  expect([...frame.sampleRegion(region, { width: 1, height: 1 }, 'rgb', 0)]).toEqual([10, 20, 30]);
});

it('averages every pixel in a large reduction', () => {
  const frame = createFrame([['#fff', 0, 0, 8, 32]]);

  expect(frame.sampleRegion(FULL_FRAME, { width: 1, height: 1 }, 'luma', 0)[0]).toBeCloseTo(255 / 8, -0.5);
});

it('rejects a region that leaves the frame', () => {
  const region = { x: 0.6, y: 0, width: 0.5, height: 1 };

  expect(() => createFrame([]).sampleRegion(region, { width: 1, height: 1 }, 'luma', 0)).toThrow('region must be');
});
