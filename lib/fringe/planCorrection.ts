import type { SkImage } from '@shopify/react-native-skia';

import type { Point } from '@/lib/geometry/rect';

import { createAlignmentPass } from './alignmentPass';
import { isAlignmentAccepted, isCleanupAccepted } from './analysis/acceptPass';
import { estimateAberration } from './analysis/estimateAberration';
import { scoreFringes } from './analysis/scoreFringes';
import { createCleanupPass } from './cleanupPass';
import { getBounds, type SkiaApi } from './skia/images';
import type { ShaderPass } from './skia/shaderPass';

const MIN_EDGE_POINT_COUNT = 18;
/** Every third edge point is withheld from the fit and used for scoring. */
const VALIDATION_INTERVAL = 3;
/** A fit that displaces a channel by more than this fraction of the long side does not describe a lens. */
const MAX_DISPLACEMENT_RATIO = 0.015;

/** Returns the passes that improve `photo`, in order. None means that the photo stays unchanged. */
export function planCorrection(skia: SkiaApi, photo: SkImage, edgePoints: Point[]): ShaderPass[] {
  'worklet';
  if (edgePoints.length < MIN_EDGE_POINT_COUNT) return [];
  const fitPoints = edgePoints.filter((_, index) => index % VALIDATION_INTERVAL !== 0);
  const validationPoints = edgePoints.filter((_, index) => index % VALIDATION_INTERVAL === 0);

  const bounds = getBounds(photo);
  const alignmentPass = createAlignmentPass(estimateAberration(skia, photo, fitPoints), bounds);
  const isFitPlausible = alignmentPass.sampleRadiusPx <= MAX_DISPLACEMENT_RATIO * Math.max(bounds.width, bounds.height);
  const originalScores = scoreFringes(skia, photo, [], validationPoints);
  const alignedScores = scoreFringes(skia, photo, [alignmentPass], validationPoints);
  const isAligned = isFitPlausible && isAlignmentAccepted(originalScores, alignedScores);
  const passes = isAligned ? [alignmentPass] : [];

  const passesWithCleanup = [...passes, createCleanupPass(bounds)];
  const cleanedScores = scoreFringes(skia, photo, passesWithCleanup, validationPoints);
  return isCleanupAccepted(isAligned ? alignedScores : originalScores, cleanedScores) ? passesWithCleanup : passes;
}
