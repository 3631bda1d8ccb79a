import type { Rect } from '@/lib/geometry/rect';
import { inflateRect } from '@/lib/geometry/rectTransforms';

import { createBoxSummer, type PositionScorer } from './boxSums';
import { cropPatch, type FramePatch } from './framePatch';

const BIN_COUNT = 512;
const SAMPLE_SIDE = 16;
const SURROUND_SCALE = 2;
/** In half box sizes from the centre. The corners of a box are mostly background, so the bird is taken as an ellipse. */
const BIRD_RADIUS = 0.9;
const SURROUND_RADIUS = 1.25;
/** Added to each bin's surround count, so that a colour seen once is not taken for the bird's. */
const SURROUND_PRIOR = 0.3;
/** The surround has about four times as many samples as the bird. */
const SURROUND_WEIGHT = 0.5;

/** Pixel counts for each colour bin. */
export type ColorModel = { bird: Float32Array; surround: Float32Array };

/** Quantizes green and the two colour differences to 3 bits each. Plumage and habitat are rarely saturated. */
function computeBin(rgb: Uint8Array, pixelIndex: number): number {
  'worklet';
  const green = rgb[pixelIndex * 3 + 1];
  const redBin = (rgb[pixelIndex * 3] - green + 56) >> 4;
  const blueBin = (rgb[pixelIndex * 3 + 2] - green + 72) >> 4;
  return (
    ((green >> 5) << 6) |
    ((redBin < 0 ? 0 : redBin > 7 ? 7 : redBin) << 3) |
    (blueBin < 0 ? 0 : blueBin > 7 ? 7 : blueBin)
  );
}

export function createColorModel(patch: FramePatch, box: Rect): ColorModel {
  'worklet';
  const { rgb } = cropPatch(patch, inflateRect(box, SURROUND_SCALE), SAMPLE_SIDE);
  const model = { bird: new Float32Array(BIN_COUNT), surround: new Float32Array(BIN_COUNT) };
  const center = (SAMPLE_SIDE - 1) / 2;
  const halfBoxSide = SAMPLE_SIDE / SURROUND_SCALE / 2;
  for (let index = 0; index < SAMPLE_SIDE ** 2; index++) {
    const radius = Math.hypot((index % SAMPLE_SIDE) - center, Math.floor(index / SAMPLE_SIDE) - center) / halfBoxSide;
    if (radius < BIRD_RADIUS) model.bird[computeBin(rgb, index)] += 1;
    if (radius > SURROUND_RADIUS) model.surround[computeBin(rgb, index)] += 1;
  }
  return model;
}

/** Scores each square of `side` in a patch by the mean probability, 0-1, that its colours are the bird's. */
export function createColorScorer(
  { bird, surround }: ColorModel,
  { rgb, size }: FramePatch,
  side: number,
): PositionScorer {
  'worklet';
  const probabilities = new Uint8Array(size.width * size.height);
  for (let index = 0; index < probabilities.length; index++) {
    const bin = computeBin(rgb, index);
    const birdCount = bird[bin];
    if (birdCount === 0) continue;
    probabilities[index] = (255 * birdCount) / (birdCount + SURROUND_WEIGHT * surround[bin] + SURROUND_PRIOR);
  }
  const sumProbabilities = createBoxSummer(probabilities, size.width, side);
  return (x, y) => sumProbabilities(x, y) / (255 * side * side);
}
