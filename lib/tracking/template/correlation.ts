import type { Size } from '@/lib/geometry/rect';
import { clampValue } from '@/lib/geometry/scalar';

import { createBoxSummer, type PositionScorer } from './boxSums';

/** `values` are stored row by row. */
export type LumaPatch = Size & { values: Uint8Array };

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

/** The tracker's innermost loop. It is unrolled for the interpreter, so `template.width` must be a multiple of 4. */
function sumProducts(window: LumaPatch, startIndex: number, template: LumaPatch): number {
  'worklet';
  const { values: windowValues } = window;
  const { values, width } = template;
  const rowGap = window.width - width;
  let sum = 0;
  for (let index = 0, windowIndex = startIndex; index < values.length; windowIndex += rowGap) {
    for (const rowEnd = index + width; index < rowEnd; index += 4, windowIndex += 4) {
      sum +=
        values[index] * windowValues[windowIndex] +
        values[index + 1] * windowValues[windowIndex + 1] +
        values[index + 2] * windowValues[windowIndex + 2] +
        values[index + 3] * windowValues[windowIndex + 3];
    }
  }
  return sum;
}

/** Scores each position in `window` by its normalized cross-correlation, -1 to 1, with a square `template`. */
export function createCorrelationScorer(window: LumaPatch, template: LumaPatch): PositionScorer {
  'worklet';
  const pixelCount = template.values.length;
  const noiseEnergy = NOISE_VARIANCE * pixelCount;
  const templateSum = template.values.reduce((sum, value) => sum + value, 0);
  const templateSquareSum = template.values.reduce((sum, value) => sum + value * value, 0);
  const templateEnergy = templateSquareSum - (templateSum * templateSum) / pixelCount + noiseEnergy;
  const squares = new Uint16Array(window.values).map((value) => value * value);
  const sumValues = createBoxSummer(window.values, window.width, template.width);
  const sumSquares = createBoxSummer(squares, window.width, template.width);

  return (x, y) => {
    const sum = sumValues(x, y);
    const energy = sumSquares(x, y) - (sum * sum) / pixelCount + noiseEnergy;
    const covariance = sumProducts(window, y * window.width + x, template) - (sum * templateSum) / pixelCount;
    return covariance / Math.sqrt(energy * templateEnergy);
  };
}
