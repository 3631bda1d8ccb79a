import { containsPoint, intersectRects, type Rect, type Size } from '@/lib/geometry/rect';
import { inflateRect } from '@/lib/geometry/rectTransforms';

import type { ScoreMap } from './correlation';
import { cropKeyframe, type Keyframe } from './keyframe';

const BIN_COUNT = 512;
const BIRD_SAMPLE_SIDE = 12;
const SURROUND_SAMPLE_SIDE = 18;
/** The corners of a box are mostly background, so the bird's colours are taken from its middle. */
const BIRD_SCALE = 0.8;
const SURROUND_SCALE = 2;
/** Added to each bin's share of the surround, so that a colour seen once is not taken for the bird's. */
const SURROUND_PRIOR = 0.004;

/** For each colour bin, the probability that a pixel of that colour belongs to the bird and not to its surround. */
export type ColorModel = Float32Array;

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

/** Returns each bin's share of the samples of `region` that are outside `excludedRegion`. */
function computeHistogram(keyframe: Keyframe, region: Rect, side: number, excludedRegion: Rect | null): Float32Array {
  'worklet';
  const rgb = cropKeyframe(keyframe, region, { width: side, height: side });
  const bins: number[] = [];
  for (let index = 0; index < side * side; index++) {
    const x = region.x + (((index % side) + 0.5) / side) * region.width;
    const y = region.y + ((Math.floor(index / side) + 0.5) / side) * region.height;
    if (excludedRegion === null || !containsPoint(excludedRegion, { x, y })) bins.push(computeBin(rgb, index));
  }
  const histogram = new Float32Array(BIN_COUNT);
  for (const bin of bins) histogram[bin] += 1 / bins.length;
  return histogram;
}

export function createColorModel(keyframe: Keyframe, box: Rect): ColorModel {
  'worklet';
  const surroundRegion = intersectRects(inflateRect(box, SURROUND_SCALE), keyframe.region);
  const bird = computeHistogram(keyframe, inflateRect(box, BIRD_SCALE), BIRD_SAMPLE_SIDE, null);
  const surround = computeHistogram(keyframe, surroundRegion, SURROUND_SAMPLE_SIDE, box);
  return bird.map((share, bin) => share / (share + surround[bin] + SURROUND_PRIOR));
}

/** Returns the mean bird probability under a box of `boxSize` at each position in an RGB window. */
export function scoreColors(model: ColorModel, rgb: Uint8Array, windowSize: Size, boxSize: Size): ScoreMap {
  'worklet';
  const stride = windowSize.width + 1;
  const integral = new Float32Array(stride * (windowSize.height + 1));
  for (let row = 1, pixelIndex = 0; row <= windowSize.height; row++) {
    let rowSum = 0;
    for (let index = row * stride + 1; index < (row + 1) * stride; index++) {
      rowSum += model[computeBin(rgb, pixelIndex++)];
      integral[index] = integral[index - stride] + rowSum;
    }
  }

  const width = windowSize.width - boxSize.width + 1;
  const height = windowSize.height - boxSize.height + 1;
  const values = new Float32Array(width * height);
  for (let position = 0; position < values.length; position++) {
    const top = Math.floor(position / width) * stride + (position % width);
    const bottom = top + boxSize.height * stride;
    const sum = integral[bottom + boxSize.width] - integral[bottom] - integral[top + boxSize.width] + integral[top];
    values[position] = sum / (boxSize.width * boxSize.height);
  }
  return { width, height, values };
}
