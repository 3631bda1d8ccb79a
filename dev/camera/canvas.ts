import type { Size } from '@/lib/geometry/rect';

export function createCanvasContext(size: Size): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width: size.width, height: size.height });
  return canvas.getContext('2d', { alpha: false, willReadFrequently: true })!;
}

/** Synchronous, because `toBlob` runs in idle time, and the simulated camera can leave none for seconds. */
export function encodeJpeg(canvas: HTMLCanvasElement, quality = 0.95): Uint8Array {
  const [, base64] = canvas.toDataURL('image/jpeg', quality).split(',');
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}
