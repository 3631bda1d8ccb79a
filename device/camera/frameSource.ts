import { VisionCamera, type CameraFrameOutput } from 'react-native-vision-camera';
import { createWorkletRuntimeForThread } from 'react-native-vision-camera-worklets';
import { createSynchronizable, scheduleOnRuntime } from 'react-native-worklets';

import { createEmitter } from '@/lib/events/emitter';
import type { AnalysisRequest, FrameAnalysis } from '@/lib/frames/analyzeFrame';
import { EMPTY_ANALYSIS_REQUEST } from '@/lib/frames/framePipeline';
import type { Size } from '@/lib/geometry/rect';
import type { CameraOutput } from '@/lib/services/cameraSession';
import type { FrameSource } from '@/lib/services/frameSource';
import { createFrameSampler } from '@/modules/frame-sampler';

import { createFrameCallback, type FrameCallbackOptions } from './frameCallback';

/** Android guarantees an analysis stream beside the other outputs only up to 1080p. */
const PHOTO_FRAME_SIZE = { width: 1080, height: 1440 };
const CLIP_FRAME_SIZE = { width: 1080, height: 1920 };

export type FrameStream = {
  output: CameraFrameOutput;
  /** Analyzes the frames of a new session. Resolves with the portrait size of the first. */
  startAnalysis: () => Promise<Size>;
};

export type DeviceFrameSource = FrameSource & {
  getFrameStream: (profile: CameraOutput['profile']) => FrameStream;
  getLatestTimestampMs: () => number;
};

function createFrameOutput(targetResolution: Size): CameraFrameOutput {
  return VisionCamera.createFrameOutput({
    targetResolution,
    pixelFormat: 'yuv',
    // iOS otherwise delivers frames at the session's size, which can be 12 MP.
    enablePreviewSizedOutputBuffers: true,
    enablePhysicalBufferRotation: false,
    enableCameraMatrixDelivery: false,
    allowDeferredStart: false,
    dropFramesWhileBusy: true,
  });
}

/** VisionCamera requires this call on the output's own thread. */
function installFrameCallback(output: CameraFrameOutput, options: FrameCallbackOptions): void {
  'worklet';
  output.setOnFrameCallback(createFrameCallback(options));
}

export function createFrameSource(timestampUnitMs: number): DeviceFrameSource {
  const sampler = createFrameSampler();
  const request = createSynchronizable<AnalysisRequest>(EMPTY_ANALYSIS_REQUEST);
  const analyses = createEmitter<FrameAnalysis>();
  const errors = createEmitter<string>();
  // An output's target size is fixed and its runtime is costly to start, so each aspect ratio keeps its stream.
  let photoStream: FrameStream | undefined;
  let clipStream: FrameStream | undefined;
  let latestTimestampMs = 0;

  function handleAnalysis(analysis: FrameAnalysis): void {
    latestTimestampMs = analysis.timestampMs;
    analyses.emitEvent(analysis);
  }

  function createFrameStream(targetSize: Size): FrameStream {
    const output = createFrameOutput(targetSize);
    const runtime = createWorkletRuntimeForThread(output.thread);
    return {
      output,
      startAnalysis: () =>
        new Promise((resolve) => {
          scheduleOnRuntime(runtime, installFrameCallback, output, {
            sampler,
            timestampUnitMs,
            request,
            onFirstFrame(frameSize, timestampMs) {
              latestTimestampMs = timestampMs;
              resolve(frameSize);
            },
            onAnalysis: handleAnalysis,
            onError: errors.emitEvent,
          });
        }),
    };
  }

  return {
    setAnalysisRequest: (nextRequest) => request.setBlocking(nextRequest),
    addAnalysisListener: analyses.addListener,
    addErrorListener: errors.addListener,
    getFrameStream(profile) {
      if (profile === 'photo') return (photoStream ??= createFrameStream(PHOTO_FRAME_SIZE));
      return (clipStream ??= createFrameStream(CLIP_FRAME_SIZE));
    },
    getLatestTimestampMs: () => latestTimestampMs,
  };
}
