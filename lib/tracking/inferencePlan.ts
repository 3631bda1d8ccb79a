import type { Rect } from '@/lib/geometry/rect';
import type { Detection } from '@/lib/services/detector';

/** Why a crop is examined. Every purpose but `track` belongs to the search. */
export type InferencePurpose = 'track' | 'candidate' | 'selection' | 'motion' | 'sweep';

/** The next crop for the detector, and the earliest frame time at which to take it. */
export type InferencePlan = { purpose: InferencePurpose; region: Rect; dueAtMs: number };

/** `timestampMs` is the time of the examined frame. `detections` are in frame space, highest confidence first. */
export type InferenceResult = { purpose: InferencePurpose; region: Rect; timestampMs: number; detections: Detection[] };
