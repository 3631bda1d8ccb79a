import { createStore } from 'zustand/vanilla';

import type { CameraController } from '@/lib/camera/cameraController';
import { getFrameCrop, type CameraState } from '@/lib/camera/cameraState';
import { createEmitter, type AddListener } from '@/lib/events/emitter';
import { subscribeToValue, type ReadonlyStore } from '@/lib/events/store';
import type { FrameAnalysis } from '@/lib/frames/analyzeFrame';
import type { FramePipeline } from '@/lib/frames/framePipeline';
import type { Circle } from '@/lib/geometry/circle';
import { containsPoint, FULL_FRAME, type Point, type Rect } from '@/lib/geometry/rect';
import { mapFrameRectToSensor, mapSensorRectToFrame } from '@/lib/geometry/sensorSpace';
import { getVisibleBounds } from '@/lib/geometry/visibleCircle';
import type { Notifier } from '@/lib/notices/notifier';
import type { Detector } from '@/lib/services/detector';

import type { DetectorInput, TrackingRequest } from './analyzeTracking';
import { createFrameDetector, type FrameDetector } from './frameDetector';
import { selectPoint } from './search';
import { isTrackVisible } from './track';
import {
  applyFrame,
  applyInference,
  INITIAL_TRACKER,
  planInference,
  recordInferenceStart,
  remapTracker,
  resetTracker,
  type Tracker,
} from './tracker';
import type { View, WatchZone } from './view';

export type Track = { box: Rect; confidence: number };
export type TrackEvent = { timestampMs: number; track: Track | null };
export type TrackingState = { isEnabled: boolean; modelStatus: 'loading' | 'ready' | 'failed'; hasTrack: boolean };

export type TrackingController = {
  store: ReadonlyStore<TrackingState>;
  setEnabled: (isEnabled: boolean) => void;
  /** Moves the track to the bird at `point`, if there is one. */
  selectBirdAt: (point: Point) => void;
  getTrack: () => Track | null;
  /** Fires for every analyzed frame, and once with a `null` track when tracking stops. */
  addTrackListener: AddListener<TrackEvent>;
  /** Confines tracking to a Trap zone. With no motion and no track, the detector then runs once a second. */
  setWatchZone: (zone: WatchZone | null) => void;
};

type Dependencies = {
  loadDetector: () => Promise<Detector>;
  frames: FramePipeline;
  camera: Pick<CameraController, 'store'>;
  eyepiece: { store: ReadonlyStore<{ circle: Circle }> };
  settings: { store: ReadonlyStore<{ detectionDefault: boolean }> };
  notifier: Notifier;
};

export function createTrackingController(dependencies: Dependencies): TrackingController {
  const { loadDetector, frames, camera, eyepiece, settings, notifier } = dependencies;
  const isEnabled = settings.store.getState().detectionDefault;
  const store = createStore<TrackingState>(() => ({ isEnabled, modelStatus: 'loading', hasTrack: false }));
  const trackEvents = createEmitter<TrackEvent>();
  let latestEvent: TrackEvent = { timestampMs: 0, track: null };
  let tracker = INITIAL_TRACKER;
  let zone: WatchZone | null = null;
  let detectBirds: FrameDetector | null = null;
  let pendingInference: { isObsolete: boolean } | null = null;
  let answeredInferenceId = 0;

  function isActive(): boolean {
    return detectBirds !== null && store.getState().isEnabled && camera.store.getState().status === 'running';
  }

  function getView(): View {
    const { frameSize } = getFrameCrop(camera.store.getState());
    const { circle } = eyepiece.store.getState();
    return { frameSize, circle, bounds: getVisibleBounds(circle, frameSize) ?? FULL_FRAME, zone };
  }

  function createRequest(): TrackingRequest {
    const view = getView();
    const { rotation } = camera.store.getState();
    const { track, motionModelId } = tracker;
    return {
      target: track?.target ?? null,
      inference: pendingInference ? null : { ...planInference(tracker, view), id: answeredInferenceId + 1, rotation },
      motion: track?.isVerified || zone ? null : { modelId: motionModelId, region: view.bounds, circle: view.circle },
    };
  }

  function publishRequest(): void {
    frames.updateRequest({ tracking: isActive() ? createRequest() : null });
  }

  function publishTrack(event: TrackEvent): void {
    latestEvent = event;
    const hasTrack = event.track !== null;
    if (hasTrack !== store.getState().hasTrack) store.setState({ hasTrack });
    trackEvents.emitEvent(event);
  }

  async function runInference(input: DetectorInput, timestampMs: number): Promise<void> {
    if (detectBirds === null || pendingInference !== null) return;
    const inference = { isObsolete: false };
    const examinedTrack = tracker.track;
    pendingInference = inference;
    tracker = recordInferenceStart(tracker, timestampMs);
    const result = { ...input.request, timestampMs, detections: await detectBirds(input) };
    pendingInference = null;
    if (!inference.isObsolete) tracker = applyInference(tracker, examinedTrack, result, getView());
    publishRequest();
  }

  function handleAnalysis({ tracking: analysis, timestampMs }: FrameAnalysis): void {
    if (analysis === null || !isActive()) return;
    answeredInferenceId = analysis.answeredInferenceId;
    tracker = applyFrame(tracker, analysis, timestampMs, getView());
    if (analysis.detectorInput) void runInference(analysis.detectorInput, timestampMs);
    publishRequest();
    const { track } = tracker;
    const isVisible = track !== null && isTrackVisible(track, timestampMs);
    publishTrack({ timestampMs, track: isVisible ? { box: track.box, confidence: track.confidence } : null });
  }

  function replaceTracker(nextTracker: Tracker): void {
    tracker = nextTracker;
    if (pendingInference) pendingInference.isObsolete = true;
    publishRequest();
    if (!isActive() && latestEvent.track !== null) publishTrack({ ...latestEvent, track: null });
  }

  function handleCameraChange(state: CameraState, previous: CameraState): void {
    if (state.lens !== previous.lens || state.status === 'off') return replaceTracker(resetTracker(tracker, null));
    const mapRect = (rect: Rect): Rect =>
      mapSensorRectToFrame(mapFrameRectToSensor(rect, getFrameCrop(previous)), getFrameCrop(state));
    replaceTracker(remapTracker(tracker, mapRect));
  }

  function setEnabled(nextIsEnabled: boolean): void {
    if (nextIsEnabled === store.getState().isEnabled) return;
    store.setState({ isEnabled: nextIsEnabled });
    replaceTracker(resetTracker(tracker, null));
  }

  frames.addAnalysisListener(handleAnalysis);
  camera.store.subscribe(handleCameraChange);
  subscribeToValue(settings.store, (state) => state.detectionDefault, setEnabled);
  loadDetector().then(
    (detector) => {
      detectBirds = createFrameDetector(detector, notifier);
      store.setState({ modelStatus: 'ready' });
      publishRequest();
    },
    (error) => {
      store.setState({ modelStatus: 'failed' });
      notifier.showError('Bird detection could not start. Tap to focus instead.', error);
    },
  );

  return {
    store,
    setEnabled,
    selectBirdAt(point) {
      if (!isActive() || (latestEvent.track && containsPoint(latestEvent.track.box, point))) return;
      replaceTracker({ ...tracker, search: selectPoint(tracker.search, point) });
    },
    getTrack: () => latestEvent.track,
    addTrackListener: trackEvents.addListener,
    setWatchZone(nextZone) {
      const hasChanged = nextZone?.region !== zone?.region || nextZone?.hasMotion !== zone?.hasMotion;
      zone = nextZone;
      if (hasChanged) publishRequest();
    },
  };
}
