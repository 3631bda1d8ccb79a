import type { Point, Size } from '@/lib/geometry/rect';
import { clampValue } from '@/lib/geometry/scalar';

/** Values stored row by row. */
type Grid<Values> = Size & { values: Values };
export type LumaPatch = Grid<Uint8Array>;

/** One score for each position of a template's top left corner in a window. */
type ScoreMap = Grid<Float32Array>;

/** Added to each pixel's variance, so that a patch of plain sky correlates with nothing. */
const NOISE_VARIANCE = 4;

/** Subtracts the best-fitting plane from a square patch. A slope in brightness would match any horizon. */
export function removeSlope(luma: Float32Array, side: number): LumaPatch {
  'worklet';
  const center = (side - 1) / 2;
  const squaredOffsetSum = (luma.length * (side ** 2 - 1)) / 12;
  let slopeX = 0;
  let slopeY = 0;
  for (let index = 0; index < luma.length; index++) {
    slopeX += (luma[index] * ((index % side) - center)) / squaredOffsetSum;
    slopeY += (luma[index] * (Math.floor(index / side) - center)) / squaredOffsetSum;
  }
  const values = new Uint8Array(luma.length);
  for (let index = 0; index < luma.length; index++) {
    const plane = slopeX * ((index % side) - center) + slopeY * (Math.floor(index / side) - center);
    values[index] = clampValue(luma[index] - plane, 0, 255);
  }
  return { width: side, height: side, values };
}

/** Returns the normalized cross-correlation, -1 to 1, of `template` at each position in `window`. */
export function correlatePatches(window: LumaPatch, template: LumaPatch): ScoreMap {
  'worklet';
  const windowValues = window.values;
  const { values: templateValues, width: templateWidth } = template;
  const pixelCount = templateValues.length;
  const templateMean = templateValues.reduce((sum, value) => sum + value, 0) / pixelCount;
  const noiseEnergy = NOISE_VARIANCE * pixelCount;
  const templateEnergy = templateValues.reduce((sum, value) => sum + (value - templateMean) ** 2, noiseEnergy);

  const rowGap = window.width - templateWidth;
  const width = rowGap + 1;
  const height = window.height - template.height + 1;
  const values = new Float32Array(width * height);
  for (let position = 0; position < values.length; position++) {
    let windowIndex = Math.floor(position / width) * window.width + (position % width);
    let sum = 0;
    let squareSum = 0;
    let productSum = 0;
    for (let index = 0; index < pixelCount; windowIndex += rowGap) {
      for (const rowEnd = index + templateWidth; index < rowEnd; index++, windowIndex++) {
        const value = windowValues[windowIndex];
        sum += value;
        squareSum += value * value;
        productSum += value * templateValues[index];
      }
    }
    const windowEnergy = squareSum - (sum * sum) / pixelCount + noiseEnergy;
    values[position] = (productSum - sum * templateMean) / Math.sqrt(windowEnergy * templateEnergy);
  }
  return { width, height, values };
}

/** Returns the offset, -0.5 to 0.5, of the vertex of the parabola through a maximum and its two neighbours. */
function interpolatePeak(before: number, peak: number, after: number): number {
  'worklet';
  const curvature = 2 * peak - before - after;
  return curvature > 0 ? (after - before) / (2 * curvature) : 0;
}

/** Returns the highest score and its position, to a fraction of a cell. */
export function findPeak({ width, height, values }: ScoreMap): { position: Point; score: number } {
  'worklet';
  let peak = 0;
  for (let index = 1; index < values.length; index++) {
    if (values[index] > values[peak]) peak = index;
  }
  const score = values[peak];
  let x = peak % width;
  let y = Math.floor(peak / width);
  if (x > 0 && x < width - 1) x += interpolatePeak(values[peak - 1], score, values[peak + 1]);
  if (y > 0 && y < height - 1) y += interpolatePeak(values[peak - width], score, values[peak + width]);
  return { position: { x, y }, score };
}
