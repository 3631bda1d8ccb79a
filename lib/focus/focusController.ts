import { createStore } from 'zustand/vanilla';

import type { CameraController } from '@/lib/camera/cameraController';
import { getFrameCrop, type CameraState } from '@/lib/camera/cameraState';
import { subscribeToValue, type ReadonlyStore } from '@/lib/events/store';
import { containsPoint, FULL_FRAME, getRectCenter, type Point } from '@/lib/geometry/rect';
import { clampValue } from '@/lib/geometry/scalar';
import { mapFramePointToSensor, mapSensorPointToFrame } from '@/lib/geometry/sensorSpace';
import type { Notifier } from '@/lib/notices/notifier';
import type { FocusControl } from '@/lib/services/focusControl';
import type { TrackEvent, TrackingController } from '@/lib/tracking/trackingController';

import { applyTap, INITIAL_AUTOFOCUS, updateFocus, type Autofocus } from './updateFocus';

export type FocusMode = 'auto' | 'manual';

export type FocusState = {
  mode: FocusMode;
  /** The lens is locked because the bird was lost. */
  isHeld: boolean;
  /** The position that manual focus or a hold locked: 0 is nearest and 1 is farthest. */
  lensPosition: number;
  /** A new object for each tap that focused. */
  tapPoint: Point | null;
};

export type FocusController = {
  store: ReadonlyStore<FocusState>;
  /** Focuses at `point` unless the mode is manual, and searches for a bird there. */
  handlePreviewTap: (point: Point) => void;
  /** Manual focus starts at the current lens position. A lens that does not support it stays in `auto`. */
  setMode: (mode: FocusMode) => void;
  setLensPosition: (lensPosition: number) => void;
  /** While set, focus returns to `point` when no bird is tracked, and is not held. */
  setRestPoint: (point: Point | null) => void;
};

type Dependencies = {
  focusControl: FocusControl;
  camera: Pick<CameraController, 'store'>;
  tracking: Pick<TrackingController, 'store' | 'addTrackListener' | 'selectBirdAt' | 'getTrack'>;
  notifier: Notifier;
};

export function createFocusController({ focusControl, camera, tracking, notifier }: Dependencies): FocusController {
  const store = createStore<FocusState>(() => ({ mode: 'auto', isHeld: false, lensPosition: 0.5, tapPoint: null }));
  const isRunning = (): boolean => camera.store.getState().status === 'running';
  const isManual = (): boolean => store.getState().mode === 'manual';
  const supportsManualFocus = (): boolean => camera.store.getState().capabilities?.supportsManualFocus ?? false;
  let autofocus = INITIAL_AUTOFOCUS;
  let restPoint: Point | null = null;
  let latestCommand: Promise<void> | null = null;

  function setAutofocus(nextAutofocus: Autofocus): void {
    autofocus = nextAutofocus;
    if (autofocus.isHeld !== store.getState().isHeld) store.setState({ isHeld: autofocus.isHeld });
  }

  function requestAutofocus(point: Point): void {
    // A rejection is not a failure: a later request cancelled this one, or the lens had no need to move.
    if (isRunning()) latestCommand = focusControl.focusAtPoint(point).catch(() => {});
  }

  function reportLockFailure(command: Promise<void>): void {
    latestCommand = command;
    command.catch((error) => {
      if (command === latestCommand && isRunning()) notifier.showError('The camera could not set the focus.', error);
    });
  }

  function readLensPosition(): void {
    store.setState({ lensPosition: focusControl.getLensPosition() ?? store.getState().lensPosition });
  }

  function applyLensPosition(): void {
    if (isRunning()) reportLockFailure(focusControl.setLensPosition(store.getState().lensPosition));
  }

  function restartAutofocus(): void {
    const track = tracking.getTrack();
    const point = track ? getRectCenter(track.box) : (restPoint ?? autofocus.point);
    setAutofocus({ ...INITIAL_AUTOFOCUS, point });
    requestAutofocus(point ?? getRectCenter(FULL_FRAME));
  }

  /** A new session starts with the camera's default focus. */
  function restoreFocus(): void {
    if (supportsManualFocus() && (isManual() || autofocus.isHeld)) return applyLensPosition();
    if (isManual()) {
      store.setState({ mode: 'auto' });
      notifier.showNotice('info', 'This lens has no manual focus. Autofocus is on.');
    }
    if (restPoint !== null || autofocus.point !== null || autofocus.isHeld) restartAutofocus();
  }

  function handleCameraChange(state: CameraState, previous: CameraState): void {
    if (state.lens !== previous.lens || state.status === 'off') {
      setAutofocus(INITIAL_AUTOFOCUS);
    } else if (autofocus.point !== null) {
      const sensorPoint = mapFramePointToSensor(autofocus.point, getFrameCrop(previous));
      const point = mapSensorPointToFrame(sensorPoint, getFrameCrop(state));
      setAutofocus({ ...autofocus, point: containsPoint(FULL_FRAME, point) ? point : null });
    }
    if (state.status === 'running' && previous.status !== 'running') restoreFocus();
  }

  function handleTrackEvent(event: TrackEvent): void {
    if (isManual()) return;
    const { autofocus: nextAutofocus, effect } = updateFocus(autofocus, event, restPoint);
    setAutofocus(nextAutofocus);
    if (effect?.type === 'focus') requestAutofocus(effect.point);
    if (effect?.type === 'hold') {
      readLensPosition();
      reportLockFailure(focusControl.holdFocus());
    }
  }

  tracking.addTrackListener(handleTrackEvent);
  camera.store.subscribe(handleCameraChange);
  // Switching detection off does not lose a bird, so it must not lead to a hold.
  subscribeToValue(
    tracking.store,
    (state) => state.isEnabled,
    () => setAutofocus({ ...autofocus, trackedAtMs: null }),
  );

  return {
    store,
    handlePreviewTap(point) {
      tracking.selectBirdAt(point);
      if (isManual()) return;
      setAutofocus(applyTap(autofocus, point));
      store.setState({ tapPoint: { ...point } });
      requestAutofocus(point);
    },
    setMode(mode) {
      if (mode === store.getState().mode || (mode === 'manual' && !supportsManualFocus())) return;
      if (mode === 'manual') readLensPosition();
      store.setState({ mode });
      setAutofocus({ ...autofocus, isHeld: false });
      if (mode === 'manual') applyLensPosition();
      else restartAutofocus();
    },
    setLensPosition(lensPosition) {
      if (!isManual()) return;
      store.setState({ lensPosition: clampValue(lensPosition, 0, 1) });
      applyLensPosition();
    },
    setRestPoint(point) {
      restPoint = point;
      if (point !== null && !isManual() && tracking.getTrack() === null) restartAutofocus();
    },
  };
}
