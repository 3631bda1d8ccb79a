import { detectCircle } from '@/lib/eyepiece/detectCircle';
import type { CircleSearchImage } from '@/lib/eyepiece/sampleCircleSearch';
import type { Circle } from '@/lib/geometry/circle';
import { computeArea, denormalizeRect, FULL_FRAME, type Point, type Rect, type Size } from '@/lib/geometry/rect';
import { getVisibleBounds } from '@/lib/geometry/visibleCircle';
import type { FilePath } from '@/lib/services/fileSystem';

import { findEdgePoints, type PreviewGeometry } from './analysis/findEdgePoints';
import { decodeRgbaImage, type SkiaApi } from './skia/images';
import type { SkiaHost } from './skia/skiaHost';

/** The size for which `detectCircle` is tuned. */
const CIRCLE_PREVIEW_PIXEL_COUNT = 120 * 160;
const EDGE_PREVIEW_PIXEL_COUNT = 220 * 220;
const UNBOUNDED_CIRCLE: Circle = { cx: 0.5, cy: 0.5, r: 1000 };

function decodeCircleSearchImage(skia: SkiaApi, previewBytes: Uint8Array): CircleSearchImage {
  'worklet';
  const { pixels, size } = decodeRgbaImage(skia, previewBytes);
  // Green approximates luma.
  return { luma: new Uint8Array(computeArea(size)).map((_, index) => pixels[4 * index + 1]), size };
}

function findPreviewEdgePoints(skia: SkiaApi, previewBytes: Uint8Array, geometry: PreviewGeometry): Point[] {
  'worklet';
  return findEdgePoints(decodeRgbaImage(skia, previewBytes), geometry);
}

function scaleToPixelCount(size: Size, pixelCount: number): Size {
  const scale = Math.sqrt(pixelCount / computeArea(size));
  return { width: Math.ceil(size.width * scale), height: Math.ceil(size.height * scale) };
}

function getPixelRegion(normalizedRect: Rect, photoSize: Size): Rect {
  const { x, y, width, height } = denormalizeRect(normalizedRect, photoSize);
  return { x: Math.floor(x), y: Math.floor(y), width: Math.floor(width), height: Math.floor(height) };
}

/** The circle comes from the photo, because the stored one may have changed since the capture. */
async function locateCircle(host: SkiaHost, path: FilePath, photoSize: Size): Promise<Circle> {
  const previewSize = scaleToPixelCount(photoSize, CIRCLE_PREVIEW_PIXEL_COUNT);
  const previewBytes = await host.createPreview(path, getPixelRegion(FULL_FRAME, photoSize), previewSize);
  const detection = detectCircle(await host.runTask(decodeCircleSearchImage, previewBytes));
  return detection.status === 'found' ? detection.circle : UNBOUNDED_CIRCLE;
}

/** Returns points on the strongest edges inside the photo's eyepiece circle, strongest first. */
export async function locateEdges(host: SkiaHost, path: FilePath, photoSize: Size): Promise<Point[]> {
  const circle = await locateCircle(host, path, photoSize);
  const region = getPixelRegion(getVisibleBounds(circle, photoSize) ?? FULL_FRAME, photoSize);
  const previewBytes = await host.createPreview(path, region, scaleToPixelCount(region, EDGE_PREVIEW_PIXEL_COUNT));
  return host.runTask(findPreviewEdgePoints, previewBytes, { photoSize, circle, region });
}
