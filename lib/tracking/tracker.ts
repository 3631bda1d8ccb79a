import { containsPoint, FULL_FRAME, getRectCenter, type Rect } from '@/lib/geometry/rect';
import type { Detection } from '@/lib/services/detector';

import type { TrackingAnalysis } from './analyzeTracking';
import { isConfirmed } from './candidate';
import { correctTrack, createTrack } from './correctTrack';
import type { InferencePlan, InferenceResult } from './inferencePlan';
import {
  applySearchResult,
  hasSearchTarget,
  INITIAL_SEARCH,
  planSearchInference,
  recordMotion,
  startFastSweep,
  type Search,
} from './search';
import { hasTrackEnded, isMatched, planTrackInference, remapTrack, updateTrack, type TrackState } from './track';
import { computeOverlap, isInView, type View } from './view';

const MIN_INFERENCE_INTERVAL_MS = 1000 / 15;
/** An inference may be this early, so that uneven frame times do not skip a frame. The mean rate is not raised. */
const FRAME_TIME_TOLERANCE_MS = 5;
/** When this much of the view differs from its background, the scope has moved or been refocused. */
const VIEW_CHANGE_FRACTION = 0.12;
const MIN_MOTION_FRACTION = 0.006;

/** An unverified track yields only to a confident detection elsewhere. */
const MIN_REPLACING_CONFIDENCE = 0.5;
const MAX_REPLACING_OVERLAP = 0.5;
/** The longest time for which that search may keep the detector from the track. */
const MAX_TRACK_DELAY_MS = 400;

export type Tracker = {
  track: TrackState | null;
  search: Search;
  motionModelId: number;
  lastInferenceAtMs: number;
  nextInferenceAtMs: number;
};

export const INITIAL_TRACKER: Tracker = {
  track: null,
  search: INITIAL_SEARCH,
  motionModelId: 0,
  lastInferenceAtMs: -Infinity,
  nextInferenceAtMs: -Infinity,
};

/** Replaces the track, and discards what the search knew of the view. The rate limits carry over. */
export function resetTracker(tracker: Tracker, track: TrackState | null): Tracker {
  const search = { ...INITIAL_SEARCH, budgetAtMs: tracker.search.budgetAtMs };
  return { ...tracker, track, search, motionModelId: tracker.motionModelId + 1 };
}

export function remapTracker(tracker: Tracker, mapRect: (rect: Rect) => Rect): Tracker {
  const track = tracker.track && remapTrack(tracker.track, mapRect);
  return resetTracker(tracker, track && containsPoint(FULL_FRAME, getRectCenter(track.box)) ? track : null);
}

function applyMotion(tracker: Tracker, motion: TrackingAnalysis['motion'], { zone }: View): Tracker {
  const motionFraction = motion?.foregroundFraction ?? 0;
  const bounds = motionFraction >= MIN_MOTION_FRACTION ? motion?.bounds : zone?.motionBounds;
  if (!bounds) return tracker;
  const search = recordMotion(tracker.search, bounds);
  if (motionFraction < VIEW_CHANGE_FRACTION) return { ...tracker, search };
  return { ...tracker, search: startFastSweep(search), motionModelId: tracker.motionModelId + 1 };
}

export function applyFrame(previous: Tracker, analysis: TrackingAnalysis, timestampMs: number, view: View): Tracker {
  const tracker = applyMotion(previous, analysis.motion, view);
  if (tracker.track === null) return tracker;
  const track = updateTrack(tracker.track, analysis.match, timestampMs);
  if (!hasTrackEnded(track, timestampMs) && isInView(track.box, view)) return { ...tracker, track };
  return tracker.search.selection === null ? resetTracker(tracker, null) : { ...tracker, track: null };
}

/** The search also runs beside a track: after a tap, and for new motion while the track is not verified. */
function isSearchDue({ search, lastInferenceAtMs }: Tracker, track: TrackState): boolean {
  if (search.selection !== null) return true;
  const isTrackOverdue = !isMatched(track) || lastInferenceAtMs - track.examinedAtMs > MAX_TRACK_DELAY_MS;
  return !track.isVerified && !isTrackOverdue && hasSearchTarget(search, lastInferenceAtMs);
}

export function planInference(tracker: Tracker, view: View): InferencePlan {
  const { track, search, lastInferenceAtMs } = tracker;
  const plan =
    track === null || isSearchDue(tracker, track)
      ? planSearchInference(search, view, lastInferenceAtMs)
      : planTrackInference(track, view, lastInferenceAtMs);
  return { ...plan, dueAtMs: Math.max(plan.dueAtMs, tracker.nextInferenceAtMs) };
}

export function recordInferenceStart(tracker: Tracker, timestampMs: number): Tracker {
  const scheduledAtMs = Math.max(tracker.nextInferenceAtMs, timestampMs - FRAME_TIME_TOLERANCE_MS);
  return { ...tracker, lastInferenceAtMs: timestampMs, nextInferenceAtMs: scheduledAtMs + MIN_INFERENCE_INTERVAL_MS };
}

function canReplaceTrack({ box, confidence }: Detection, { track, search }: Tracker): boolean {
  if (track === null) return true;
  const isElsewhere = computeOverlap(box, track.box) <= MAX_REPLACING_OVERLAP;
  return isElsewhere && (search.selection !== null || confidence >= MIN_REPLACING_CONFIDENCE);
}

/** `examinedTrack` is the track as it was at the frame that `result` describes. */
export function applyInference(
  tracker: Tracker,
  examinedTrack: TrackState | null,
  result: InferenceResult,
  view: View,
): Tracker {
  const detections = result.detections.filter(({ box }) => isInView(box, view));
  if (result.purpose === 'track') {
    if (tracker.track === null || examinedTrack === null) return tracker;
    return { ...tracker, track: correctTrack(tracker.track, examinedTrack, { ...result, detections }, view.frameSize) };
  }
  const search = applySearchResult(tracker.search, {
    ...result,
    detections: detections.filter((detection) => canReplaceTrack(detection, tracker)),
  });
  if (search.candidate === null || !isConfirmed(search.candidate)) return { ...tracker, search };
  return resetTracker(tracker, createTrack(search.candidate, result, search.selection !== null));
}
