import { computeCentroid } from '@/lib/geometry/centroid';
import type { Point } from '@/lib/geometry/rect';

const HYPOTHESIS_COUNT = 36;
const INLIER_TOLERANCE_PX = 1.5;

/** Index spacings of the three points of a hypothesis, as fractions of the list: a whole rim, a half and a third. */
const SPACING_RATIOS = [1 / 3, 1 / 5, 1 / 8];

export type PixelCircle = Point & { radius: number };
export type CircleFit = { circle: PixelCircle; inlierCount: number };

/** Algebraic least-squares fit. Collinear points give a non-finite circle, which has no inliers. */
function fitLeastSquares(points: Point[]): PixelCircle {
  const centroid = computeCentroid(points);
  const sums = { xx: 0, xy: 0, yy: 0, xNorm: 0, yNorm: 0 };
  for (const point of points) {
    const x = point.x - centroid.x;
    const y = point.y - centroid.y;
    sums.xx += x * x;
    sums.xy += x * y;
    sums.yy += y * y;
    sums.xNorm += x * (x * x + y * y);
    sums.yNorm += y * (x * x + y * y);
  }
  const divisor = 2 * (sums.xx * sums.yy - sums.xy * sums.xy);
  const x = (sums.xNorm * sums.yy - sums.yNorm * sums.xy) / divisor;
  const y = (sums.yNorm * sums.xx - sums.xNorm * sums.xy) / divisor;
  return {
    x: centroid.x + x,
    y: centroid.y + y,
    radius: Math.sqrt(x * x + y * y + (sums.xx + sums.yy) / points.length),
  };
}

function selectInliers(points: Point[], { x, y, radius }: PixelCircle): Point[] {
  const minSquaredDistance = (radius - INLIER_TOLERANCE_PX) ** 2;
  const maxSquaredDistance = (radius + INLIER_TOLERANCE_PX) ** 2;
  return points.filter((point) => {
    const squaredDistance = (point.x - x) * (point.x - x) + (point.y - y) * (point.y - y);
    return squaredDistance > minSquaredDistance && squaredDistance < maxSquaredDistance;
  });
}

/** RANSAC with evenly spaced samples, so that results repeat. `points` must be in angular order. */
export function fitCircle(points: Point[]): CircleFit | null {
  if (points.length < 3) return null;
  let bestInliers: Point[] = [];
  for (let index = 0; index < HYPOTHESIS_COUNT; index++) {
    const spacingRatio = SPACING_RATIOS[index % SPACING_RATIOS.length];
    const sample = [0, 1, 2].map(
      (step) => points[Math.floor((index / HYPOTHESIS_COUNT + step * spacingRatio) * points.length) % points.length],
    );
    const inliers = selectInliers(points, fitLeastSquares(sample));
    if (inliers.length > bestInliers.length) bestInliers = inliers;
  }
  const inliers = selectInliers(points, fitLeastSquares(bestInliers));
  return inliers.length < 3 ? null : { circle: fitLeastSquares(inliers), inlierCount: inliers.length };
}
