import { createCenteredRect, getRectCenter, type Rect } from '@/lib/geometry/rect';
import { computeCenterOffset, inflateRect, interpolateRects, translateRect } from '@/lib/geometry/rectTransforms';
import { clampValue } from '@/lib/geometry/scalar';
import type { Detection } from '@/lib/services/detector';

import { isSameTarget, type TemplateTarget, type TrackingAnalysis } from './analyzeTracking';
import { associateDetection } from './associateDetection';
import { createInspectionCrop } from './crop';
import type { InferencePlan, InferenceResult } from './inferencePlan';
import { computeOverlap, type View } from './view';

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

const BOX_WEIGHT_DECAY = 0.85;
/** A wingbeat is faster than the detector, so the size never follows one detection completely. */
const MAX_SIZE_GAIN = 0.8;
const VERIFYING_CONFIDENCE = 0.6;
const MIN_UNVERIFIED_CONFIDENCE = 0.19;
const CONFIDENCE_SMOOTHING = 0.3;
const MIN_NEIGHBOR_CONFIDENCE = 0.3;
const MAX_NEIGHBOR_OVERLAP = 0.3;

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
  /** The other birds in the crop of the latest detection. */
  neighbors: Rect[];
  inferenceCount: number;
  examinedAtMs: number;
  detectedAtMs: number;
  /** The time of the latest match or detection. */
  seenAtMs: number;
};

function computeDetectionWeight({ confidence }: Detection): number {
  return confidence ** 2;
}

export function createTrack(detection: Detection, isVerified: boolean, timestampMs: number): TrackState {
  const { box, confidence } = detection;
  return {
    box,
    confidence,
    isVerified,
    correlation: 0,
    boxWeight: computeDetectionWeight(detection),
    target: { trackId: timestampMs, revision: 0, box, keyframeBox: box },
    neighbors: [],
    inferenceCount: 0,
    examinedAtMs: timestampMs,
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
  const undetectedMs = timestampMs - track.detectedAtMs;
  const isSeen = correlation >= (undetectedMs <= BOX_TIMEOUT_MS ? MATCHED_CORRELATION : CERTAIN_CORRELATION);
  const seenAtMs = isSeen ? timestampMs : track.seenAtMs;
  const lossTimeoutMs = track.isVerified ? TRACK_LOSS_TIMEOUT_MS : BOX_TIMEOUT_MS;
  const isRefuted = !track.isVerified && track.confidence < MIN_UNVERIFIED_CONFIDENCE;
  if (isRefuted || timestampMs - seenAtMs > lossTimeoutMs || undetectedMs > DETECTION_TIMEOUT_MS) return null;
  return { ...track, box, correlation, seenAtMs };
}

export function planTrackInference(track: TrackState, view: View, lastInferenceAtMs: number): InferencePlan {
  const isSteady = track.correlation >= STEADY_CORRELATION && track.inferenceCount >= INITIAL_INFERENCE_COUNT;
  const isMissedInPlace = track.detectedAtMs < track.examinedAtMs && track.correlation >= MATCHED_CORRELATION;
  const box = isMissedInPlace ? track.box : inflateRect(track.box, WIDE_CROP_SCALE);
  return {
    purpose: 'track',
    region: createInspectionCrop(box, track.inferenceCount, view),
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
  if (detection === null) {
    // Defocus makes the detector miss a verified bird, so only an unverified one loses confidence.
    const confidence = track.confidence * (track.isVerified ? 1 : 1 - CONFIDENCE_SMOOTHING);
    return { ...track, confidence, inferenceCount, examinedAtMs: timestampMs };
  }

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
    isVerified: track.isVerified || detection.confidence >= VERIFYING_CONFIDENCE,
    boxWeight,
    target: { ...track.target, revision: track.target.revision + 1, box, keyframeBox },
    neighbors: detections
      .filter((other) => other.confidence >= MIN_NEIGHBOR_CONFIDENCE)
      .map((other) => other.box)
      .filter((otherBox) => computeOverlap(otherBox, detection.box) <= MAX_NEIGHBOR_OVERLAP),
    inferenceCount,
    examinedAtMs: timestampMs,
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
