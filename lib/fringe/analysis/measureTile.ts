/** Samples on each side of a tile. The outermost ones only supply gradients. */
export const TILE_SAMPLE_COUNT = 12;
/** At full resolution, one tile sample covers one chroma sample of a 4:2:0 JPEG. */
export const FINEST_SPACING_PX = 2;
/** The residual variance that noise and 8-bit rounding leave in a tile without fringes. */
export const NOISE_VARIANCE = 2;

const ROW_LENGTH = 4 * TILE_SAMPLE_COUNT;
const INNER_SAMPLE_COUNT = (TILE_SAMPLE_COUNT - 2) ** 2;

/**
 * One channel of a tile, regressed on green. Where the channel is aligned, it is nearly a linear function of green.
 * `residualVariance` is what that function leaves unexplained, and a displacement of `d` samples satisfies
 * `[[xx, xy], [xy, yy]] d = [x, y]` in the least-squares sense.
 */
export type ChannelMeasurement = { residualVariance: number; xx: number; xy: number; yy: number; x: number; y: number };

export type TileMeasurement = { red: ChannelMeasurement; blue: ChannelMeasurement };

/** `pixels` is one RGBA tile. Samples with a channel above `maxLevel` are excluded. */
export function measureTile(pixels: Uint8Array, maxLevel: number): TileMeasurement {
  'worklet';
  // Sums of r, g, b, the green gradients x and y, and their products. An interpreter is fastest on locals.
  let [count, sumR, sumG, sumB, sumX, sumY] = [0, 0, 0, 0, 0, 0];
  let [sumGG, sumGX, sumGY, sumXX, sumXY, sumYY] = [0, 0, 0, 0, 0, 0];
  let [sumRR, sumRG, sumRX, sumRY, sumBB, sumBG, sumBX, sumBY] = [0, 0, 0, 0, 0, 0, 0, 0];
  for (let rowStart = ROW_LENGTH; rowStart < pixels.length - ROW_LENGTH; rowStart += ROW_LENGTH) {
    for (let index = rowStart + 4, rowEnd = rowStart + ROW_LENGTH - 4; index < rowEnd; index += 4) {
      const r = pixels[index];
      const g = pixels[index + 1];
      const b = pixels[index + 2];
      if (r > maxLevel || g > maxLevel || b > maxLevel) continue;
      const x = pixels[index + 5] - pixels[index - 3];
      const y = pixels[index + 1 + ROW_LENGTH] - pixels[index + 1 - ROW_LENGTH];
      count += 1;
      sumR += r;
      sumG += g;
      sumB += b;
      sumX += x;
      sumY += y;
      sumGG += g * g;
      sumGX += g * x;
      sumGY += g * y;
      sumXX += x * x;
      sumXY += x * y;
      sumYY += y * y;
      sumRR += r * r;
      sumRG += r * g;
      sumRX += r * x;
      sumRY += r * y;
      sumBB += b * b;
      sumBG += b * g;
      sumBX += b * x;
      sumBY += b * y;
    }
  }

  const computeCovariance = (productSum: number, firstSum: number, secondSum: number): number =>
    (productSum - (firstSum * secondSum) / Math.max(count, 1)) / INNER_SAMPLE_COUNT;
  const gg = computeCovariance(sumGG, sumG, sumG) + Number.EPSILON;
  const gx = computeCovariance(sumGX, sumG, sumX);
  const gy = computeCovariance(sumGY, sumG, sumY);

  const regressChannel = (
    sum: number,
    squareSum: number,
    gSum: number,
    xSum: number,
    ySum: number,
  ): ChannelMeasurement => {
    const gain = computeCovariance(gSum, sum, sumG) / gg;
    // The channel's gradient is `gain` times green's, whose central differences span two samples.
    const gradientGain = gain / 2;
    return {
      residualVariance:
        ((computeCovariance(squareSum, sum, sum) - gain * gain * gg) * INNER_SAMPLE_COUNT) / Math.max(count, 1),
      xx: gradientGain ** 2 * (computeCovariance(sumXX, sumX, sumX) - (gx * gx) / gg),
      xy: gradientGain ** 2 * (computeCovariance(sumXY, sumX, sumY) - (gx * gy) / gg),
      yy: gradientGain ** 2 * (computeCovariance(sumYY, sumY, sumY) - (gy * gy) / gg),
      x: gradientGain * (gain * gx - computeCovariance(xSum, sum, sumX)),
      y: gradientGain * (gain * gy - computeCovariance(ySum, sum, sumY)),
    };
  };
  return {
    red: regressChannel(sumR, sumRR, sumRG, sumRX, sumRY),
    blue: regressChannel(sumB, sumBB, sumBG, sumBX, sumBY),
  };
}
