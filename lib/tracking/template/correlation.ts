import type { Point, Size } from '@/lib/geometry/rect';

/** Values stored row by row. */
export type Grid<Values> = Size & { values: Values };
export type LumaPatch = Grid<Uint8Array>;

/** One score for each position of a template's top left corner in a window. */
export type ScoreMap = Grid<Float32Array>;

/** Added to each pixel's variance, so that a patch of plain sky correlates with nothing. */
const NOISE_VARIANCE = 4;

export function convertToLuma(rgb: Uint8Array, { width, height }: Size): LumaPatch {
  'worklet';
  const values = new Uint8Array(width * height);
  for (let index = 0, offset = 0; index < values.length; index++, offset += 3) {
    values[index] = (77 * rgb[offset] + 150 * rgb[offset + 1] + 29 * rgb[offset + 2]) >> 8;
  }
  return { width, height, values };
}

/** Averages blocks of 2 x 2. Both sides of `patch` must be even. */
export function halvePatch(patch: LumaPatch): LumaPatch {
  'worklet';
  const source = patch.values;
  const width = patch.width / 2;
  const values = new Uint8Array(source.length / 4);
  for (let index = 0; index < values.length; index++) {
    const upper = 2 * (Math.floor(index / width) * patch.width + (index % width));
    const lower = upper + patch.width;
    values[index] = (source[upper] + source[upper + 1] + source[lower] + source[lower + 1]) >> 2;
  }
  return { width, height: patch.height / 2, values };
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
