import type { Frame } from 'react-native-vision-camera';
import { scheduleOnRN, type Synchronizable } from 'react-native-worklets';

import { analyzeFrame, createAnalysisState, type AnalysisRequest, type FrameAnalysis } from '@/lib/frames/analyzeFrame';
import type { Size } from '@/lib/geometry/rect';
import type { ZoneMotionState } from '@/lib/trap/analyzeZoneMotion';
import type { FrameSampler } from '@/modules/frame-sampler';

import { wrapNativeFrame } from './cameraFrame';

/** The functions belong to the JS thread. */
export type FrameCallbackOptions = {
  sampler: FrameSampler;
  timestampUnitMs: number;
  request: Synchronizable<AnalysisRequest>;
  onFirstFrame: (frameSize: Size, timestampMs: number) => void;
  onAnalysis: (analysis: FrameAnalysis) => void;
  onError: (message: string) => void;
};

declare global {
  /** Outlasts a session in the frame runtime, so that a restart does not learn a perched bird as background. */
  var zoneMotionState: ZoneMotionState | undefined;
}

/** Runs on the frame thread, so that the analysis state lives in that runtime. */
export function createFrameCallback(options: FrameCallbackOptions): (frame: Frame) => boolean {
  'worklet';
  const state = createAnalysisState();
  globalThis.zoneMotionState ??= state.zoneMotion;
  state.zoneMotion = globalThis.zoneMotionState;
  let isFirstFrame = true;

  return (frame) => {
    try {
      const cameraFrame = wrapNativeFrame(frame, options.sampler, options.timestampUnitMs);
      if (isFirstFrame) scheduleOnRN(options.onFirstFrame, cameraFrame.size, cameraFrame.timestampMs);
      isFirstFrame = false;
      scheduleOnRN(options.onAnalysis, analyzeFrame(cameraFrame, options.request.getBlocking(), state));
    } catch (error) {
      scheduleOnRN(options.onError, String(error));
    } finally {
      // The camera has only a few buffers, and stalls when none is returned.
      frame.dispose();
    }
    return true;
  };
}
