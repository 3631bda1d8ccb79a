import type { Size } from '@/lib/geometry/rect';

export function createCanvasContext(size: Size): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width: size.width, height: size.height });
  return canvas.getContext('2d', { alpha: false, willReadFrequently: true })!;
}
