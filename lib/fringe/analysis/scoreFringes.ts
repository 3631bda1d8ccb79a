import type { SkImage } from '@shopify/react-native-skia';

import { createImageShader, getBounds, type SkiaApi } from '@/lib/fringe/skia/images';
import { runWithResources } from '@/lib/fringe/skia/resources';
import { compileShader, type ShaderPass } from '@/lib/fringe/skia/shaderPass';
import type { Point } from '@/lib/geometry/rect';

import { FINEST_SPACING_PX, measureTile, NOISE_VARIANCE } from './measureTile';
import { sampleTiles } from './sampleTiles';

/** Both scores are in 8-bit levels, and lower is better. */
export type TileScore = {
  /** The RMS of the part of red and blue that green does not explain. */
  residual: number;
  /** The mean amount by which red and blue are both above green (purple) or both below it (green). */
  tint: number;
};

function computeResidual(pixels: Uint8Array): number {
  'worklet';
  // Clipped pixels count here, so that the scores before and after a pass cover the same pixels.
  const { red, blue } = measureTile(pixels, 255);
  return Math.sqrt((red.residualVariance + blue.residualVariance) / 2 + NOISE_VARIANCE);
}

function computeTint(pixels: Uint8Array): number {
  'worklet';
  let sum = 0;
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const red = pixels[offset] - pixels[offset + 1];
    const blue = pixels[offset + 2] - pixels[offset + 1];
    if (red > 0 && blue > 0) sum += Math.min(red, blue);
    if (red < 0 && blue < 0) sum -= Math.max(red, blue);
  }
  return sum / (pixels.length / 4);
}

/** Scores the tile at each of `centers` as `passes` would render it. */
export function scoreFringes(skia: SkiaApi, photo: SkImage, passes: ShaderPass[], centers: Point[]): TileScore[] {
  'worklet';
  return runWithResources((trackResource) => {
    let shader = trackResource(createImageShader(skia, photo, getBounds(photo)));
    for (const pass of passes) shader = trackResource(compileShader(skia, pass, shader));
    const tiles = sampleTiles(skia, shader, centers, FINEST_SPACING_PX);
    return tiles.map((pixels) => ({ residual: computeResidual(pixels), tint: computeTint(pixels) }));
  });
}
