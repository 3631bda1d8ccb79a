import type { Point } from '@/lib/geometry/rect';

import type { PositionScorer } from './boxSums';

/** Returns the best of every second position up to `lastPosition`, on the checkerboard that includes `start`. */
export function scanPositions(computeScore: PositionScorer, lastPosition: Point, start: Point): Point {
  'worklet';
  let bestPosition = start;
  let bestScore = -Infinity;
  for (let y = 0; y <= lastPosition.y; y++) {
    for (let x = (y + start.x + start.y) % 2; x <= lastPosition.x; x += 2) {
      const score = computeScore(x, y);
      if (score <= bestScore) continue;
      bestScore = score;
      bestPosition = { x, y };
    }
  }
  return bestPosition;
}

/** Returns the offset, -0.5 to 0.5, of the vertex of the parabola through a maximum and its two neighbours. */
function interpolatePeak(before: number, peak: number, after: number): number {
  'worklet';
  const curvature = 2 * peak - before - after;
  return curvature > 0 && curvature < Infinity ? (after - before) / (2 * curvature) : 0;
}

/** Hill-climbs from `start` to a local maximum, and returns its score and its position to a fraction of a cell. */
export function findLocalPeak(
  computeScore: PositionScorer,
  lastPosition: Point,
  start: Point,
): { position: Point; score: number } {
  'worklet';
  let { x, y } = start;
  let score = computeScore(x, y);
  while (true) {
    const left = x > 0 ? computeScore(x - 1, y) : -Infinity;
    const right = x < lastPosition.x ? computeScore(x + 1, y) : -Infinity;
    const above = y > 0 ? computeScore(x, y - 1) : -Infinity;
    const below = y < lastPosition.y ? computeScore(x, y + 1) : -Infinity;
    const neighborScore = Math.max(left, right, above, below);
    const hasHigherNeighbor = neighborScore > score;
    if (!hasHigherNeighbor) {
      return {
        position: { x: x + interpolatePeak(left, score, right), y: y + interpolatePeak(above, score, below) },
        score,
      };
    }
    score = neighborScore;
    if (score === left) x -= 1;
    else if (score === right) x += 1;
    else if (score === above) y -= 1;
    else y += 1;
  }
}
