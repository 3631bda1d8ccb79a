import { DETECTOR_INPUT_SIZE } from '@/lib/detection/detectorModel';
import type { Point, Rect } from '@/lib/geometry/rect';
import { computeCenterOffset, translateRect } from '@/lib/geometry/rectTransforms';
import type { Rotation } from '@/lib/geometry/rotation';
import type { CameraFrame } from '@/lib/services/cameraFrame';
import {
  analyzeZoneMotion,
  createZoneMotionState,
  type ZoneMotionAnalysis,
  type ZoneMotionRequest,
  type ZoneMotionState,
} from '@/lib/trap/analyzeZoneMotion';

import type { InferencePlan } from './inferencePlan';
import { sampleKeyframe, type Keyframe } from './template/keyframe';
import { createTemplate, matchTemplate, type Template, type TemplateMatch } from './template/template';

/** Below this, the best match is unrelated to the bird, and the box stays where it was. */
const MIN_MOVING_CORRELATION = 0.3;
/** The share of the previous frame's displacement that is expected again. Flight repeats it and shake does not. */
const MOMENTUM = 0.5;

/**
 * The bird to follow. A new `id` moves the search to `box` and, unless `keyframeBox` is `null`, cuts a new template
 * from that part of the latest detector input.
 */
export type TemplateTarget = { id: number; box: Rect; keyframeBox: Rect | null };

/** Each `id` is answered once, on the first frame at or after `dueAtMs`. */
export type InferenceRequest = InferencePlan & { id: number; rotation: Rotation };

export type TrackingRequest = {
  target: TemplateTarget | null;
  inference: InferenceRequest | null;
  motion: ZoneMotionRequest | null;
};

export type DetectorInput = { request: InferenceRequest; rgb: Uint8Array };

export type TrackingAnalysis = {
  match: (TemplateMatch & { targetId: number }) | null;
  motion: ZoneMotionAnalysis | null;
  detectorInput: DetectorInput | null;
  /** Reported on every frame, so that a request whose frame failed in a later analysis is not waited for. */
  answeredInferenceId: number;
};

type Follower = { targetId: number; template: Template; box: Rect; displacement: Point };

export type TrackingAnalysisState = {
  follower: Follower | null;
  keyframe: Keyframe | null;
  motion: ZoneMotionState;
  answeredInferenceId: number;
};

export function createTrackingAnalysisState(): TrackingAnalysisState {
  'worklet';
  return { follower: null, keyframe: null, motion: createZoneMotionState(), answeredInferenceId: 0 };
}

function applyTarget(frame: CameraFrame, target: TemplateTarget, state: TrackingAnalysisState): Follower | null {
  'worklet';
  const { follower, keyframe } = state;
  if (follower?.targetId === target.id) return follower;
  const template =
    keyframe && target.keyframeBox ? createTemplate(keyframe, target.keyframeBox, frame.size) : follower?.template;
  if (template === undefined) return null;
  return { targetId: target.id, template, box: target.box, displacement: follower?.displacement ?? { x: 0, y: 0 } };
}

function advanceFollower(frame: CameraFrame, follower: Follower): TrackingAnalysis['match'] {
  'worklet';
  const { box, displacement } = follower;
  const expectedBox = translateRect(box, { x: displacement.x * MOMENTUM, y: displacement.y * MOMENTUM });
  const match = matchTemplate(frame, follower.template, expectedBox);
  if (match.correlation >= MIN_MOVING_CORRELATION) follower.box = match.box;
  follower.displacement = computeCenterOffset(box, follower.box);
  return { targetId: follower.targetId, box: follower.box, correlation: match.correlation };
}

function sampleDetectorInput(
  frame: CameraFrame,
  request: InferenceRequest,
  state: TrackingAnalysisState,
): DetectorInput | null {
  'worklet';
  if (request.id === state.answeredInferenceId || frame.timestampMs < request.dueAtMs) return null;
  const inputSize = { width: DETECTOR_INPUT_SIZE, height: DETECTOR_INPUT_SIZE };
  const rgb = frame.sampleRegion(request.region, inputSize, 'rgb', request.rotation);
  state.keyframe = sampleKeyframe(frame, request.region);
  state.answeredInferenceId = request.id;
  return { request, rgb };
}

export function analyzeTracking(
  frame: CameraFrame,
  request: TrackingRequest,
  state: TrackingAnalysisState,
): TrackingAnalysis {
  'worklet';
  // The target is applied first: its template comes from the keyframe that a new detector input replaces.
  state.follower = request.target && applyTarget(frame, request.target, state);
  return {
    match: state.follower && advanceFollower(frame, state.follower),
    motion: request.motion && analyzeZoneMotion(frame, request.motion, state.motion),
    detectorInput: request.inference && sampleDetectorInput(frame, request.inference, state),
    answeredInferenceId: state.answeredInferenceId,
  };
}
