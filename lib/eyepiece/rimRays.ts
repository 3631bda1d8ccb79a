import type { Point } from '@/lib/geometry/rect';

import type { CircleSearchImage } from './sampleCircleSearch';

const RAY_COUNT = 96;

/** A shorter dark run is a twig or a shadow, unless it reaches the edge of the frame. */
const MIN_DARK_RUN_PX = 8;

/** Unit vectors in angular order. */
export const RAY_DIRECTIONS: Point[] = Array.from({ length: RAY_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / RAY_COUNT;
  return { x: Math.cos(angle), y: Math.sin(angle) };
});

/** `levels` holds the luma at each pixel of distance from `origin` to the edge of the frame. */
export type Ray = { origin: Point; direction: Point; levels: number[] };

export function getRayPoint({ origin, direction }: Ray, distancePx: number): Point {
  return { x: origin.x + direction.x * distancePx, y: origin.y + direction.y * distancePx };
}

export function castRays({ luma, size: { width, height } }: CircleSearchImage, origin: Point): Ray[] {
  return RAY_DIRECTIONS.map((direction) => {
    const levels: number[] = [];
    for (let { x, y } = origin; x >= 0 && x < width && y >= 0 && y < height; x += direction.x, y += direction.y) {
      levels.push(luma[(y | 0) * width + (x | 0)]);
    }
    return { origin, direction, levels };
  });
}

/** Returns each point at which the ray falls to `threshold` and stays there. */
export function findRimPoints(ray: Ray, threshold: number): Point[] {
  const { levels } = ray;
  const points: Point[] = [];
  let lastLitIndex = -1;
  for (let index = 0; index < levels.length; index++) {
    if (levels[index] <= threshold) continue;
    if (lastLitIndex >= 0 && index - lastLitIndex > MIN_DARK_RUN_PX) points.push(getRayPoint(ray, lastLitIndex + 0.5));
    lastLitIndex = index;
  }
  if (lastLitIndex >= 0 && lastLitIndex < levels.length - 1) points.push(getRayPoint(ray, lastLitIndex + 0.5));
  return points;
}
