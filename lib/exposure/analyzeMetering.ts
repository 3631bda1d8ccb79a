import { getCircleBounds, type Circle } from '@/lib/geometry/circle';
import type { Rect, Size } from '@/lib/geometry/rect';
import { getVisibleBounds, scaleRadius } from '@/lib/geometry/visibleCircle';
import type { CameraFrame } from '@/lib/services/cameraFrame';

import {
  measureBrightness,
  measureNeutrals,
  type Brightness,
  type ColorShift,
  type Neutrals,
  type PixelSpan,
} from './patchStatistics';

const PATCH_SIZE = 40;

/** Excludes the rim, which is dim and colour-fringed, and tolerates a slightly misplaced circle. */
const METERED_RADIUS_RATIO = 0.9;

/** `colorCorrection` is the shift that the white balance loop has applied to the frame. */
export type MeteringRequest = { circle: Circle; colorCorrection: ColorShift };

export type MeteringAnalysis = { brightness: Brightness; neutrals: Neutrals | null };

/** Lists, row by row, the pixels inside `circle` of a patch that shows `region`. */
function listCircleSpans(circle: Circle, region: Rect, frameSize: Size): PixelSpan[] {
  'worklet';
  const bounds = getCircleBounds(circle, frameSize);
  const centerColumn = ((circle.cx - region.x) / region.width) * PATCH_SIZE;
  const radiusColumns = (bounds.width / 2 / region.width) * PATCH_SIZE;
  const spans: PixelSpan[] = [];
  for (let row = 0; row < PATCH_SIZE; row++) {
    const offsetRadii = (region.y + ((row + 0.5) / PATCH_SIZE) * region.height - circle.cy) / (bounds.height / 2);
    const halfChord = radiusColumns * Math.sqrt(Math.max(0, 1 - offsetRadii * offsetRadii));
    const start = row * PATCH_SIZE + Math.max(0, Math.round(centerColumn - halfChord));
    const end = row * PATCH_SIZE + Math.min(PATCH_SIZE, Math.round(centerColumn + halfChord));
    if (end > start) spans.push({ start, end });
  }
  return spans;
}

/** Returns `null` when the circle is outside the frame. */
export function analyzeMetering(frame: CameraFrame, request: MeteringRequest): MeteringAnalysis | null {
  'worklet';
  const circle = scaleRadius(request.circle, METERED_RADIUS_RATIO);
  const region = getVisibleBounds(circle, frame.size);
  if (region === null) return null;
  const spans = listCircleSpans(circle, region, frame.size);
  if (spans.length === 0) return null;

  const rgb = frame.sampleRegion(region, { width: PATCH_SIZE, height: PATCH_SIZE }, 'rgb', 0);
  return { brightness: measureBrightness(rgb, spans), neutrals: measureNeutrals(rgb, spans, request.colorCorrection) };
}
