import sharp from 'sharp';

import { loadSkia } from '@/dev/imaging/nodeSkiaHost';
import { decodeImage, readRgbaImage } from '@/lib/fringe/skia/images';
import { renderTile } from '@/lib/fringe/skia/renderTile';
import { addAberration } from '@/scripts/benchmarks/fringe/addAberration';
import { computeEdgeChromaError, listEdgeOffsets } from '@/scripts/benchmarks/fringe/metrics';
import { decodeRgbImage, encodeCameraJpeg } from '@/scripts/benchmarks/fringe/rgbImage';

import { openRgbImage } from './jpegFixtures';

/** Test photos are small, so the aberration is stronger than a scope's in order to give fringes of 1-2 px. */
export const STRONG_ABERRATION = { redMagnification: 1.015, blueMagnification: 0.985, axis: { x: 0.4, y: 0.6 } };

/** Returns a 4:3 image of overlapping discs in natural colours, with no aberration of its own. */
export async function createCleanPhoto(width = 280) {
  const colors = ['#2b2622', '#d8d4c8', '#6b5a44', '#9fb0c0', '#4d5c3a', '#b8a582', '#707070'];
  const discs = Array.from({ length: 140 }, (_, index) => {
    const [x, y] = [(index * 173.1) % 280, (index * 87.3) % 210];
    return `<circle cx="${x}" cy="${y}" r="${8 + (index % 13)}" fill="${colors[index % colors.length]}"/>`;
  });
  const svg = `<svg width="${width}" height="${0.75 * width}" viewBox="0 0 280 210">${discs.join('')}</svg>`;
  return decodeRgbImage(await sharp(Buffer.from(svg)).flatten({ background: '#888' }).blur(0.8).png().toBuffer());
}

export function encodeFringedJpeg(image) {
  return encodeCameraJpeg(addAberration(image, STRONG_ABERRATION));
}

/** `getColor(x, y)` returns `[red, green, blue]`. */
export function createRgbImage(width, height, getColor) {
  const pixels = new Uint8Array(3 * width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) pixels.set(getColor(x, y), 3 * (y * width + x));
  }
  return { pixels, width, height };
}

export function getPixel({ pixels, width }, x, y) {
  return [...pixels.subarray(3 * (y * width + x), 3 * (y * width + x + 1))];
}

/** Returns the fraction of the edge chroma error of `fringedBytes` that is absent from `correctedBytes`. */
export async function computeRemovedErrorFraction(clean, fringedBytes, correctedBytes) {
  const edgeOffsets = listEdgeOffsets(clean);
  const measureError = async (bytes) => computeEdgeChromaError(await decodeRgbImage(bytes), clean, edgeOffsets);
  return 1 - (await measureError(correctedBytes)) / (await measureError(fringedBytes));
}

/** Runs `passes` over `image` with no JPEG loss and no scoring. */
export async function renderPasses(image, passes, tiles = [{ x: 0, y: 0, width: image.width, height: image.height }]) {
  const skia = await loadSkia();
  const source = decodeImage(skia, await openRgbImage(image).png().toBuffer());
  const target = skia.Surface.Make(image.width, image.height);
  for (const tile of tiles) renderTile(skia, { source, passes, target }, tile);
  const { pixels } = readRgbaImage(target.makeImageSnapshot());
  return { ...image, pixels: pixels.filter((_, index) => index % 4 !== 3) };
}
