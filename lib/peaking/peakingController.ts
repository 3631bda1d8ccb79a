import { createStore } from 'zustand/vanilla';

import type { CameraController } from '@/lib/camera/cameraController';
import { createEmitter, type AddListener } from '@/lib/events/emitter';
import { subscribeToValue, type ReadonlyStore } from '@/lib/events/store';
import type { EyepieceController } from '@/lib/eyepiece/eyepieceController';
import type { FrameAnalysis } from '@/lib/frames/analyzeFrame';
import type { FramePipeline } from '@/lib/frames/framePipeline';

import type { PeakingImage } from './samplePeakingImage';

/** Every second frame at 30 fps. */
const SAMPLE_INTERVAL_MS = 60;

export type PeakingController = {
  store: ReadonlyStore<{ isEnabled: boolean }>;
  setEnabled: (isEnabled: boolean) => void;
  /** Frames are sampled only while there is a listener. `null` means that the last image is out of date. */
  addImageListener: AddListener<PeakingImage | null>;
};

type Dependencies = {
  frames: FramePipeline;
  camera: Pick<CameraController, 'store'>;
  eyepiece: Pick<EyepieceController, 'store'>;
};

export function createPeakingController({ frames, camera, eyepiece }: Dependencies): PeakingController {
  const store = createStore(() => ({ isEnabled: false }));
  const images = createEmitter<PeakingImage | null>();
  let listenerCount = 0;
  let dueAtMs = 0;

  function isSampling(): boolean {
    return store.getState().isEnabled && listenerCount > 0 && camera.store.getState().status === 'running';
  }

  function updateRequest(): void {
    frames.updateRequest({ peaking: isSampling() ? { circle: eyepiece.store.getState().circle, dueAtMs } : null });
  }

  function restartSampling(): void {
    dueAtMs = 0;
    updateRequest();
    if (!isSampling()) images.emitEvent(null);
  }

  function handleAnalysis({ peaking, timestampMs }: FrameAnalysis): void {
    if (peaking === null || timestampMs < dueAtMs || !isSampling()) return;
    dueAtMs = timestampMs + SAMPLE_INTERVAL_MS;
    updateRequest();
    images.emitEvent(peaking);
  }

  frames.addAnalysisListener(handleAnalysis);
  subscribeToValue(store, (state) => state.isEnabled, restartSampling);
  subscribeToValue(camera.store, (state) => state.status, restartSampling);
  subscribeToValue(eyepiece.store, (state) => state.circle, updateRequest);

  return {
    store,
    setEnabled: (isEnabled) => store.setState({ isEnabled }),
    addImageListener(listener) {
      const removeListener = images.addListener(listener);
      listenerCount += 1;
      updateRequest();
      return () => {
        removeListener();
        listenerCount -= 1;
        updateRequest();
      };
    },
  };
}
