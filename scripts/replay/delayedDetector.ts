import type { Detection, Detector } from '@/lib/services/detector';

/** About the time that one inference takes on a phone. */
const DETECTION_DELAY_MS = 50;

export type DelayedDetector = Detector & {
  /** Sets the video time, and delivers the pending result if it is due. */
  advanceTime: (timestampMs: number) => Promise<void>;
  getInferenceCount: () => number;
};

/** Delivers each result DETECTION_DELAY_MS of video time after its frame, however long `detector` really takes. */
export function createDelayedDetector(detector: Detector): DelayedDetector {
  let pending: { input: Uint8Array; dueAtMs: number; resolve: (detections: Detection[]) => void } | null = null;
  let currentTimeMs = 0;
  let inferenceCount = 0;

  return {
    detect(input) {
      inferenceCount += 1;
      return new Promise((resolve) => {
        pending = { input, dueAtMs: currentTimeMs + DETECTION_DELAY_MS, resolve };
      });
    },
    async advanceTime(timestampMs) {
      currentTimeMs = timestampMs;
      if (pending === null || timestampMs < pending.dueAtMs) return;
      const { input, resolve } = pending;
      pending = null;
      resolve(await detector.detect(input));
    },
    getInferenceCount: () => inferenceCount,
  };
}
