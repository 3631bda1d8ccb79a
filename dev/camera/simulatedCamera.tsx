import type { ComponentType, ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { FAKE_CAPABILITIES } from '@/dev/fakes/fakeCapabilities';
import { createEmitter } from '@/lib/events/emitter';
import { subscribeToValue, waitForState } from '@/lib/events/store';
import {
  LENSES,
  type CameraCapabilities,
  type CameraConfiguration,
  type CameraEvent,
} from '@/lib/services/cameraSession';
import type { FileSystem } from '@/lib/services/fileSystem';
import type { CameraServices } from '@/lib/services/services';

import { createCanvasContext } from './canvas';
import { renderFrame } from './renderFrame';
import type { Scene } from './scene';
import { createSimulatedEncoding } from './simulatedEncoding';
import { createSimulatedFrameSource, type RenderedFrame } from './simulatedFrameSource';
import { createSimulatedOptics } from './simulatedOptics';
import { createSimulatedStillCamera } from './simulatedStillCamera';

const PHOTO_FRAME_SIZE = { width: 720, height: 960 };
const VIDEO_FRAME_SIZE = { width: 576, height: 1024 };
const FRAME_INTERVAL_MS = 33;
/** A real camera has its own thread. This one shares the UI thread, so it lowers its frame rate to leave idle time. */
const MIN_IDLE_MS = 12;

export const CAMERA_CONDITIONS = ['working', 'unresponsive', 'interrupted', 'failed'] as const;
type CameraCondition = (typeof CAMERA_CONDITIONS)[number];

export type SimulatedCamera = {
  services: CameraServices;
  CameraPreview: ComponentType;
  store: StoreApi<{ condition: CameraCondition }>;
};

export function createSimulatedCamera(fileSystem: FileSystem, scene: Scene): SimulatedCamera {
  const store = createStore<{ condition: CameraCondition }>(() => ({ condition: 'working' }));
  const { optics, moveLens, focusControl, exposureControl } = createSimulatedOptics();
  const context = createCanvasContext(PHOTO_FRAME_SIZE);
  const { canvas } = context;
  const cameraEvents = createEmitter<CameraEvent>();
  const renderedFrames = createEmitter<RenderedFrame>();
  const sessionEnds = createEmitter();
  let configuration: CameraConfiguration | null = null;
  let frameTimer: number | undefined;

  function produceFrame(previousTimestampMs: number): void {
    const timestampMs = performance.now();
    if (store.getState().condition === 'working') {
      moveLens(timestampMs - previousTimestampMs);
      renderFrame(context, scene, optics, timestampMs);
      renderedFrames.emitEvent({ canvas, timestampMs });
    }
    const idleMs = Math.max(MIN_IDLE_MS, timestampMs + FRAME_INTERVAL_MS - performance.now());
    frameTimer = window.setTimeout(produceFrame, idleMs, timestampMs);
  }

  async function stopSession(): Promise<void> {
    clearTimeout(frameTimer);
    configuration = null;
    sessionEnds.emitEvent();
  }

  async function startSession(requestedConfiguration: CameraConfiguration): Promise<CameraCapabilities> {
    await stopSession();
    const { condition } = await waitForState(store, (state) => state.condition !== 'unresponsive');
    if (condition !== 'working') {
      throw new Error(`The simulated camera's condition must be working, received ${condition}`);
    }
    configuration = requestedConfiguration;
    const frameSize = configuration.output.profile === 'photo' ? PHOTO_FRAME_SIZE : VIDEO_FRAME_SIZE;
    Object.assign(canvas, frameSize);
    Object.assign(optics, { lens: configuration.lens, zoom: 1 });
    frameTimer = window.setTimeout(produceFrame, FRAME_INTERVAL_MS, performance.now());
    return { ...FAKE_CAPABILITIES, frameSize };
  }

  store.subscribe(({ condition }) => {
    if (condition === 'working') cameraEvents.emitEvent({ type: 'resumed' });
    if (condition === 'interrupted') cameraEvents.emitEvent({ type: 'interrupted', reason: 'other' });
    if (condition === 'failed') {
      cameraEvents.emitEvent({ type: 'failed', error: new Error('simulated camera failure') });
    }
  });

  function CameraPreview(): ReactNode {
    return <div className="camera-preview" ref={(element) => void element?.append(canvas)} />;
  }

  const services: CameraServices = {
    cameraSession: {
      listLenses: async () => [...LENSES],
      startSession,
      stopSession,
      setZoom: async (zoom) => void Object.assign(optics, { zoom }),
      addEventListener: cameraEvents.addListener,
      addRotationListener: (listener) => subscribeToValue(scene.store, (state) => state.rotation, listener),
    },
    frameSource: createSimulatedFrameSource(renderedFrames.addListener),
    focusControl,
    exposureControl,
    stillCamera: createSimulatedStillCamera(fileSystem, scene, optics),
    ...createSimulatedEncoding({
      fileSystem,
      getOutput: () => configuration?.output ?? null,
      getRotation: () => scene.store.getState().rotation,
      addFrameListener: renderedFrames.addListener,
      addSessionEndListener: sessionEnds.addListener,
    }),
  };
  return { services, CameraPreview, store };
}
