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
import { matchTemplate, type TemplateMatch } from './template/matchTemplate';
import { learnFromDetection, sampleKeyframe, type Keyframe, type Template } from './template/template';

/** The fraction of the previous frame's displacement that is expected again. Flight repeats it and shake does not. */
const MOMENTUM = 0.5;
const NO_DISPLACEMENT = { x: 0, y: 0 };

/**
 * The bird to follow. A new `revision` moves the search to `box` and, unless `keyframeBox` is `null`, learns that part
 * of the latest detector input. A new `trackId` is another bird.
 */
export type TemplateTarget = { trackId: number; revision: number; box: Rect; keyframeBox: Rect | null };

/** Each `id` is answered once, on the first frame at or after `dueAtMs`. */
export type InferenceRequest = InferencePlan & { id: number; rotation: Rotation };

export type TrackingRequest = {
  target: TemplateTarget | null;
  inference: InferenceRequest | null;
  motion: ZoneMotionRequest | null;
};

export type DetectorInput = { request: InferenceRequest; rgb: Uint8Array };

export type TrackingAnalysis = {
  match: (TemplateMatch & { target: TemplateTarget }) | null;
  motion: ZoneMotionAnalysis | null;
  detectorInput: DetectorInput | null;
  /** Reported on every frame, so that a request whose frame failed in a later analysis is not waited for. */
  answeredInferenceId: number;
};

type TemplateTracker = { target: TemplateTarget; template: Template; box: Rect; displacement: Point };

export type TrackingAnalysisState = {
  templateTracker: TemplateTracker | null;
  keyframe: Keyframe | null;
  motion: ZoneMotionState;
  answeredInferenceId: number;
};

export function createTrackingAnalysisState(): TrackingAnalysisState {
  'worklet';
  return { templateTracker: null, keyframe: null, motion: createZoneMotionState(), answeredInferenceId: 0 };
}

export function isSameTarget(first: TemplateTarget, second: TemplateTarget): boolean {
  'worklet';
  return first.trackId === second.trackId && first.revision === second.revision;
}

function applyTarget(
  target: TemplateTarget,
  { templateTracker, keyframe }: TrackingAnalysisState,
): TemplateTracker | null {
  'worklet';
  if (templateTracker !== null && isSameTarget(templateTracker.target, target)) return templateTracker;
  const previous = templateTracker?.target.trackId === target.trackId ? templateTracker : null;
  let template = previous && previous.template;
  if (keyframe && target.keyframeBox) template = learnFromDetection(template, keyframe, target.keyframeBox);
  return template && { target, template, box: target.box, displacement: previous?.displacement ?? NO_DISPLACEMENT };
}

function updateTemplateTracker(frame: CameraFrame, templateTracker: TemplateTracker): TrackingAnalysis['match'] {
  'worklet';
  const { box, displacement, template } = templateTracker;
  const expectedBox = translateRect(box, { x: displacement.x * MOMENTUM, y: displacement.y * MOMENTUM });
  const match = matchTemplate(frame, template, expectedBox) ?? { box, correlation: 0, template };
  templateTracker.box = match.box;
  templateTracker.template = match.template;
  templateTracker.displacement = computeCenterOffset(box, match.box);
  return { target: templateTracker.target, box: match.box, correlation: match.correlation };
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
  state.templateTracker = request.target && applyTarget(request.target, state);
  return {
    match: state.templateTracker && updateTemplateTracker(frame, state.templateTracker),
    motion: request.motion && analyzeZoneMotion(frame, request.motion, state.motion),
    detectorInput: request.inference && sampleDetectorInput(frame, request.inference, state),
    answeredInferenceId: state.answeredInferenceId,
  };
}
