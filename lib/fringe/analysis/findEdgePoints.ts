import type { RgbaImage } from '@/lib/fringe/skia/images';
import { computeRadialDistance, type Circle } from '@/lib/geometry/circle';
import type { Point, Rect, Size } from '@/lib/geometry/rect';

import { FINEST_SPACING_PX, TILE_SAMPLE_COUNT } from './measureTile';

/** `region` is the part of the photo, in pixels, that the preview shows. */
export type PreviewGeometry = { photoSize: Size; circle: Circle; region: Rect };

type Edge = Point & { squaredGradient: number };

const MAX_POINT_COUNT = 240;
const MAX_CANDIDATE_COUNT = 3 * MAX_POINT_COUNT;
/** Each square cell of the preview yields at most one point. Large cells spread the points over the photo. */
const LARGE_CELL_SIDE = 4;
/** A distant bird against a plain sky covers too few large cells. */
const SMALL_CELL_SIDE = 2;
const MIN_LARGE_CELL_POINT_COUNT = 60;
/** In green levels across two preview pixels. */
const MIN_GRADIENT = 16;
/** The rim is the eyepiece's field stop, whose colour fringe is not that of the scene. */
const MAX_RADIAL_DISTANCE = 0.88;
const TILE_SIDE_PX = FINEST_SPACING_PX * TILE_SAMPLE_COUNT;

function findStrongestEdge({ pixels, size }: RgbaImage, left: number, top: number, cellSide: number): Edge {
  'worklet';
  const rowLength = 4 * size.width;
  const edge = { x: left, y: top, squaredGradient: 0 };
  for (let y = top; y < top + cellSide; y++) {
    for (let x = left, index = y * rowLength + 4 * left + 1; x < left + cellSide; x++, index += 4) {
      const gradientX = pixels[index + 4] - pixels[index - 4];
      const gradientY = pixels[index + rowLength] - pixels[index - rowLength];
      const squaredGradient = gradientX * gradientX + gradientY * gradientY;
      if (squaredGradient <= edge.squaredGradient) continue;
      edge.x = x;
      edge.y = y;
      edge.squaredGradient = squaredGradient;
    }
  }
  return edge;
}

/** Rounds to even coordinates, which lie on the JPEG's chroma grid. */
function mapPreviewPointToPhoto(point: Point, previewSize: Size, region: Rect): Point {
  'worklet';
  return {
    x: 2 * Math.round((region.x + ((point.x + 0.5) * region.width) / previewSize.width) / 2),
    y: 2 * Math.round((region.y + ((point.y + 0.5) * region.height) / previewSize.height) / 2),
  };
}

function listEdgesInCircle(
  preview: RgbaImage,
  { photoSize, circle, region }: PreviewGeometry,
  cellSide: number,
): Edge[] {
  'worklet';
  const edges: Edge[] = [];
  for (let top = 1; top + cellSide < preview.size.height; top += cellSide) {
    for (let left = 1; left + cellSide < preview.size.width; left += cellSide) {
      const edge = findStrongestEdge(preview, left, top, cellSide);
      if (edge.squaredGradient < MIN_GRADIENT ** 2) continue;
      const { x, y } = mapPreviewPointToPhoto(edge, preview.size, region);
      const distance = computeRadialDistance(circle, { x: x / photoSize.width, y: y / photoSize.height }, photoSize);
      if (distance <= MAX_RADIAL_DISTANCE) edges.push({ x, y, squaredGradient: edge.squaredGradient });
    }
  }
  return edges;
}

function selectSeparatePoints(edges: Edge[]): Point[] {
  'worklet';
  const candidates = [...edges]
    .sort((first, second) => second.squaredGradient - first.squaredGradient)
    .slice(0, MAX_CANDIDATE_COUNT);
  const points: Point[] = [];
  for (const { x, y } of candidates) {
    if (points.some((point) => Math.abs(point.x - x) < TILE_SIDE_PX && Math.abs(point.y - y) < TILE_SIDE_PX)) continue;
    points.push({ x, y });
    if (points.length === MAX_POINT_COUNT) break;
  }
  return points;
}

/** Returns photo points on the strongest edges inside the circle, strongest first. Their tiles do not overlap. */
export function findEdgePoints(preview: RgbaImage, geometry: PreviewGeometry): Point[] {
  'worklet';
  const points = selectSeparatePoints(listEdgesInCircle(preview, geometry, LARGE_CELL_SIDE));
  if (points.length >= MIN_LARGE_CELL_POINT_COUNT) return points;
  return selectSeparatePoints(listEdgesInCircle(preview, geometry, SMALL_CELL_SIDE));
}
