import { subscribeToValue, type ReadonlyStore } from '@/lib/events/store';
import type { FrameAnalysis } from '@/lib/frames/analyzeFrame';
import type { FramePipeline } from '@/lib/frames/framePipeline';
import type { Circle } from '@/lib/geometry/circle';
import type { Rect } from '@/lib/geometry/rect';
import type { Exposure, ExposureControl } from '@/lib/services/exposureControl';

import type { SharpnessAnalysis, SharpnessRequest } from './analyzeSharpness';
import type { PrerollEncoder } from './prerollEncoder';
import { updateSharpnessRequest } from './sharpnessRequest';

/** Longer than the ring buffer at its longest. */
const RETENTION_US = 12_000_000;

export type ScoredFrame = SharpnessAnalysis & { timestampUs: number; exposure: Exposure | null };

export type FrameHistory = { listScoredFrames: () => ScoredFrame[] };

export type FrameHistoryDependencies = {
  frames: FramePipeline;
  exposureControl: Pick<ExposureControl, 'getExposure'>;
  eyepiece: { store: ReadonlyStore<{ circle: Circle }> };
  tracking: { getTrack: () => { box: Rect } | null };
};

/** Keeps the sharpness and exposure of the analysed frames while `encoder` fills the ring buffer. */
export function createFrameHistory(dependencies: FrameHistoryDependencies, encoder: PrerollEncoder): FrameHistory {
  const { frames, exposureControl, eyepiece, tracking } = dependencies;
  let scoredFrames: ScoredFrame[] = [];
  let request: SharpnessRequest | null = null;
  let isEncoding = false;

  function setRequest(sharpness: SharpnessRequest | null): void {
    if (sharpness !== request) frames.updateRequest({ sharpness });
    request = sharpness;
  }

  function handleAnalysis({ sharpness, timestampMs, frameSize }: FrameAnalysis): void {
    if (!isEncoding) return;
    if (sharpness !== null) {
      const timestampUs = timestampMs * 1000;
      scoredFrames.push({ ...sharpness, timestampUs, exposure: exposureControl.getExposure() });
      while (scoredFrames[0].timestampUs < timestampUs - RETENTION_US) scoredFrames.shift();
    }
    const birdBox = tracking.getTrack()?.box ?? null;
    setRequest(updateSharpnessRequest(request, { birdBox, circle: eyepiece.store.getState().circle, frameSize }));
  }

  frames.addAnalysisListener(handleAnalysis);
  subscribeToValue(
    encoder.store,
    (state) => state.isStarting || state.stream !== null,
    (isEncoderRunning) => {
      isEncoding = isEncoderRunning;
      if (isEncoding) scoredFrames = [];
      else setRequest(null);
    },
  );

  return { listScoredFrames: () => scoredFrames };
}
