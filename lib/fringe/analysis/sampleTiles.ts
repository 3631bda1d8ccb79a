import type { SkShader } from '@shopify/react-native-skia';

import { drawShader, readRgbaImage, type SkiaApi } from '@/lib/fringe/skia/images';
import { runWithResources } from '@/lib/fringe/skia/resources';
import { createCenteredRect, type Point } from '@/lib/geometry/rect';

import { TILE_SAMPLE_COUNT } from './measureTile';

/** Returns the RGBA samples of `shader`, `spacingPx` apart, in a tile around each of `centers`. */
export function sampleTiles(skia: SkiaApi, shader: SkShader, centers: Point[], spacingPx: number): Uint8Array[] {
  'worklet';
  const side = TILE_SAMPLE_COUNT;
  return runWithResources((trackResource) => {
    const column = trackResource(skia.Surface.Make(side, side * centers.length));
    centers.forEach((center, index) => {
      const region = createCenteredRect(center, { width: side * spacingPx, height: side * spacingPx });
      drawShader(skia, shader, region, column, { x: 0, y: index * side, width: side, height: side });
    });
    const { pixels } = readRgbaImage(trackResource(column.makeImageSnapshot()));
    const tileLength = 4 * side * side;
    return centers.map((_, index) => pixels.subarray(index * tileLength, (index + 1) * tileLength));
  });
}
