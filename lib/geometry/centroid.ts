import type { Point } from './rect';

export function computeCentroid(points: Point[]): Point {
  'worklet';
  return {
    x: points.reduce((sum, point) => sum + point.x, 0) / points.length,
    y: points.reduce((sum, point) => sum + point.y, 0) / points.length,
  };
}
