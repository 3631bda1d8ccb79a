import { createCanvasFrame } from '@/dev/frames/canvasFrame';
import { createEmitter, type AddListener } from '@/lib/events/emitter';
import { analyzeFrame, createAnalysisState, type AnalysisRequest, type FrameAnalysis } from '@/lib/frames/analyzeFrame';
import { EMPTY_ANALYSIS_REQUEST } from '@/lib/frames/framePipeline';
import type { FrameSource } from '@/lib/services/frameSource';

export type RenderedFrame = { canvas: HTMLCanvasElement; timestampMs: number };

export function createSimulatedFrameSource(addFrameListener: AddListener<RenderedFrame>): FrameSource {
  const analyses = createEmitter<FrameAnalysis>();
  const errors = createEmitter<string>();
  const state = createAnalysisState();
  let request: AnalysisRequest = EMPTY_ANALYSIS_REQUEST;

  addFrameListener(({ canvas, timestampMs }) => {
    const frame = createCanvasFrame(canvas, timestampMs, (width, height) => new OffscreenCanvas(width, height));
    let analysis: FrameAnalysis;
    try {
      analysis = analyzeFrame(frame, request, state);
    } catch (error) {
      errors.emitEvent(String(error));
      return;
    }
    analyses.emitEvent(analysis);
  });

  return {
    setAnalysisRequest(nextRequest) {
      request = nextRequest;
    },
    addAnalysisListener: analyses.addListener,
    addErrorListener: errors.addListener,
  };
}
