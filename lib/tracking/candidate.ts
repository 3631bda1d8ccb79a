import { containsPoint, type Point } from '@/lib/geometry/rect';
import { inflateRect } from '@/lib/geometry/rectTransforms';
import type { Detection } from '@/lib/services/detector';

import { INSPECTION_CROP_COUNT } from './crop';

const MIN_CANDIDATE_CONFIDENCE = 0.15;
/** A detection above this confidence is evidence for a bird, and one below it is evidence against. */
const NEUTRAL_CONFIDENCE = 0.35;
const CONFIRMING_EVIDENCE = 0.3;
const REJECTING_EVIDENCE = -0.15;
/** The detector reports nothing below this confidence. */
const MISS_CONFIDENCE = 0.1;
/** A tap this far outside a box, in box sizes from its centre, still selects it. */
const TAP_TOLERANCE_SCALE = 2;

/** A detection that is being re-examined in closer crops. It is not shown. */
export type Candidate = Detection & { evidence: number; attemptCount: number };

/** With a `tapPoint`, only a bird at that point is accepted. */
function findBestDetection(detections: Detection[], tapPoint: Point | undefined): Detection | undefined {
  return detections.find(({ box }) => !tapPoint || containsPoint(inflateRect(box, TAP_TOLERANCE_SCALE), tapPoint));
}

/** `priorEvidence` is negative for a crop in which a bird is unlikely. */
export function createCandidate(
  detections: Detection[],
  tapPoint: Point | undefined,
  priorEvidence: number,
): Candidate | null {
  const detection = findBestDetection(detections, tapPoint);
  if (detection === undefined || detection.confidence < MIN_CANDIDATE_CONFIDENCE) return null;
  // A small bird scores low in a wide crop, so a weak first detection does not count against it.
  const evidence = Math.max(0, detection.confidence - NEUTRAL_CONFIDENCE + priorEvidence);
  return { ...detection, evidence, attemptCount: 0 };
}

export function isConfirmed(candidate: Candidate): boolean {
  return candidate.evidence >= CONFIRMING_EVIDENCE;
}

/** Applies one re-examination. Returns `null` when it rejects the candidate. */
export function updateCandidate(
  previous: Candidate,
  detections: Detection[],
  tapPoint: Point | undefined,
): Candidate | null {
  const detection = findBestDetection(detections, tapPoint) ?? { box: previous.box, confidence: MISS_CONFIDENCE };
  const evidence = previous.evidence + detection.confidence - NEUTRAL_CONFIDENCE;
  const candidate = { ...detection, evidence, attemptCount: previous.attemptCount + 1 };
  const isUndecided = evidence > REJECTING_EVIDENCE && candidate.attemptCount < INSPECTION_CROP_COUNT;
  return isConfirmed(candidate) || isUndecided ? candidate : null;
}
