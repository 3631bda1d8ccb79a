import type { AddListener } from '@/lib/events/emitter';
import type { Notifier } from '@/lib/notices/notifier';
import type { FrameSource } from '@/lib/services/frameSource';

import type { AnalysisRequest, FrameAnalysis } from './analyzeFrame';

/** One second of frames. A single failed frame is skipped without a notice. */
const REPORTED_FAILURE_COUNT = 30;

export const EMPTY_ANALYSIS_REQUEST = {
  tracking: null,
  zoneMotion: null,
  metering: null,
  sharpness: null,
  circleSearch: null,
  peaking: null,
} satisfies AnalysisRequest;

/** Merges the controllers' requests into the one request that the frame thread reads. */
export type FramePipeline = {
  updateRequest: (changes: Partial<AnalysisRequest>) => void;
  addAnalysisListener: AddListener<FrameAnalysis>;
};

export function createFramePipeline(frameSource: FrameSource, notifier: Notifier): FramePipeline {
  let request: AnalysisRequest = EMPTY_ANALYSIS_REQUEST;
  let consecutiveFailureCount = 0;

  frameSource.addAnalysisListener(() => {
    consecutiveFailureCount = 0;
  });
  frameSource.addErrorListener((message) => {
    consecutiveFailureCount += 1;
    if (consecutiveFailureCount === REPORTED_FAILURE_COUNT) {
      notifier.showError('Tracking and metering have stopped. You can still shoot.', message);
    }
  });

  return {
    updateRequest(changes) {
      request = { ...request, ...changes };
      frameSource.setAnalysisRequest(request);
    },
    addAnalysisListener: frameSource.addAnalysisListener,
  };
}
