import { getCircleBounds, type Circle } from '@/lib/geometry/circle';
import {
  computeArea,
  computeIntersectionOverUnion,
  FULL_FRAME,
  intersectRects,
  type Rect,
  type Size,
} from '@/lib/geometry/rect';
import { scaleRadius } from '@/lib/geometry/visibleCircle';

import type { SharpnessRequest } from './analyzeSharpness';

/** A square with this half-side, in radii, has its corners at 0.85 radii, clear of the rim. */
const INNER_SQUARE_SCALE = 0.6;

/** The region is kept while it overlaps its target this much, so that box jitter does not change the score. */
const MIN_REGION_OVERLAP = 0.7;

type Scene = { birdBox: Rect | null; circle: Circle; frameSize: Size };

function createSharpnessRequest({ birdBox, circle, frameSize }: Scene): SharpnessRequest {
  const birdRegion = birdBox && intersectRects(birdBox, FULL_FRAME);
  if (birdRegion !== null && computeArea(birdRegion) > 0) return { subject: 'bird', region: birdRegion };
  const innerSquare = getCircleBounds(scaleRadius(circle, INNER_SQUARE_SCALE), frameSize);
  const region = intersectRects(innerSquare, FULL_FRAME);
  return { subject: 'circle', region: computeArea(region) > 0 ? region : FULL_FRAME };
}

/** Returns `previous` itself while it still fits the scene. */
export function updateSharpnessRequest(previous: SharpnessRequest | null, scene: Scene): SharpnessRequest {
  const request = createSharpnessRequest(scene);
  if (previous?.subject !== request.subject) return request;
  return computeIntersectionOverUnion(previous.region, request.region) >= MIN_REGION_OVERLAP ? previous : request;
}
