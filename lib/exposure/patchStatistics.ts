/** An approximation: a phone's tone curve is unknown, so the loops that use these statistics are damped. */
const ASSUMED_GAMMA = 2.2;
const LINEAR_BY_LEVEL = Array.from({ length: 256 }, (_, level) => (Math.max(level, 1) / 255) ** ASSUMED_GAMMA);
const EV_BY_LEVEL = LINEAR_BY_LEVEL.map(Math.log2);

/** Smaller bright areas, such as glints on water, are allowed to clip. */
const HIGHLIGHT_AREA_RATIO = 0.005;
const SHADOW_AREA_RATIO = 0.25;

const CLIPPED_LEVEL = 251;
export const CLIPPED_BRIGHTNESS = LINEAR_BY_LEVEL[CLIPPED_LEVEL];

/** Below this level, noise distorts a pixel's colour. */
const MIN_COLOR_LEVEL = 32;

/** The colours that grey takes between low sun and shade. Foliage and blue sky lie outside them. */
const MAX_COLOR_CAST: ColorShift = { blueEv: 0.9, greenEv: 0.2 };

/** In linear light, `blueEv` is log2(B / R) and `greenEv` is log2(G / sqrt(R x B)). */
export type ColorShift = { blueEv: number; greenEv: number };

/** Pixel indices; `end` is exclusive. */
export type PixelSpan = { start: number; end: number };

/** In linear light, where 1 is the clipping point. `shadow` and `highlight` use each pixel's brightest colour channel. */
export type Brightness = { mean: number; shadow: number; highlight: number; clippedRatio: number };

/** The mean cast of the pixels that could be grey, and their fraction of the well-exposed pixels. */
export type Neutrals = { cast: ColorShift; areaRatio: number };

function averageDarkestPixels(histogram: Uint16Array, pixelCount: number): number {
  'worklet';
  let sum = 0;
  let remainingCount = pixelCount;
  for (let level = 0; remainingCount > 0; level++) {
    sum += Math.min(histogram[level], remainingCount) * LINEAR_BY_LEVEL[level];
    remainingCount -= histogram[level];
  }
  return sum / pixelCount;
}

/** Returns the brightness that `pixelCount` pixels reach. */
function findHighlight(histogram: Uint16Array, pixelCount: number): number {
  'worklet';
  let level = 255;
  for (let count = histogram[level]; count < pixelCount; count += histogram[level]) level -= 1;
  return LINEAR_BY_LEVEL[level];
}

export function measureBrightness(rgb: Uint8Array, spans: PixelSpan[]): Brightness {
  'worklet';
  const histogram = new Uint16Array(256);
  let luminanceSum = 0;
  let pixelCount = 0;
  for (const { start, end } of spans) {
    for (let offset = start * 3; offset < end * 3; offset += 3) {
      const red = rgb[offset];
      const green = rgb[offset + 1];
      const blue = rgb[offset + 2];
      luminanceSum += 0.2126 * LINEAR_BY_LEVEL[red] + 0.7152 * LINEAR_BY_LEVEL[green] + 0.0722 * LINEAR_BY_LEVEL[blue];
      histogram[Math.max(red, green, blue)] += 1;
    }
    pixelCount += end - start;
  }
  return {
    mean: luminanceSum / pixelCount,
    shadow: averageDarkestPixels(histogram, pixelCount * SHADOW_AREA_RATIO),
    highlight: findHighlight(histogram, pixelCount * HIGHLIGHT_AREA_RATIO),
    clippedRatio: histogram.subarray(CLIPPED_LEVEL).reduce((sum, count) => sum + count, 0) / pixelCount,
  };
}

/**
 * Pixels are classified with `correction` undone. Otherwise each correction would bring more of a blue sky into range,
 * until all of it was grey. Returns `null` when no pixel is well exposed.
 */
export function measureNeutrals(rgb: Uint8Array, spans: PixelSpan[], correction: ColorShift): Neutrals | null {
  'worklet';
  let blueEvSum = 0;
  let greenEvSum = 0;
  let neutralCount = 0;
  let exposedCount = 0;
  for (const { start, end } of spans) {
    for (let offset = start * 3; offset < end * 3; offset += 3) {
      const red = rgb[offset];
      const green = rgb[offset + 1];
      const blue = rgb[offset + 2];
      if (green < MIN_COLOR_LEVEL || Math.max(red, green, blue) >= CLIPPED_LEVEL) continue;
      exposedCount += 1;

      const blueEv = EV_BY_LEVEL[blue] - EV_BY_LEVEL[red];
      if (Math.abs(blueEv - correction.blueEv) > MAX_COLOR_CAST.blueEv) continue;
      const greenEv = EV_BY_LEVEL[green] - (EV_BY_LEVEL[blue] + EV_BY_LEVEL[red]) / 2;
      if (Math.abs(greenEv - correction.greenEv) > MAX_COLOR_CAST.greenEv) continue;
      blueEvSum += blueEv;
      greenEvSum += greenEv;
      neutralCount += 1;
    }
  }
  if (exposedCount === 0) return null;
  const divisor = Math.max(neutralCount, 1);
  return {
    cast: { blueEv: blueEvSum / divisor, greenEv: greenEvSum / divisor },
    areaRatio: neutralCount / exposedCount,
  };
}
