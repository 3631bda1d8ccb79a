import type { Rect } from '@/lib/geometry/rect';
import type { CameraFrame } from '@/lib/services/cameraFrame';

const PATCH_SIDE_PX = 72;

export type SharpnessSubject = 'bird' | 'circle';

/** `region` is in frame space and lies inside the frame. */
export type SharpnessRequest = { subject: SharpnessSubject; region: Rect };

/** A `score` is comparable only with scores of the same `subject` in nearby frames. */
export type SharpnessAnalysis = { subject: SharpnessSubject; score: number };

/**
 * Returns the geometric mean of the horizontal and vertical second-derivative energies. Scope shake blurs along one
 * axis, which lowers a product more than it lowers a sum.
 */
function computeSharpness(luma: Uint8Array, sidePx: number): number {
  'worklet';
  let horizontalEnergy = 0;
  let verticalEnergy = 0;
  for (let rowIndex = 1; rowIndex < sidePx - 1; rowIndex++) {
    const rowEnd = (rowIndex + 1) * sidePx - 1;
    for (let index = rowIndex * sidePx + 1; index < rowEnd; index++) {
      const doubledCenter = 2 * luma[index];
      const horizontal = luma[index - 1] + luma[index + 1] - doubledCenter;
      const vertical = luma[index - sidePx] + luma[index + sidePx] - doubledCenter;
      horizontalEnergy += horizontal * horizontal;
      verticalEnergy += vertical * vertical;
    }
  }
  return Math.sqrt(horizontalEnergy * verticalEnergy) / luma.length;
}

export function analyzeSharpness(frame: CameraFrame, request: SharpnessRequest): SharpnessAnalysis {
  'worklet';
  const luma = frame.sampleRegion(request.region, { width: PATCH_SIDE_PX, height: PATCH_SIDE_PX }, 'luma', 0);
  return { subject: request.subject, score: computeSharpness(luma, PATCH_SIDE_PX) };
}
