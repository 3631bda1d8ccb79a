import type { SkImage, SkShader } from '@shopify/react-native-skia';

import { NO_ABERRATION, type Aberration } from '@/lib/fringe/aberration';
import { DETAIL_BLUR_RADIUS_PX, createAlignedBaseProgram } from '@/lib/fringe/alignmentPass';
import { createImageShader, getBounds, renderShader, type SkiaApi } from '@/lib/fringe/skia/images';
import { runWithResources, type TrackResource } from '@/lib/fringe/skia/resources';
import { compileShader } from '@/lib/fringe/skia/shaderPass';
import type { Point } from '@/lib/geometry/rect';

import { FINEST_SPACING_PX, measureTile } from './measureTile';
import { refineDisplacement } from './refineDisplacement';
import { sampleTiles } from './sampleTiles';

/** At this size the strongest aberration is about one sample, which a single step can measure. */
const MAX_COARSEST_LEVEL_SIDE_PX = 800;
/** Fixed, so that the time does not grow with the photo. Steps left after the descent run at full resolution. */
const STEP_COUNT = 7;
const MAX_UNCLIPPED_LEVEL = 250;

/** Level n is the photo at 1 / 2^n of its size, stretched back over the photo's bounds. */
function createPyramid(skia: SkiaApi, photo: SkImage, trackResource: TrackResource): SkShader[] {
  'worklet';
  const bounds = getBounds(photo);
  const levels = [trackResource(createImageShader(skia, photo, bounds))];
  let { width, height } = bounds;
  while (Math.max(width, height) > MAX_COARSEST_LEVEL_SIDE_PX) {
    width = Math.ceil(width / 2);
    height = Math.ceil(height / 2);
    const surface = trackResource(skia.Surface.Make(width, height));
    const image = trackResource(renderShader(skia, levels[levels.length - 1], bounds, surface));
    levels.push(trackResource(createImageShader(skia, image, bounds)));
  }
  return levels;
}

/** Fits the aberration to the tiles at `centers`, from coarse to fine. */
export function estimateAberration(skia: SkiaApi, photo: SkImage, centers: Point[]): Aberration {
  'worklet';
  return runWithResources((trackResource) => {
    const levels = createPyramid(skia, photo, trackResource);
    let aberration = NO_ABERRATION;
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      const levelIndex = Math.max(0, levels.length - 1 - stepIndex);
      const spacingPx = FINEST_SPACING_PX * 2 ** levelIndex;
      // In a reduced level, chroma is already as sharp as luma.
      const program = createAlignedBaseProgram(aberration, levelIndex === 0 ? DETAIL_BLUR_RADIUS_PX : 0);
      const shader = trackResource(compileShader(skia, program, levels[levelIndex]));
      const tiles = sampleTiles(skia, shader, centers, spacingPx).map((tile) => measureTile(tile, MAX_UNCLIPPED_LEVEL));
      const redMeasurements = tiles.map((tile) => tile.red);
      const blueMeasurements = tiles.map((tile) => tile.blue);
      aberration = {
        red: refineDisplacement(aberration.red, redMeasurements, centers, spacingPx),
        blue: refineDisplacement(aberration.blue, blueMeasurements, centers, spacingPx),
      };
    }
    return aberration;
  });
}
