import type { Rect } from '@/lib/geometry/rect';
import { inflateRect } from '@/lib/geometry/rectTransforms';

import { isSameTarget, type TemplateTarget, type TrackingAnalysis } from './analyzeTracking';
import { createInspectionCrop } from './crop';
import type { InferencePlan } from './inferencePlan';
import { isOnNeighbor, moveNeighbors } from './neighbors';
import type { View } from './view';

/** At this correlation the box is probably on the bird, but a branch or a trunk in the box can score as much. */
const MATCHED_CORRELATION = 0.65;
/** At this correlation the template alone shows that the bird is there. */
const CERTAIN_CORRELATION = 0.8;
/** At this correlation the bird has kept its shape, and the detector has little to add. */
const STEADY_CORRELATION = 0.88;
const STEADY_INTERVAL_MS = 260;
/** The detector runs at the full rate for a track's first inferences, which settle the size of the box. */
const INITIAL_INFERENCE_COUNT = 3;

/** Without a match or a detection, the box is hidden after this time. */
const BOX_TIMEOUT_MS = 350;
/** A hidden track is kept this long, so that a short occlusion does not hand the box to another bird. */
const TRACK_LOSS_TIMEOUT_MS = 1200;
/** The template carries a track through defocus for this long without a detection. */
const DETECTION_TIMEOUT_MS = 5000;

/** A tight crop finds a difficult bird more often but can cut off its tail, so it is used only after a miss. */
const WIDE_CROP_SCALE = 1.3;

const MIN_UNVERIFIED_CONFIDENCE = 0.19;

export type TrackState = {
  box: Rect;
  confidence: number;
  /** The user chose this bird, or the detector has been sure of it again. Until then it may be a reed or a stump. */
  isVerified: boolean;
  /** Of the template, at the latest frame. */
  correlation: number;
  /** The summed weight of the detections that are averaged in `box`. */
  boxWeight: number;
  target: TemplateTarget;
  /** The other birds nearby, at `locatedAtMs`. */
  neighbors: Rect[];
  inferenceCount: number;
  examinedAtMs: number;
  detectedAtMs: number;
  /** The time and the box of the latest detection or good match. */
  locatedAtMs: number;
  locatedBox: Rect;
};

export function isMatched(track: TrackState): boolean {
  return track.correlation >= MATCHED_CORRELATION;
}

export function isTrackVisible(track: TrackState, timestampMs: number): boolean {
  return timestampMs - track.locatedAtMs <= BOX_TIMEOUT_MS;
}

export function hasTrackEnded(track: TrackState, timestampMs: number): boolean {
  if (timestampMs - track.detectedAtMs > DETECTION_TIMEOUT_MS) return true;
  if (track.isVerified) return timestampMs - track.locatedAtMs > TRACK_LOSS_TIMEOUT_MS;
  return !isTrackVisible(track, timestampMs) || track.confidence < MIN_UNVERIFIED_CONFIDENCE;
}

/** Moves the box and the template search to `box`. The template is kept. */
function relocateTrack(track: TrackState, box: Rect): TrackState {
  const target = { ...track.target, revision: track.target.revision + 1, box, keyframeBox: null };
  return { ...track, box, locatedBox: box, target };
}

/** Applies one frame's template match. */
export function updateTrack(track: TrackState, match: TrackingAnalysis['match'], timestampMs: number): TrackState {
  if (match === null) return { ...track, correlation: 0 };
  // A frame that was in flight when the target changed still answers the previous target.
  const isCurrent = isSameTarget(match.target, track.target);
  const { box, correlation } = isCurrent ? match : track;
  const wasJustDetected = timestampMs - track.detectedAtMs <= BOX_TIMEOUT_MS;
  const isLocated = correlation >= (wasJustDetected ? MATCHED_CORRELATION : CERTAIN_CORRELATION);

  // While its bird is occluded, the template drifts to a similar neighbour or to the background.
  const hasDrifted = isOnNeighbor(box, track.neighbors) || (!isLocated && !isTrackVisible(track, timestampMs));
  if (isCurrent && hasDrifted) return relocateTrack({ ...track, correlation: 0 }, track.locatedBox);
  if (!isLocated) return { ...track, box, correlation };
  const neighbors = moveNeighbors(track.neighbors, track.locatedBox, box);
  return { ...track, box, correlation, neighbors, locatedAtMs: timestampMs, locatedBox: box };
}

export function planTrackInference(track: TrackState, view: View, lastInferenceAtMs: number): InferencePlan {
  const isSteady = track.correlation >= STEADY_CORRELATION && track.inferenceCount >= INITIAL_INFERENCE_COUNT;
  const isMissedInPlace = track.detectedAtMs < track.examinedAtMs && isMatched(track);
  const box = isMissedInPlace ? track.box : inflateRect(track.box, WIDE_CROP_SCALE);
  return {
    purpose: 'track',
    region: createInspectionCrop(box, track.inferenceCount, view),
    dueAtMs: lastInferenceAtMs + (isSteady ? STEADY_INTERVAL_MS : 0),
  };
}

/** Moves the track to where `mapRect` puts it after a zoom or a profile change. */
export function remapTrack(track: TrackState, mapRect: (rect: Rect) => Rect): TrackState {
  return relocateTrack({ ...track, neighbors: track.neighbors.map(mapRect) }, mapRect(track.box));
}
