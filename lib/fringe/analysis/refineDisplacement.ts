import type { ChannelDisplacement } from '@/lib/fringe/aberration';
import { computeCentroid } from '@/lib/geometry/centroid';
import type { Point } from '@/lib/geometry/rect';

import { NOISE_VARIANCE, type ChannelMeasurement } from './measureTile';

type Vector3 = number[];

/** Keeps a parameter where it is when no tile constrains it, as with edges that all run one way. */
const DAMPING = 2;

function computeDeterminant(a: Vector3, b: Vector3, c: Vector3): number {
  'worklet';
  return a[0] * (b[1] * c[2] - b[2] * c[1]) - a[1] * (b[0] * c[2] - b[2] * c[0]) + a[2] * (b[0] * c[1] - b[1] * c[0]);
}

/** Solves a 3 x 3 system, given by its columns, with Cramer's rule. */
function solveLinearSystem([a, b, c]: Vector3[], rightSide: Vector3): Vector3 {
  'worklet';
  const determinant = computeDeterminant(a, b, c);
  return [
    computeDeterminant(rightSide, b, c) / determinant,
    computeDeterminant(a, rightSide, c) / determinant,
    computeDeterminant(a, b, rightSide) / determinant,
  ];
}

/**
 * One Gauss-Newton step. `measurements` are of the tiles at `centers`, sampled `spacingPx` apart with `displacement`
 * already removed. A tile's weight is the inverse of its residual, so tiles with real colour detail count little.
 */
export function refineDisplacement(
  displacement: ChannelDisplacement,
  measurements: ChannelMeasurement[],
  centers: Point[],
  spacingPx: number,
): ChannelDisplacement {
  'worklet';
  const centroid = computeCentroid(centers);
  const spreadPx = Math.max(...centers.map((center) => Math.hypot(center.x - centroid.x, center.y - centroid.y)));

  // Normal equations for the step at a tile: (x + s * u, y + s * v), where (u, v) is its normalized position.
  const sums = { xx: DAMPING, yy: DAMPING, ss: DAMPING, xy: 0, xs: 0, ys: 0, x: 0, y: 0, s: 0 };
  measurements.forEach(({ residualVariance, xx, xy, yy, x, y }, index) => {
    const weight = 1 / (residualVariance + NOISE_VARIANCE);
    const u = (centers[index].x - centroid.x) / spreadPx;
    const v = (centers[index].y - centroid.y) / spreadPx;
    sums.xx += weight * xx;
    sums.xy += weight * xy;
    sums.yy += weight * yy;
    sums.xs += weight * (xx * u + xy * v);
    sums.ys += weight * (xy * u + yy * v);
    sums.ss += weight * (xx * u * u + 2 * xy * u * v + yy * v * v);
    sums.x += weight * x;
    sums.y += weight * y;
    sums.s += weight * (x * u + y * v);
  });
  const columns = [
    [sums.xx, sums.xy, sums.xs],
    [sums.xy, sums.yy, sums.ys],
    [sums.xs, sums.ys, sums.ss],
  ];
  const [stepX, stepY, stepS] = solveLinearSystem(columns, [sums.x, sums.y, sums.s]);

  const scaleStep = (stepS * spacingPx) / spreadPx;
  return {
    scale: displacement.scale + scaleStep,
    offset: {
      x: displacement.offset.x + stepX * spacingPx - scaleStep * centroid.x,
      y: displacement.offset.y + stepY * spacingPx - scaleStep * centroid.y,
    },
  };
}
