import type { SkImage } from '@shopify/react-native-skia';

import { createImageShader, getBounds, type SkiaApi } from '@/lib/fringe/skia/images';
import { runWithResources } from '@/lib/fringe/skia/resources';
import { compileShader, type ShaderPass } from '@/lib/fringe/skia/shaderPass';
import type { Point } from '@/lib/geometry/rect';

import { measureTile } from './measureTile';
import { NOISE_VARIANCE } from './refineDisplacement';
import { sampleTiles } from './sampleTiles';

const MIN_IMPROVEMENT = 0.08;
/** A tile whose score grows by this factor shows an artifact. */
const ARTIFACT_SCORE_RATIO = 1.5;
const MAX_ARTIFACT_TILE_SHARE = 0.05;

/**
 * Returns the fringe score of each tile after `passes`: the RMS of red and blue, in levels, that green does not
 * explain. Clipped pixels count, because purple fringes lie beside them.
 */
export function scoreFringes(skia: SkiaApi, photo: SkImage, passes: ShaderPass[], centers: Point[]): number[] {
  'worklet';
  return runWithResources((trackResource) => {
    let shader = trackResource(createImageShader(skia, photo, getBounds(photo)));
    for (const pass of passes) shader = trackResource(compileShader(skia, pass, shader));
    return sampleTiles(skia, shader, centers, 2).map((tile) => {
      const { red, blue } = measureTile(tile, 255);
      return Math.sqrt((red.residualVariance + blue.residualVariance) / 2 + NOISE_VARIANCE);
    });
  });
}

/** True when the geometric mean of the scores falls by `MIN_IMPROVEMENT` and almost no tile shows an artifact. */
export function isCleanImprovement(scoresBefore: number[], scoresAfter: number[]): boolean {
  'worklet';
  const ratios = scoresAfter.map((score, index) => score / scoresBefore[index]);
  const meanRatio = Math.exp(ratios.reduce((sum, ratio) => sum + Math.log(ratio), 0) / ratios.length);
  const artifactTileCount = ratios.filter((ratio) => ratio > ARTIFACT_SCORE_RATIO).length;
  return meanRatio <= 1 - MIN_IMPROVEMENT && artifactTileCount <= MAX_ARTIFACT_TILE_SHARE * ratios.length;
}
