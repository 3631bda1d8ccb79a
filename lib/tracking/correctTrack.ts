import { computeArea, createCenteredRect, getRectCenter, type Rect, type Size } from '@/lib/geometry/rect';
import { computeCenterOffset, interpolateRects, translateRect } from '@/lib/geometry/rectTransforms';
import { clampValue } from '@/lib/geometry/scalar';
import type { Detection } from '@/lib/services/detector';

import { associateDetection } from './associateDetection';
import type { InferenceResult } from './inferencePlan';
import { moveNeighbors, updateNeighbors } from './neighbors';
import type { TrackState } from './track';
import { computeOverlap } from './view';

/** Between these correlations, earlier detections go from saying nothing about the box to keeping their full weight. */
const CHANGED_CORRELATION = 0.8;
const UNCHANGED_CORRELATION = 0.95;
const BOX_WEIGHT_DECAY = 0.9;
const MAX_AREA_RATIO = 2;
/** A wingbeat is faster than the detector, so the size never follows one detection completely. */
const MAX_SIZE_GAIN = 0.8;
/** With less overlap than this, the template was not on the bird, and its movement means nothing. */
const MIN_FOLLOWED_OVERLAP = 0.5;

const VERIFYING_CONFIDENCE = 0.6;
const CONFIDENCE_SMOOTHING = 0.3;

export function createTrack({ box, confidence }: Detection, result: InferenceResult, isVerified: boolean): TrackState {
  const { timestampMs } = result;
  return {
    box,
    confidence,
    isVerified,
    correlation: 0,
    boxWeight: confidence ** 2,
    target: { trackId: timestampMs, revision: 0, box, keyframeBox: box },
    neighbors: updateNeighbors([], result, box),
    inferenceCount: 0,
    examinedAtMs: timestampMs,
    detectedAtMs: timestampMs,
    locatedAtMs: timestampMs,
    locatedBox: box,
  };
}

/** A weighted mean of the detections since the bird last changed shape, which keeps the box of a perched bird still. */
function mergeDetection(track: TrackState, detection: Detection): { box: Rect; boxWeight: number } {
  const similarity = (track.correlation - CHANGED_CORRELATION) / (UNCHANGED_CORRELATION - CHANGED_CORRELATION);
  // The detector leaves out a tail or a wing more often than it adds background, so a larger box weighs more.
  const areaRatio = clampValue(computeArea(detection.box) / computeArea(track.box), 1 / MAX_AREA_RATIO, MAX_AREA_RATIO);
  const detectionWeight = (detection.confidence * areaRatio) ** 2;
  const boxWeight = track.boxWeight * BOX_WEIGHT_DECAY * clampValue(similarity, 0, 1) ** 2 + detectionWeight;
  const gain = detectionWeight / boxWeight;
  const center = getRectCenter(interpolateRects(track.box, detection.box, gain));
  const size = interpolateRects(track.box, detection.box, Math.min(gain, MAX_SIZE_GAIN));
  return { box: createCenteredRect(center, size), boxWeight };
}

/**
 * Corrects `track` with a result that describes an earlier frame. `examined` is the track as it was at that frame: the
 * detection is merged there, and the movement since then is added back.
 */
export function correctTrack(
  track: TrackState,
  examined: TrackState,
  result: InferenceResult,
  frameSize: Size,
): TrackState {
  const { detections, timestampMs } = result;
  const countedTrack = { ...track, inferenceCount: track.inferenceCount + 1, examinedAtMs: timestampMs };
  const detection = associateDetection(detections, examined, frameSize);
  // Defocus makes the detector miss a verified bird, so only an unverified one loses confidence by a miss.
  if (detection === null && track.isVerified) return countedTrack;
  const confidence = track.confidence + ((detection?.confidence ?? 0) - track.confidence) * CONFIDENCE_SMOOTHING;
  if (detection === null) return { ...countedTrack, confidence };

  const { box: keyframeBox, boxWeight } = mergeDetection(examined, detection);
  const wasFollowed = computeOverlap(examined.box, detection.box) >= MIN_FOLLOWED_OVERLAP;
  const box = wasFollowed ? translateRect(keyframeBox, computeCenterOffset(examined.box, track.box)) : keyframeBox;
  return {
    ...countedTrack,
    box,
    confidence,
    isVerified: (track.isVerified && wasFollowed) || detection.confidence >= VERIFYING_CONFIDENCE,
    boxWeight,
    target: { ...track.target, revision: track.target.revision + 1, box, keyframeBox },
    neighbors: moveNeighbors(updateNeighbors(examined.neighbors, result, keyframeBox), keyframeBox, box),
    detectedAtMs: timestampMs,
    locatedAtMs: Math.max(track.locatedAtMs, timestampMs),
    locatedBox: box,
  };
}
