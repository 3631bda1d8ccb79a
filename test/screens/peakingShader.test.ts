import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { recordPeakingPicture } from '@/components/camera/recordPeakingPicture';
import { samplePeakingImage } from '@/lib/peaking/samplePeakingImage';
import { isInsideCircle } from '@/test/support/eyepieceScenes';
import { createProceduralFrame } from '@/test/support/simulatedSensor';

const FRAME_SIZE = { width: 240, height: 320 };
const CIRCLE = { cx: 0.55, cy: 0.45, r: 0.4 };

/** Runs the overlay's shader on a vignetted frame whose luma is `getLevel(column)`, and lists the marked pixels. */
function listMarkedPixels(getLevel, { circle = CIRCLE, previewSize = FRAME_SIZE } = {}) {
  const getLevels = (x, y) => Array(3).fill(isInsideCircle(circle, x, y) ? getLevel(x * FRAME_SIZE.width) : 0);
  const image = samplePeakingImage(createProceduralFrame(getLevels, FRAME_SIZE), { circle, dueAtMs: 0 });
  const canvas = Skia.Surface.Make(previewSize.width, previewSize.height).getCanvas();
  canvas.clear(Skia.Color('transparent'));
  canvas.drawPicture(recordPeakingPicture(image, previewSize));
  const rgba = canvas.readPixels(0, 0, {
    ...previewSize,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });

  return Array.from({ length: rgba.length / 4 }, (_, index) => index)
    .filter((index) => rgba[index * 4 + 3] > 127)
    .map((index) => ({ column: index % previewSize.width, color: [...rgba.subarray(index * 4, index * 4 + 4)] }));
}

function listColumns(pixels) {
  return [...new Set(pixels.map((pixel) => pixel.column))].sort();
}

/** A vertical edge at column 150. `blurPx` is the standard deviation of its blur. */
function createEdge(darkLevel, brightLevel, blurPx) {
  return (column) => darkLevel + (brightLevel - darkLevel) / (1 + Math.exp((-1.7 * (column - 150)) / blurPx));
}

/** Repeatable, approximately Gaussian noise. */
function createNoise(standardDeviation) {
  let seed = 1;
  const getUniform = () => (seed = (seed * 16807) % 2147483647) / 2147483647 - 0.5;
  return () => 2 * standardDeviation * (getUniform() + getUniform() + getUniform());
}

it('marks the two columns beside a sharp edge', () => {
  expect(listColumns(listMarkedPixels(createEdge(60, 180, 0.6)))).toEqual([149, 150]);
});

it('marks in the peaking red', () => {
  expect(listMarkedPixels(createEdge(60, 180, 0.6))[50].color).toEqual([255, 45, 45, 255]);
});

it('marks a sharp edge of low contrast', () => {
  expect(listMarkedPixels(createEdge(100, 135, 0.6)).length).toBeGreaterThan(300);
});

it('does not mark a blurred edge of high contrast', () => {
  expect(listMarkedPixels(createEdge(5, 250, 2))).toEqual([]);
});

it('does not mark the rim', () => {
  expect(listMarkedPixels(() => 200)).toEqual([]);
});

it('does not mark the rim of a circle that the frame cuts off', () => {
  expect(listMarkedPixels(() => 200, { circle: { cx: 0.3, cy: 0.3, r: 0.55 } })).toEqual([]);
});

it.each([3, 8, 16])('does not mark sensor noise of %d levels', (standardDeviation) => {
  const getNoise = createNoise(standardDeviation);

  expect(listMarkedPixels(() => 110 + getNoise())).toEqual([]);
});

it('marks a sharp edge through heavy noise', () => {
  const getNoise = createNoise(10);
  const getEdgeLevel = createEdge(60, 180, 0.6);

  expect(listMarkedPixels((column) => getEdgeLevel(column) + getNoise()).length).toBeGreaterThan(250);
});

it('scales the marks to the preview', () => {
  const pixels = listMarkedPixels(createEdge(60, 180, 0.6), { previewSize: { width: 480, height: 640 } });

  expect(listColumns(pixels)).toEqual([298, 299, 300, 301]);
});
