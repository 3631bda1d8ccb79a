const BACKGROUND_LUMA = 60;
export const BIRD_LUMA = 230;
const ROW_PADDING = 16;

/** Centred at (0.75, 0.4) of the landscape buffer. */
const BIRD_BOUNDS = { left: 0.675, right: 0.825, top: 0.3, bottom: 0.5 };

/** Maps a point of the rotated output back to the crop. Both are normalized. */
const INVERSE_ROTATIONS = {
  0: (x, y) => ({ x, y }),
  90: (x, y) => ({ x: y, y: 1 - x }),
  180: (x, y) => ({ x: 1 - x, y: 1 - y }),
  270: (x, y) => ({ x: 1 - y, y: x }),
};

function createPlane(bytes, bytesPerRow, width) {
  return { bytesPerRow, width, getPixelBuffer: () => bytes.buffer };
}

/** The planes of a grey frame with one bright rectangle as the bird, described as VisionCamera does on `os`. */
export function createFakePlanes(os, { width, height }) {
  const rowStride = width + ROW_PADDING;
  const luma = new Uint8Array(rowStride * height).fill(BACKGROUND_LUMA);
  for (let y = Math.round(BIRD_BOUNDS.top * height); y < BIRD_BOUNDS.bottom * height; y++) {
    luma.fill(BIRD_LUMA, y * rowStride + BIRD_BOUNDS.left * width, y * rowStride + BIRD_BOUNDS.right * width);
  }
  const createChromaPlane = (planeWidth) =>
    createPlane(new Uint8Array((rowStride * height) / 2).fill(128), rowStride, planeWidth);
  if (os === 'ios') return [createPlane(luma, rowStride, width), createChromaPlane(width / 2)];
  return [createPlane(luma, rowStride, rowStride), createChromaPlane(rowStride / 2), createChromaPlane(rowStride / 2)];
}

/** Stands in for the C++ sampler: nearest-neighbour, and grey. */
export function sampleNearestPixels({ width, height, yPlane }, region, outputSize, pixelFormat, rotation) {
  const luma = new Uint8Array(yPlane.buffer);
  const channelCount = pixelFormat === 'rgb' ? 3 : 1;
  const output = new Uint8Array(outputSize.width * outputSize.height * channelCount);
  const mapToCrop = INVERSE_ROTATIONS[rotation];
  let outputIndex = 0;
  for (let y = 0; y < outputSize.height; y++) {
    for (let x = 0; x < outputSize.width; x++) {
      const cropPoint = mapToCrop((x + 0.5) / outputSize.width, (y + 0.5) / outputSize.height);
      const column = ((region.x + cropPoint.x * region.width) * width) | 0;
      const row = ((region.y + cropPoint.y * region.height) * height) | 0;
      for (let channel = 0; channel < channelCount; channel++) {
        output[outputIndex++] = luma[row * yPlane.rowStride + column];
      }
    }
  }
  return output;
}

/** A `Detector.detect` that returns the bounds of the bird's pixels in its input. */
export async function detectBirdPixels(rgb) {
  const firstIndex = rgb.indexOf(BIRD_LUMA) / 3;
  const lastIndex = (rgb.lastIndexOf(BIRD_LUMA) - 2) / 3;
  if (firstIndex < 0) return [];
  const [left, top] = [firstIndex % 300, Math.floor(firstIndex / 300)];
  const [right, bottom] = [(lastIndex % 300) + 1, Math.floor(lastIndex / 300) + 1];
  const box = { x: left / 300, y: top / 300, width: (right - left) / 300, height: (bottom - top) / 300 };
  return [{ box, confidence: 0.9 }];
}
