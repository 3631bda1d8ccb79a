import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { CameraController } from '@/lib/camera/cameraController';
import type { CameraState } from '@/lib/camera/cameraState';
import { subscribeToValue, type ReadonlyStore } from '@/lib/events/store';
import type { EyepieceController } from '@/lib/eyepiece/eyepieceController';
import type { FrameAnalysis } from '@/lib/frames/analyzeFrame';
import type { FramePipeline } from '@/lib/frames/framePipeline';
import { clampValue } from '@/lib/geometry/scalar';
import { getVisibleBounds, scaleRadius } from '@/lib/geometry/visibleCircle';
import type { Notifier } from '@/lib/notices/notifier';
import type { CameraCapabilities } from '@/lib/services/cameraSession';
import type { Exposure, ExposureControl } from '@/lib/services/exposureControl';
import type { SettingsController } from '@/lib/settings/settingsController';

import type { MeteringAnalysis } from './analyzeMetering';
import { createCommandSender } from './commandSender';
import { exceedsSlowestShutter } from './computeExposure';
import { createExposureLoop } from './exposureLoop';
import { createWhiteBalanceLoop } from './whiteBalanceLoop';

export const MAX_COMPENSATION_EV = 2;

/** A sensor applies a command three to five frames late, so this many frames are skipped between measurements. */
const SKIPPED_FRAME_COUNT = 5;
const READOUT_INTERVAL_MS = 500;

export type ExposureState = {
  /** The values that the sensor reports, or `null` when it reports none. */
  exposure: Exposure | null;
  /** The shutter is slower than the user's slowest shutter. */
  isLowLight: boolean;
  compensationEv: number;
};

export type ExposureController = {
  store: ReadonlyStore<ExposureState>;
  setCompensation: (compensationEv: number) => void;
};

type Dependencies = {
  exposureControl: ExposureControl;
  frames: FramePipeline;
  camera: Pick<CameraController, 'store'>;
  eyepiece: Pick<EyepieceController, 'store'>;
  settings: Pick<SettingsController, 'store'>;
  notifier: Notifier;
};

/** Meters inside the eyepiece circle. On a lens without manual control, it directs the phone's own metering there. */
export function createExposureController(dependencies: Dependencies): ExposureController {
  const { exposureControl: control, frames, camera, eyepiece, settings } = dependencies;
  const store = createStore<ExposureState>(() => ({ exposure: null, isLowLight: false, compensationEv: 0 }));
  const getSlowestShutterS = (): number => settings.store.getState().slowestShutterS;
  const setBias = createCommandSender(dependencies, control.setExposureBias, 'The exposure could not be changed.');
  const setRegion = createCommandSender(dependencies, control.setMeteringRegion, 'The circle could not be metered.');
  const exposureLoop = createExposureLoop({
    getSlowestShutterS,
    getExposure: control.getExposure,
    setExposure: createCommandSender(dependencies, control.setExposure, 'The exposure could not be set.'),
  });
  const whiteBalanceLoop = createWhiteBalanceLoop({
    getGains: control.getWhiteBalanceGains,
    setGains: createCommandSender(dependencies, control.setWhiteBalanceGains, 'The white balance could not be set.'),
  });
  let skippedFrameCount = 0;
  let nextReadoutAtMs = 0;

  function getActiveCapabilities(): CameraCapabilities | null {
    const { status, capabilities } = camera.store.getState();
    return status === 'running' ? capabilities : null;
  }

  function scheduleMeasurement(): void {
    skippedFrameCount = 0;
    frames.updateRequest({ metering: null });
  }

  function applyMeasurement({ brightness, neutrals }: MeteringAnalysis, capabilities: CameraCapabilities): void {
    const { sensorLimits, whiteBalanceControl } = capabilities;
    if (sensorLimits !== null) exposureLoop.handleBrightness(brightness, store.getState().compensationEv, sensorLimits);
    if (whiteBalanceControl === 'gains' && neutrals !== null) whiteBalanceLoop.handleNeutrals(neutrals);
  }

  function applyMeteringRegion(): void {
    const capabilities = getActiveCapabilities();
    if (capabilities === null) return;
    if (capabilities.sensorLimits !== null && capabilities.whiteBalanceControl !== 'region') return;
    const { circle } = eyepiece.store.getState();
    const inscribedSquare = getVisibleBounds(scaleRadius(circle, Math.SQRT1_2), capabilities.frameSize);
    if (inscribedSquare !== null) setRegion(inscribedSquare);
  }

  function reapplyExposure(): void {
    const capabilities = getActiveCapabilities();
    if (capabilities === null) return;
    if (capabilities.sensorLimits === null) setBias(store.getState().compensationEv);
    else exposureLoop.reapplyExposure(capabilities.sensorLimits);
  }

  function updateReadout(): void {
    const exposure = control.getExposure();
    const isLowLight = exposure !== null && exceedsSlowestShutter(exposure, getSlowestShutterS());
    const state = store.getState();
    if (isLowLight !== state.isLowLight || !shallow(exposure, state.exposure)) store.setState({ exposure, isLowLight });
  }

  function handleAnalysis({ timestampMs, metering }: FrameAnalysis): void {
    const capabilities = getActiveCapabilities();
    if (capabilities === null) return;
    if (timestampMs >= nextReadoutAtMs) {
      nextReadoutAtMs = timestampMs + READOUT_INTERVAL_MS;
      updateReadout();
    }
    if (skippedFrameCount >= SKIPPED_FRAME_COUNT && metering !== null) {
      applyMeasurement(metering, capabilities);
      scheduleMeasurement();
      return;
    }
    skippedFrameCount += 1;
    if (skippedFrameCount < SKIPPED_FRAME_COUNT) return;
    const { circle } = eyepiece.store.getState();
    frames.updateRequest({ metering: { circle, colorCorrection: whiteBalanceLoop.getCorrection() } });
  }

  function handleCameraChange({ status, lens }: CameraState, previous: CameraState): void {
    if (status === previous.status) return;
    if (lens !== previous.lens) exposureLoop.resetLoop();
    // The light can be of another kind when the camera next starts, so the reference gains are read again.
    if (lens !== previous.lens || status === 'off') whiteBalanceLoop.resetLoop();
    if (status === 'off' || status === 'failed') store.setState({ exposure: null, isLowLight: false });
    nextReadoutAtMs = 0;
    scheduleMeasurement();
    if (status !== 'running') return;
    reapplyExposure();
    whiteBalanceLoop.reapplyGains();
    applyMeteringRegion();
  }

  frames.addAnalysisListener(handleAnalysis);
  camera.store.subscribe(handleCameraChange);
  subscribeToValue(eyepiece.store, (state) => state.circle, applyMeteringRegion);
  subscribeToValue(settings.store, (state) => state.slowestShutterS, reapplyExposure);
  applyMeteringRegion();

  return {
    store,
    setCompensation(requestedEv) {
      const compensationEv = clampValue(requestedEv, -MAX_COMPENSATION_EV, MAX_COMPENSATION_EV);
      store.setState({ compensationEv });
      if (getActiveCapabilities()?.sensorLimits === null) setBias(compensationEv);
    },
  };
}
