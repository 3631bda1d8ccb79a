import { denormalizeRect, type Rect, type Size } from '@/lib/geometry/rect';
import { rotateSize } from '@/lib/geometry/rotation';
import type { CameraFrame, PixelFormat } from '@/lib/services/cameraFrame';

/** The members that an `HTMLCanvasElement`, an `OffscreenCanvas` and a canvas of @napi-rs/canvas have in common. */
export type Canvas = Size & { getContext(type: '2d', options?: object): unknown };

export type CanvasFactory = (width: number, height: number) => Canvas;

const MAX_OUTPUT_SIZE = 2048;
const REGION_TOLERANCE = 1e-6;

/** Rejects what the phone's sampler rejects, so that such a call also fails in tests. */
function validateArguments(region: Rect, outputSize: Size): void {
  const { x, y, width, height } = region;
  const overflow = Math.max(-x, -y, x + width - 1, y + height - 1);
  if (!(width > 0 && height > 0 && overflow <= REGION_TOLERANCE)) {
    throw new Error(`region must be non-empty and inside the frame, received ${JSON.stringify(region)}`);
  }
  const sides = [outputSize.width, outputSize.height];
  if (!sides.every((side) => Number.isInteger(side) && side >= 1 && side <= MAX_OUTPUT_SIZE)) {
    throw new Error(`outputSize must be integers 1-${MAX_OUTPUT_SIZE}, received ${sides.join(' x ')}`);
  }
}

function convertPixels(rgba: Uint8ClampedArray, pixelFormat: PixelFormat): Uint8Array {
  const pixelCount = rgba.length / 4;
  const pixels = new Uint8Array(pixelFormat === 'rgb' ? pixelCount * 3 : pixelCount);
  for (let index = 0; index < pixelCount; index++) {
    const red = rgba[index * 4];
    const green = rgba[index * 4 + 1];
    const blue = rgba[index * 4 + 2];
    if (pixelFormat === 'luma') {
      pixels[index] = 0.299 * red + 0.587 * green + 0.114 * blue + 0.5;
    } else {
      pixels[index * 3] = red;
      pixels[index * 3 + 1] = green;
      pixels[index * 3 + 2] = blue;
    }
  }
  return pixels;
}

/** Wraps the current content of `source` as a `CameraFrame`. */
export function createCanvasFrame(source: Canvas, timestampMs: number, createCanvas: CanvasFactory): CameraFrame {
  const size = { width: source.width, height: source.height };

  function createContext({ width, height }: Size): CanvasRenderingContext2D {
    return createCanvas(width, height).getContext('2d', { willReadFrequently: true }) as CanvasRenderingContext2D;
  }

  return {
    size,
    timestampMs,
    sampleRegion(region, outputSize, pixelFormat, rotation) {
      validateArguments(region, outputSize);
      const target = rotateSize(outputSize, rotation);
      let image = source as CanvasImageSource;
      let crop = denormalizeRect(region, size);

      // Bilinear filtering averages only up to a reduction of 2, so a larger one is made in steps.
      while (crop.width > 2 * target.width || crop.height > 2 * target.height) {
        const width = Math.max(target.width, Math.ceil(crop.width / 2));
        const height = Math.max(target.height, Math.ceil(crop.height / 2));
        const step = createContext({ width, height });
        step.drawImage(image, crop.x, crop.y, crop.width, crop.height, 0, 0, width, height);
        image = step.canvas;
        crop = { x: 0, y: 0, width, height };
      }

      const output = createContext(outputSize);
      output.translate(outputSize.width / 2, outputSize.height / 2);
      output.rotate((rotation * Math.PI) / 180);
      output.translate(-target.width / 2, -target.height / 2);
      output.drawImage(image, crop.x, crop.y, crop.width, crop.height, 0, 0, target.width, target.height);
      return convertPixels(output.getImageData(0, 0, outputSize.width, outputSize.height).data, pixelFormat);
    },
  };
}
