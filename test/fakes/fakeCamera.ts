import { createCanvas } from '@napi-rs/canvas';

import { FAKE_CAPABILITIES } from '@/dev/fakes/fakeCapabilities';
import { createEmitter } from '@/lib/events/emitter';
import { analyzeFrame, createAnalysisState } from '@/lib/frames/analyzeFrame';
import { EMPTY_ANALYSIS_REQUEST } from '@/lib/frames/framePipeline';

export const SENSOR_SIZE = { width: 3024, height: 4032 };
export const SENSOR_LIMITS = FAKE_CAPABILITIES.sensorLimits;
export const PHOTO_FRAME_SIZE = { width: 1080, height: 1440 };
export const VIDEO_FRAME_SIZE = { width: 1080, height: 1920 };

const PHOTO_BYTES = new Uint8Array(createCanvas(30, 40).encodeSync('jpeg'));

/** Camera services whose commands are Jest mocks. `state` holds what the app last applied. */
export function createFakeCamera({ fileSystem, lenses = ['ultra', 'wide', 'tele'], capabilities = {} }) {
  const cameraEvents = createEmitter();
  const rotations = createEmitter();
  const analyses = createEmitter();
  const analysisErrors = createEmitter();
  const sessionEnds = createEmitter();
  const analysisState = createAnalysisState();
  const state = {
    configuration: null,
    request: EMPTY_ANALYSIS_REQUEST,
    frameSize: PHOTO_FRAME_SIZE,
    zoom: 1,
    lensPosition: 0.6,
    exposure: { iso: 200, shutterS: 1 / 500 },
    whiteBalanceGains: { red: 2, green: 1, blue: 1.8 },
  };
  const createSetter = (fieldName) => jest.fn(async (value) => void (state[fieldName] = value));

  const services = {
    cameraSession: {
      listLenses: jest.fn(async () => lenses),
      startSession: jest.fn(async (configuration) => {
        sessionEnds.emitEvent();
        state.configuration = configuration;
        state.frameSize = configuration.output.profile === 'photo' ? PHOTO_FRAME_SIZE : VIDEO_FRAME_SIZE;
        return { ...FAKE_CAPABILITIES, frameSize: state.frameSize, ...capabilities };
      }),
      stopSession: jest.fn(async () => {
        sessionEnds.emitEvent();
        state.configuration = null;
      }),
      setZoom: createSetter('zoom'),
      addEventListener: cameraEvents.addListener,
      addRotationListener: rotations.addListener,
    },
    frameSource: {
      setAnalysisRequest: (request) => void (state.request = request),
      addAnalysisListener: analyses.addListener,
      addErrorListener: analysisErrors.addListener,
    },
    focusControl: {
      focusAtPoint: jest.fn(async () => {}),
      holdFocus: jest.fn(async () => {}),
      setLensPosition: createSetter('lensPosition'),
      getLensPosition: () => state.lensPosition,
    },
    exposureControl: {
      getExposure: () => state.exposure,
      setExposure: createSetter('exposure'),
      setExposureBias: jest.fn(async () => {}),
      setMeteringRegion: jest.fn(async () => {}),
      getWhiteBalanceGains: () => state.whiteBalanceGains,
      setWhiteBalanceGains: createSetter('whiteBalanceGains'),
    },
    stillCamera: {
      takePhoto: jest.fn(async (path) => {
        const profile = state.configuration?.output.profile;
        if (profile !== 'photo') throw new Error(`takePhoto requires the photo profile, received ${profile}`);
        await fileSystem.writeFile(path, PHOTO_BYTES);
        return { size: SENSOR_SIZE, exposure: state.exposure };
      }),
    },
  };

  return {
    services,
    state,
    addSessionEndListener: sessionEnds.addListener,
    emitCameraEvent: cameraEvents.emitEvent,
    emitRotation: rotations.emitEvent,
    emitAnalysisError: analysisErrors.emitEvent,
    /** Runs the production analysis on a `CameraFrame`. */
    emitFrame: (frame) => analyses.emitEvent(analyzeFrame(frame, state.request, analysisState)),
    /** Delivers a `FrameAnalysis`; omitted results are `null`. */
    emitAnalysis: (analysis) =>
      analyses.emitEvent({ ...EMPTY_ANALYSIS_REQUEST, frameSize: state.frameSize, ...analysis }),
  };
}
