import type { Rect } from '@/lib/geometry/rect';

import type { TrackingAnalysis } from './analyzeTracking';
import { isConfirmed } from './candidate';
import type { InferencePlan, InferenceResult } from './inferencePlan';
import {
  applySearchResult,
  INITIAL_SEARCH,
  planSearchInference,
  recordMotion,
  startFastSweep,
  type Search,
} from './search';
import { applyTrackResult, createTrack, planTrackInference, remapTrack, updateTrack, type TrackState } from './track';
import { isInView, type View } from './view';

const MIN_INFERENCE_INTERVAL_MS = 1000 / 15;
/** An inference may be this early, so that uneven frame times do not skip a frame. The mean rate is not raised. */
const FRAME_TIME_TOLERANCE_MS = 5;
/** When this much of the view differs from its background, the scope has moved or been refocused. */
const VIEW_CHANGE_FRACTION = 0.12;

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
  return resetTracker(tracker, tracker.track && remapTrack(tracker.track, mapRect));
}

function applyMotion(tracker: Tracker, motion: TrackingAnalysis['motion'], { zone }: View): Tracker {
  const bounds = zone === null ? motion?.bounds : zone.motionBounds;
  if (!bounds) return tracker;
  const search = recordMotion(tracker.search, bounds);
  if (motion === null || motion.foregroundFraction < VIEW_CHANGE_FRACTION) return { ...tracker, search };
  return { ...tracker, search: startFastSweep(search), motionModelId: tracker.motionModelId + 1 };
}

export function applyFrame(tracker: Tracker, analysis: TrackingAnalysis, timestampMs: number, view: View): Tracker {
  if (tracker.track === null) return applyMotion(tracker, analysis.motion, view);
  const track = updateTrack(tracker.track, analysis.match, timestampMs);
  return { ...tracker, track: track !== null && isInView(track.box, view) ? track : null };
}

/** A tap starts a search beside the track, which stays on its bird unless that search finds another. */
export function planInference(tracker: Tracker, view: View): InferencePlan {
  const { track, search, lastInferenceAtMs } = tracker;
  const plan =
    track === null || search.selection !== null
      ? planSearchInference(search, view, lastInferenceAtMs)
      : planTrackInference(track, view, lastInferenceAtMs);
  return { ...plan, dueAtMs: Math.max(plan.dueAtMs, tracker.nextInferenceAtMs) };
}

export function recordInferenceStart(tracker: Tracker, timestampMs: number): Tracker {
  const scheduledAtMs = Math.max(tracker.nextInferenceAtMs, timestampMs - FRAME_TIME_TOLERANCE_MS);
  return { ...tracker, lastInferenceAtMs: timestampMs, nextInferenceAtMs: scheduledAtMs + MIN_INFERENCE_INTERVAL_MS };
}

/** `examinedTrack` is the track as it was at the frame that `result` describes. */
export function applyInference(
  tracker: Tracker,
  examinedTrack: TrackState | null,
  unfilteredResult: InferenceResult,
  view: View,
): Tracker {
  const result = {
    ...unfilteredResult,
    detections: unfilteredResult.detections.filter(({ box }) => isInView(box, view)),
  };
  if (result.purpose === 'track') {
    if (tracker.track === null || examinedTrack === null) return tracker;
    return { ...tracker, track: applyTrackResult(tracker.track, examinedTrack, result, view) };
  }
  const search = applySearchResult(tracker.search, result);
  if (search.candidate === null || !isConfirmed(search.candidate)) return { ...tracker, search };
  return resetTracker(tracker, createTrack(search.candidate, result.timestampMs));
}
