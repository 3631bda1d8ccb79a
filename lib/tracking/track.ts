import { createCenteredRect, getRectCenter, type Rect } from '@/lib/geometry/rect';
import { computeCenterOffset, interpolateRects, translateRect } from '@/lib/geometry/rectTransforms';
import { clampValue } from '@/lib/geometry/scalar';
import type { Detection } from '@/lib/services/detector';

import { isSameTarget, type TemplateTarget, type TrackingAnalysis } from './analyzeTracking';
import { associateDetection } from './associateDetection';
import type { InferencePlan, InferenceResult } from './inferencePlan';
import { computeOverlap, createCropAround, type View } from './view';

/** At this correlation the template alone shows that the bird is there. */
const MATCHED_CORRELATION = 0.7;
/** At this correlation the bird has kept its shape, and the detector has little to add. */
const STEADY_CORRELATION = 0.88;
const STEADY_INTERVAL_MS = 260;
/** The detector runs at the full rate until the box rests on this much `boxWeight`. */
const STEADY_DETECTION_COUNT = 3;

/** Without a match or a detection, the box is hidden after this time. */
const BOX_TIMEOUT_MS = 350;
/** A hidden track is kept this long, so that a short occlusion does not hand the box to another bird. */
const TRACK_LOSS_TIMEOUT_MS = 1200;
/** The template carries a track through defocus for this long without a detection. */
const DETECTION_TIMEOUT_MS = 5000;

/** Successive crops differ in scale, so that the detector's errors differ and average out. */
const CROP_SCALES = [2, 1.6, 2.4];
const LOST_CROP_SCALES = [2.4, 4];

const BOX_WEIGHT_DECAY = 0.85;
/** A wingbeat is faster than the detector, so the size never follows one detection completely. */
const MAX_SIZE_GAIN = 0.5;
const CONFIDENCE_SMOOTHING = 0.3;
const MIN_NEIGHBOR_CONFIDENCE = 0.3;
const MAX_NEIGHBOR_OVERLAP = 0.3;

export type TrackState = {
  box: Rect;
  confidence: number;
  /** Of the template, at the latest frame. */
  correlation: number;
  /** The summed weight of the detections that are averaged in `box`. */
  boxWeight: number;
  target: TemplateTarget;
  /** Other birds, at the time when the track was at `target.box`. */
  neighbors: Rect[];
  inferenceCount: number;
  detectedAtMs: number;
  /** The time of the latest match or detection. */
  seenAtMs: number;
};

function computeDetectionWeight({ confidence }: Detection): number {
  return confidence ** 2;
}

export function createTrack(detection: Detection, timestampMs: number): TrackState {
  const { box, confidence } = detection;
  return {
    box,
    confidence,
    correlation: 0,
    boxWeight: computeDetectionWeight(detection),
    target: { trackId: timestampMs, revision: 0, box, keyframeBox: box },
    neighbors: [],
    inferenceCount: 0,
    detectedAtMs: timestampMs,
    seenAtMs: timestampMs,
  };
}

export function isTrackVisible(track: TrackState, timestampMs: number): boolean {
  return timestampMs - track.seenAtMs <= BOX_TIMEOUT_MS;
}

/** Applies one frame's template match. Returns `null` when the track has ended. */
export function updateTrack(
  track: TrackState,
  match: TrackingAnalysis['match'],
  timestampMs: number,
): TrackState | null {
  // A frame that was in flight when the target changed still answers the previous target.
  const { box, correlation } = match !== null && isSameTarget(match.target, track.target) ? match : track;
  const seenAtMs = correlation >= MATCHED_CORRELATION ? timestampMs : track.seenAtMs;
  if (timestampMs - seenAtMs > TRACK_LOSS_TIMEOUT_MS || timestampMs - track.detectedAtMs > DETECTION_TIMEOUT_MS) {
    return null;
  }
  return { ...track, box, correlation, seenAtMs };
}

export function planTrackInference(track: TrackState, view: View, lastInferenceAtMs: number): InferencePlan {
  const isSteady = track.correlation >= STEADY_CORRELATION && track.inferenceCount >= STEADY_DETECTION_COUNT;
  const scales = track.seenAtMs < lastInferenceAtMs ? LOST_CROP_SCALES : CROP_SCALES;
  return {
    purpose: 'track',
    region: createCropAround(track.box, scales[track.inferenceCount % scales.length], view),
    dueAtMs: lastInferenceAtMs + (isSteady ? STEADY_INTERVAL_MS : 0),
  };
}

/**
 * Corrects the track with a result that describes an earlier frame. `examined` is the track as it was at that frame:
 * the detection is merged there, and the movement since then is added back.
 */
export function applyTrackResult(
  track: TrackState,
  examined: TrackState,
  result: InferenceResult,
  view: View,
): TrackState {
  const { detections, timestampMs } = result;
  const inferenceCount = track.inferenceCount + 1;
  const isMatched = examined.correlation >= MATCHED_CORRELATION;
  const expectation = { box: examined.box, isMatched, neighbors: track.neighbors };
  const detection = associateDetection(detections, expectation, view.frameSize);
  if (detection === null) return { ...track, inferenceCount };

  // Earlier detections describe the bird only as far as it has kept its shape.
  const similarity = clampValue((examined.correlation - 0.8) / (0.95 - 0.8), 0, 1);
  const detectionWeight = computeDetectionWeight(detection);
  const boxWeight = track.boxWeight * BOX_WEIGHT_DECAY * similarity ** 2 + detectionWeight;
  const gain = detectionWeight / boxWeight;
  const keyframeBox = createCenteredRect(
    getRectCenter(interpolateRects(examined.box, detection.box, gain)),
    interpolateRects(examined.box, detection.box, Math.min(gain, MAX_SIZE_GAIN)),
  );
  const wasFollowed = computeOverlap(examined.box, detection.box) >= 0.5;
  const box = wasFollowed ? translateRect(keyframeBox, computeCenterOffset(examined.box, track.box)) : keyframeBox;
  return {
    ...track,
    box,
    confidence: track.confidence + (detection.confidence - track.confidence) * CONFIDENCE_SMOOTHING,
    boxWeight,
    target: { ...track.target, revision: track.target.revision + 1, box, keyframeBox },
    neighbors: detections
      .filter((other) => other.confidence >= MIN_NEIGHBOR_CONFIDENCE)
      .map((other) => other.box)
      .filter((otherBox) => computeOverlap(otherBox, detection.box) <= MAX_NEIGHBOR_OVERLAP),
    inferenceCount,
    detectedAtMs: timestampMs,
    seenAtMs: Math.max(track.seenAtMs, timestampMs),
  };
}

/** Moves the track to where `mapRect` puts it after a zoom or profile change. The template is kept. */
export function remapTrack(track: TrackState, mapRect: (rect: Rect) => Rect): TrackState {
  const box = mapRect(track.box);
  const target = { ...track.target, revision: track.target.revision + 1, box, keyframeBox: null };
  return { ...track, box, target, neighbors: track.neighbors.map(mapRect) };
}
