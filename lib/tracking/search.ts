import { computeIntersectionOverUnion, type Point, type Rect } from '@/lib/geometry/rect';

import { createCandidate, updateCandidate, type Candidate } from './candidate';
import { createCropAround, createCropAt, createInspectionCrop, INSPECTION_CROP_COUNT } from './crop';
import type { InferencePlan, InferenceResult } from './inferencePlan';
import { getSweepCrop, SWEEP_CROP_COUNT } from './sweepPattern';
import { computeOverlap, type View } from './view';

/** The crops around a tap, as fractions of the view. */
const SELECTION_CROP_SCALES = [0.4, 0.22, 0.7, 0.12, 1];
const ZONE_CROP_SHAPE = { scale: 1, maxAspectRatio: 1.5 };
/** Motion that overlaps the examined area by less than this is new. */
const SAME_MOTION_OVERLAP = 0.4;
/** Wind never stops, so motion yields to the sweep after this many crops. */
const MAX_CONSECUTIVE_MOTION_CROPS = 4;

/** Most birds are found in the first crops. Among the many later ones, a reed or a stump scores high now and then. */
const EARLY_SWEEP_CROP_COUNT = 8;
const LATE_SWEEP_EVIDENCE = -0.35;

const IDLE_INTERVAL_MS = 260;
const STILL_ZONE_INTERVAL_MS = 1000;
/** A leaky bucket: the search may run at the full rate in bursts, and averages one inference in this interval. */
const SUSTAINED_INTERVAL_MS = 170;
const BURST_ALLOWANCE_MS = 3600;
/** Motion may overdraw the bucket by this much, so that an arrival does not wait for a sweep that emptied it. */
const MOTION_ALLOWANCE_MS = 1500;

export type Search = {
  candidate: Candidate | null;
  selection: { point: Point; attemptCount: number } | null;
  motion: { bounds: Rect; attemptCount: number } | null;
  consecutiveMotionCropCount: number;
  sweepIndex: number;
  /** The sweep runs at the full rate until `sweepIndex` reaches this. */
  fastSweepEndIndex: number;
  /** The time at which the leaky bucket allows the next inference. */
  budgetAtMs: number;
};

export const INITIAL_SEARCH: Search = {
  candidate: null,
  selection: null,
  motion: null,
  consecutiveMotionCropCount: 0,
  sweepIndex: 0,
  fastSweepEndIndex: SWEEP_CROP_COUNT,
  budgetAtMs: -Infinity,
};

export function selectPoint(search: Search, point: Point): Search {
  return { ...search, candidate: null, selection: { point, attemptCount: 0 } };
}

export function startFastSweep(search: Search): Search {
  return { ...search, fastSweepEndIndex: search.sweepIndex + SWEEP_CROP_COUNT };
}

function hasNewMotion({ motion }: Search): boolean {
  return motion !== null && motion.attemptCount < INSPECTION_CROP_COUNT;
}

/** Returns whether the search has a particular area to examine, and the budget for it at `timestampMs`. */
export function hasSearchTarget(search: Search, timestampMs: number): boolean {
  return search.candidate !== null || (hasNewMotion(search) && search.budgetAtMs <= timestampMs);
}

export function recordMotion(search: Search, bounds: Rect): Search {
  const { motion } = search;
  const isSameMotion = motion !== null && computeIntersectionOverUnion(motion.bounds, bounds) >= SAME_MOTION_OVERLAP;
  return { ...search, motion: { bounds, attemptCount: isSameMotion ? motion.attemptCount : 0 } };
}

/** Chooses the next crop: a candidate, else a tapped point, else new motion, else the sweep. */
export function planSearchInference(search: Search, view: View, lastInferenceAtMs: number): InferencePlan {
  const { candidate, selection, motion, budgetAtMs } = search;
  const { zone } = view;
  const isStillZone = zone !== null && !zone.hasMotion && selection === null;
  const earliestAtMs = lastInferenceAtMs + (isStillZone ? STILL_ZONE_INTERVAL_MS : 0);

  if (candidate !== null) {
    const region = createInspectionCrop(candidate.box, candidate.attemptCount, view);
    return { purpose: 'candidate', region, dueAtMs: earliestAtMs };
  }
  if (selection !== null) {
    const region = createCropAt(selection.point, SELECTION_CROP_SCALES[selection.attemptCount], view);
    return { purpose: 'selection', region, dueAtMs: earliestAtMs };
  }
  const sweepBounds = zone === null ? view.bounds : createCropAround(zone.region, ZONE_CROP_SHAPE, view);
  if (isStillZone) return { purpose: 'sweep', region: sweepBounds, dueAtMs: earliestAtMs };

  const isFastSweep = search.sweepIndex < search.fastSweepEndIndex;
  const sweepDueAtMs = Math.max(budgetAtMs, lastInferenceAtMs + (isFastSweep ? 0 : IDLE_INTERVAL_MS));
  const dueAtMs = hasNewMotion(search) ? budgetAtMs - MOTION_ALLOWANCE_MS : sweepDueAtMs;
  const maxMotionCropCount = isFastSweep ? 1 : MAX_CONSECUTIVE_MOTION_CROPS;
  if (motion !== null && hasNewMotion(search) && search.consecutiveMotionCropCount < maxMotionCropCount) {
    const region = createInspectionCrop(motion.bounds, motion.attemptCount, view);
    return { purpose: 'motion', region, dueAtMs };
  }
  return { purpose: 'sweep', region: getSweepCrop(search.sweepIndex, { ...view, bounds: sweepBounds }), dueAtMs };
}

function countAttempt(search: Search, { purpose }: InferenceResult): Search {
  const { selection, motion } = search;
  if (purpose === 'sweep') return { ...search, sweepIndex: search.sweepIndex + 1, consecutiveMotionCropCount: 0 };
  if (purpose === 'motion' && motion !== null) {
    const consecutiveMotionCropCount = search.consecutiveMotionCropCount + 1;
    return { ...search, motion: { ...motion, attemptCount: motion.attemptCount + 1 }, consecutiveMotionCropCount };
  }
  if (purpose === 'selection' && selection !== null) {
    return { ...search, selection: { ...selection, attemptCount: selection.attemptCount + 1 } };
  }
  return search;
}

function getPriorEvidence({ sweepIndex, motion }: Search, { purpose, region }: InferenceResult): number {
  const showsMotion = motion !== null && computeOverlap(motion.bounds, region) >= SAME_MOTION_OVERLAP;
  return purpose === 'sweep' && sweepIndex > EARLY_SWEEP_CROP_COUNT && !showsMotion ? LATE_SWEEP_EVIDENCE : 0;
}

export function applySearchResult(previous: Search, result: InferenceResult): Search {
  const search = countAttempt(previous, result);
  const tapPoint = search.selection?.point;
  const candidate =
    search.candidate === null
      ? createCandidate(result.detections, tapPoint, getPriorEvidence(search, result))
      : updateCandidate(search.candidate, result.detections, tapPoint);
  const hasSelectionFailed = candidate === null && search.selection?.attemptCount === SELECTION_CROP_SCALES.length;
  return {
    ...search,
    candidate,
    selection: hasSelectionFailed ? null : search.selection,
    budgetAtMs: Math.max(search.budgetAtMs, result.timestampMs - BURST_ALLOWANCE_MS) + SUSTAINED_INTERVAL_MS,
  };
}
