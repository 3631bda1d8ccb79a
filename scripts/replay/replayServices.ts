import { createStore } from 'zustand/vanilla';

import { FAKE_CAPABILITIES } from '@/dev/fakes/fakeCapabilities';
import type { CameraController } from '@/lib/camera/cameraController';
import { INITIAL_CAMERA_STATE, type CameraState } from '@/lib/camera/cameraState';
import { createEmitter } from '@/lib/events/emitter';
import type { ReadonlyStore } from '@/lib/events/store';
import type { EyepieceState } from '@/lib/eyepiece/eyepieceController';
import { analyzeFrame, createAnalysisState, type AnalysisRequest, type FrameAnalysis } from '@/lib/frames/analyzeFrame';
import { createFramePipeline, EMPTY_ANALYSIS_REQUEST, type FramePipeline } from '@/lib/frames/framePipeline';
import type { Circle } from '@/lib/geometry/circle';
import type { Size } from '@/lib/geometry/rect';
import { createNotifier, type Notifier } from '@/lib/notices/notifier';
import type { CameraFrame } from '@/lib/services/cameraFrame';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings/settings';

/** What the frame controllers depend on, for a camera that is always running. */
export type ReplayServices = {
  frames: FramePipeline;
  camera: Pick<CameraController, 'store' | 'acquireLease' | 'restartSession'>;
  eyepiece: { store: ReadonlyStore<EyepieceState> };
  settings: { store: ReadonlyStore<Settings> };
  notifier: Notifier;
  /** Runs `analyzeFrame` and delivers its result to the controllers. */
  processFrame: (frame: CameraFrame) => void;
};

/** Without a `circle`, the view is the whole frame, whatever its aspect ratio. */
export function createReplayServices(frameSize: Size, circle: Circle | undefined): ReplayServices {
  const analyses = createEmitter<FrameAnalysis>();
  const analysisState = createAnalysisState();
  const notifier = createNotifier();
  let request: AnalysisRequest = EMPTY_ANALYSIS_REQUEST;

  const frameSource = {
    setAnalysisRequest(nextRequest: AnalysisRequest): void {
      request = nextRequest;
    },
    addAnalysisListener: analyses.addListener,
    addErrorListener: createEmitter<string>().addListener,
  };
  const cameraState: CameraState = {
    ...INITIAL_CAMERA_STATE,
    status: 'running',
    capabilities: { ...FAKE_CAPABILITIES, frameSize, maxZoom: 1 },
  };
  const diagonal = Math.hypot(frameSize.width, frameSize.height) / Math.min(frameSize.width, frameSize.height);
  const eyepieceState = { circle: circle ?? { cx: 0.5, cy: 0.5, r: diagonal }, hasCircle: !!circle, isFinding: false };

  return {
    frames: createFramePipeline(frameSource, notifier),
    camera: { store: createStore(() => cameraState), acquireLease: () => () => {}, restartSession: () => {} },
    eyepiece: { store: createStore(() => eyepieceState) },
    settings: { store: createStore(() => DEFAULT_SETTINGS) },
    notifier,
    processFrame: (frame) => analyses.emitEvent(analyzeFrame(frame, request, analysisState)),
  };
}
