import { FULL_FRAME, type Size } from '@/lib/geometry/rect';
import type { CameraFrame } from '@/lib/services/cameraFrame';

const SHORT_SIDE_PX = 120;

/** `dueAtMs` is on the frame clock. */
export type CircleSearchRequest = { dueAtMs: number };

/** The whole frame, reduced. */
export type CircleSearchImage = { luma: Uint8Array; size: Size };

export function sampleCircleSearch(frame: CameraFrame, request: CircleSearchRequest): CircleSearchImage | null {
  'worklet';
  if (frame.timestampMs < request.dueAtMs) return null;
  const scale = SHORT_SIDE_PX / Math.min(frame.size.width, frame.size.height);
  const size = { width: Math.round(frame.size.width * scale), height: Math.round(frame.size.height * scale) };
  return { luma: frame.sampleRegion(FULL_FRAME, size, 'luma', 0), size };
}
