import type { AddListener } from '@/lib/events/emitter';
import type { AnalysisRequest, FrameAnalysis } from '@/lib/frames/analyzeFrame';

/** Runs `analyzeFrame` on each camera frame, on the frame thread, and delivers the results to the JS thread. */
export type FrameSource = {
  /** The request applies to every later frame until it is replaced. Frames in flight still answer the previous one. */
  setAnalysisRequest: (request: AnalysisRequest) => void;
  addAnalysisListener: AddListener<FrameAnalysis>;
  /** Reports the message of an error thrown while a frame was analyzed. Later frames are still analyzed. */
  addErrorListener: AddListener<string>;
};
