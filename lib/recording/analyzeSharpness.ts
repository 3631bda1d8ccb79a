import type { Rect } from '@/lib/geometry/rect';
import type { CameraFrame } from '@/lib/services/cameraFrame';

/** A few lines of a large patch cost the same as all of a small one, and still show a blur of 3 px in 1080p. */
const PATCH_SIDE_PX = 288;
const LINE_SPACING_PX = 16;

export type SharpnessSubject = 'bird' | 'circle';

/** `region` is in frame space and lies inside the frame. */
export type SharpnessRequest = { subject: SharpnessSubject; region: Rect };

/** A `score` is comparable only with scores of the same `subject` in nearby frames. */
export type SharpnessAnalysis = { subject: SharpnessSubject; score: number };

/** Sums the squared second differences of `sampleCount` samples that are `stride` apart. */
function computeLineEnergy(luma: Uint8Array, startIndex: number, stride: number, sampleCount: number): number {
  'worklet';
  const endIndex = startIndex + sampleCount * stride;
  let energy = 0;
  let previous = luma[startIndex];
  let current = luma[startIndex + stride];
  for (let index = startIndex + 2 * stride; index < endIndex; index += stride) {
    const next = luma[index];
    const secondDifference = previous + next - 2 * current;
    energy += secondDifference * secondDifference;
    previous = current;
    current = next;
  }
  return energy;
}

/**
 * Returns the geometric mean of the horizontal and vertical second-derivative energies. Scope shake blurs along one
 * axis, which lowers a product more than it lowers a sum.
 */
function computeSharpness(luma: Uint8Array, sidePx: number): number {
  'worklet';
  let horizontalEnergy = 0;
  let verticalEnergy = 0;
  for (let lineIndex = LINE_SPACING_PX / 2; lineIndex < sidePx; lineIndex += LINE_SPACING_PX) {
    horizontalEnergy += computeLineEnergy(luma, lineIndex * sidePx, 1, sidePx);
    verticalEnergy += computeLineEnergy(luma, lineIndex, sidePx, sidePx);
  }
  return Math.sqrt(horizontalEnergy * verticalEnergy);
}

export function analyzeSharpness(frame: CameraFrame, request: SharpnessRequest): SharpnessAnalysis {
  'worklet';
  const luma = frame.sampleRegion(request.region, { width: PATCH_SIDE_PX, height: PATCH_SIDE_PX }, 'luma', 0);
  return { subject: request.subject, score: computeSharpness(luma, PATCH_SIDE_PX) };
}
