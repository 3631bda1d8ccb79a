import { analyzeMetering, type MeteringAnalysis, type MeteringRequest } from '@/lib/exposure/analyzeMetering';
import {
  sampleCircleSearch,
  type CircleSearchImage,
  type CircleSearchRequest,
} from '@/lib/eyepiece/sampleCircleSearch';
import type { Size } from '@/lib/geometry/rect';
import { samplePeakingImage, type PeakingImage, type PeakingRequest } from '@/lib/peaking/samplePeakingImage';
import { analyzeSharpness, type SharpnessAnalysis, type SharpnessRequest } from '@/lib/recording/analyzeSharpness';
import type { CameraFrame } from '@/lib/services/cameraFrame';
import {
  analyzeTracking,
  createTrackingAnalysisState,
  type TrackingAnalysis,
  type TrackingAnalysisState,
  type TrackingRequest,
} from '@/lib/tracking/analyzeTracking';
import {
  analyzeZoneMotion,
  createZoneMotionState,
  type ZoneMotionAnalysis,
  type ZoneMotionRequest,
  type ZoneMotionState,
} from '@/lib/trap/analyzeZoneMotion';

/** One entry per controller. `null` skips that analysis. */
export type AnalysisRequest = {
  tracking: TrackingRequest | null;
  zoneMotion: ZoneMotionRequest | null;
  metering: MeteringRequest | null;
  sharpness: SharpnessRequest | null;
  circleSearch: CircleSearchRequest | null;
  peaking: PeakingRequest | null;
};

export type FrameAnalysis = {
  timestampMs: number;
  frameSize: Size;
  tracking: TrackingAnalysis | null;
  zoneMotion: ZoneMotionAnalysis | null;
  metering: MeteringAnalysis | null;
  sharpness: SharpnessAnalysis | null;
  circleSearch: CircleSearchImage | null;
  peaking: PeakingImage | null;
};

/** Mutable state that the frame thread creates once and keeps between frames. */
export type AnalysisState = { tracking: TrackingAnalysisState; zoneMotion: ZoneMotionState };

export function createAnalysisState(): AnalysisState {
  'worklet';
  return { tracking: createTrackingAnalysisState(), zoneMotion: createZoneMotionState() };
}

/** Runs on the frame thread, which is a separate JS runtime: every function it reaches must be a worklet. */
export function analyzeFrame(frame: CameraFrame, request: AnalysisRequest, state: AnalysisState): FrameAnalysis {
  'worklet';
  return {
    timestampMs: frame.timestampMs,
    frameSize: frame.size,
    tracking: request.tracking && analyzeTracking(frame, request.tracking, state.tracking),
    zoneMotion: request.zoneMotion && analyzeZoneMotion(frame, request.zoneMotion, state.zoneMotion),
    metering: request.metering && analyzeMetering(frame, request.metering),
    sharpness: request.sharpness && analyzeSharpness(frame, request.sharpness),
    circleSearch: request.circleSearch && sampleCircleSearch(frame, request.circleSearch),
    peaking: request.peaking && samplePeakingImage(frame, request.peaking),
  };
}
