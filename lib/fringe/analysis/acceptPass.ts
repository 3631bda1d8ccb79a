import type { TileScore } from './scoreFringes';

/** A smaller gain is not visible, and does not justify encoding the photo a second time. */
const MAX_ALIGNED_RESIDUAL_RATIO = 0.9;
/** The clean-up removes under a third of this from photos that have no fringes. */
const MIN_TINT_REDUCTION = 0.8;
/** A tile whose residual grows by this factor shows an artifact. */
const ARTIFACT_RESIDUAL_RATIO = 1.5;
const MAX_ARTIFACT_TILE_FRACTION = 0.05;

/** `residualRatio` is the geometric mean over the tiles, so that no single edge decides. */
type ScoreChange = { residualRatio: number; tintReduction: number; hasArtifacts: boolean };

function compareScores(before: TileScore[], after: TileScore[]): ScoreChange {
  'worklet';
  const tileCount = before.length;
  const ratios = before.map((score, index) => after[index].residual / score.residual);
  const artifactTileCount = ratios.filter((ratio) => ratio > ARTIFACT_RESIDUAL_RATIO).length;
  return {
    residualRatio: Math.exp(ratios.reduce((sum, ratio) => sum + Math.log(ratio), 0) / tileCount),
    tintReduction: before.reduce((sum, score, index) => sum + score.tint - after[index].tint, 0) / tileCount,
    hasArtifacts: artifactTileCount > MAX_ARTIFACT_TILE_FRACTION * tileCount,
  };
}

export function isAlignmentAccepted(before: TileScore[], after: TileScore[]): boolean {
  'worklet';
  const { residualRatio, hasArtifacts } = compareScores(before, after);
  return residualRatio <= MAX_ALIGNED_RESIDUAL_RATIO && !hasArtifacts;
}

export function isCleanupAccepted(before: TileScore[], after: TileScore[]): boolean {
  'worklet';
  const { residualRatio, tintReduction, hasArtifacts } = compareScores(before, after);
  return tintReduction >= MIN_TINT_REDUCTION && residualRatio < 1 && !hasArtifacts;
}
