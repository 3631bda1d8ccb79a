import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { CameraController } from '@/lib/camera/cameraController';
import { getFrameCrop } from '@/lib/camera/cameraState';
import { subscribeToValue, type ReadonlyStore } from '@/lib/events/store';
import type { FrameAnalysis } from '@/lib/frames/analyzeFrame';
import type { FramePipeline } from '@/lib/frames/framePipeline';
import { WHOLE_FRAME_CIRCLE, type Circle } from '@/lib/geometry/circle';
import { mapFrameCircleToSensor, mapSensorCircleToFrame, type FrameCrop } from '@/lib/geometry/sensorSpace';
import { coversFrame, scaleRadius } from '@/lib/geometry/visibleCircle';
import type { Notifier } from '@/lib/notices/notifier';
import type { SettingsController } from '@/lib/settings/settingsController';

import { detectCircle, type CircleDetection } from './detectCircle';
import { getSearchIntervalMs, INITIAL_AUTO_SEARCH, updateAutoSearch, type AutoSearch } from './updateAutoSearch';

const NO_VIGNETTE_MESSAGE = 'No eyepiece circle in view. Metering the whole picture.';

/** A rim within this factor of the frame's corners leaves too little vignette to detect. */
const UNDETECTABLE_RIM_FACTOR = 1.15;

export type EyepieceState = {
  /** In frame space, at the current zoom and profile. WHOLE_FRAME_CIRCLE unless `hasCircle`. */
  circle: Circle;
  hasCircle: boolean;
  /** A `findCircle` call is waiting for its frame. */
  isFinding: boolean;
};

export type EyepieceController = {
  store: ReadonlyStore<EyepieceState>;
  /** Stores `circle`, given in frame space, for the current lens. */
  setCircle: (circle: Circle) => void;
  findCircle: () => void;
};

type Dependencies = {
  frames: FramePipeline;
  camera: Pick<CameraController, 'store'>;
  settings: Pick<SettingsController, 'store' | 'updateSettings'>;
  notifier: Notifier;
};

/** "No vignette" is never stored: the phone may not be on the scope yet, so the automatic search continues. */
export function createEyepieceController({ frames, camera, settings, notifier }: Dependencies): EyepieceController {
  const store = createStore<EyepieceState>(() => ({ circle: WHOLE_FRAME_CIRCLE, hasCircle: false, isFinding: false }));
  const getCrop = (): FrameCrop => getFrameCrop(camera.store.getState());
  let autoSearch: AutoSearch | null = null;
  let searchDueAtMs: number | null = null;

  function getStoredCircle(): Circle | undefined {
    return settings.store.getState().eyepieceCircle[camera.store.getState().lens];
  }

  function storeCircle(sensorCircle: Circle | null): void {
    const { lens } = camera.store.getState();
    const eyepieceCircle = { ...settings.store.getState().eyepieceCircle };
    if (sensorCircle === null) delete eyepieceCircle[lens];
    else eyepieceCircle[lens] = sensorCircle;
    settings.updateSettings({ eyepieceCircle });
  }

  function publishCircle(): void {
    const storedCircle = getStoredCircle();
    const hasCircle = storedCircle !== undefined;
    const circle = hasCircle ? mapSensorCircleToFrame(storedCircle, getCrop()) : WHOLE_FRAME_CIRCLE;
    if (!shallow(circle, store.getState().circle)) store.setState({ circle, hasCircle });
  }

  function scheduleSearch(dueAtMs: number): void {
    searchDueAtMs = autoSearch !== null || store.getState().isFinding ? dueAtMs : null;
    frames.updateRequest({ circleSearch: searchDueAtMs === null ? null : { dueAtMs } });
  }

  function applyRequestedDetection(detection: CircleDetection): void {
    store.setState({ isFinding: false });
    if (detection.status === 'found') {
      autoSearch = null;
      storeCircle(detection.circle);
      notifier.showNotice('success', 'Eyepiece circle found.');
    } else if (detection.status === 'noVignette') {
      // A circle that the zoom has pushed out of view is still valid.
      if (!coversFrame(scaleRadius(store.getState().circle, UNDETECTABLE_RIM_FACTOR), getCrop().frameSize)) {
        storeCircle(null);
      }
      if (getStoredCircle() === undefined) autoSearch = { ...INITIAL_AUTO_SEARCH, hasReportedNoVignette: true };
      notifier.showNotice('info', NO_VIGNETTE_MESSAGE);
    } else {
      notifier.showNotice('warning', 'Too dark to find the circle. Aim at something brighter.');
    }
  }

  function applyAutomaticDetection(previous: AutoSearch, detection: CircleDetection, timestampMs: number): void {
    const { search, effect } = updateAutoSearch(previous, detection, getStoredCircle(), timestampMs);
    autoSearch = search;
    if (effect?.type === 'storeCircle') storeCircle(effect.circle);
    if (effect?.type === 'reportNoVignette') notifier.showNotice('info', NO_VIGNETTE_MESSAGE);
  }

  function handleAnalysis({ circleSearch, timestampMs }: FrameAnalysis): void {
    if (circleSearch === null || searchDueAtMs === null || timestampMs < searchDueAtMs) return;
    if (camera.store.getState().status !== 'running') return;
    const detection = detectCircle(circleSearch);
    if (detection.status === 'found') detection.circle = mapFrameCircleToSensor(detection.circle, getCrop());
    if (store.getState().isFinding) applyRequestedDetection(detection);
    else if (autoSearch !== null) applyAutomaticDetection(autoSearch, detection, timestampMs);
    scheduleSearch(timestampMs + (autoSearch === null ? 0 : getSearchIntervalMs(autoSearch)));
  }

  function restartAutoSearch(): void {
    autoSearch = getStoredCircle() === undefined ? INITIAL_AUTO_SEARCH : null;
    scheduleSearch(0);
  }

  function setFinding(isFinding: boolean): void {
    store.setState({ isFinding });
    scheduleSearch(0);
  }

  frames.addAnalysisListener(handleAnalysis);
  camera.store.subscribe(publishCircle);
  subscribeToValue(settings.store, (state) => state.eyepieceCircle, publishCircle);
  subscribeToValue(camera.store, (state) => state.lens, restartAutoSearch);
  subscribeToValue(
    camera.store,
    (state) => state.status,
    () => setFinding(false),
  );
  publishCircle();
  restartAutoSearch();

  return {
    store,
    setCircle(circle) {
      autoSearch = null;
      setFinding(false);
      storeCircle(mapFrameCircleToSensor(circle, getCrop()));
    },
    findCircle: () => setFinding(camera.store.getState().status === 'running'),
  };
}
