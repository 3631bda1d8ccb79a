import pTimeout from 'p-timeout';
import type { CameraSession as NativeSession } from 'react-native-vision-camera';

import { createEmitter } from '@/lib/events/emitter';
import type { Size } from '@/lib/geometry/rect';
import type { CameraEvent, CameraOutput, CameraSession } from '@/lib/services/cameraSession';

import type { CameraPlatform, LensControls, LensSource } from './cameraPlatform';
import { createCaptureOutputFactory, type CaptureOutput } from './captureOutput';
import type { DeviceFrameSource } from './frameSource';
import { createLensOpener } from './lensOpener';
import type { MountOrientation } from './mountOrientation';
import { createConnection, createNativeSession } from './nativeSession';

const FIRST_FRAME_TIMEOUT_S = 5;

export type DeviceCameraSession = CameraSession & {
  /** Both return `undefined` unless a session is running. */
  getControls: () => LensControls | undefined;
  getCaptureOutput: () => CaptureOutput | undefined;
  requireControls: () => LensControls;
};

type Dependencies = { platform: CameraPlatform; frameSource: DeviceFrameSource; mountOrientation: MountOrientation };

type ActiveSession = { controls: LensControls; captureOutput: CaptureOutput };

/** Waits one second at a time, so that time spent suspended in the background does not count towards the timeout. */
async function waitForFirstFrame(pendingFrameSize: Promise<Size>): Promise<Size> {
  for (let elapsedS = 0; elapsedS < FIRST_FRAME_TIMEOUT_S; elapsedS++) {
    const frameSize = await pTimeout(pendingFrameSize, { milliseconds: 1000, message: false });
    if (frameSize !== undefined) return frameSize;
  }
  throw new Error(`The camera delivered no frame within ${FIRST_FRAME_TIMEOUT_S} s`);
}

export function createCameraSession({ platform, frameSource, mountOrientation }: Dependencies): DeviceCameraSession {
  const events = createEmitter<CameraEvent>();
  const createCaptureOutput = createCaptureOutputFactory(platform);
  const { listLenses, openLens } = createLensOpener(platform, openSource);
  let nativeSession: NativeSession | undefined;
  let activeSession: ActiveSession | undefined;
  /** A start that its caller has timed out is still in progress when the next call arrives. */
  let latestStart: AbortController | undefined;

  function requireControls(): LensControls {
    if (activeSession === undefined) throw new Error('The camera session is not running');
    return activeSession.controls;
  }

  async function openSource(source: LensSource, output: CameraOutput): Promise<ActiveSession> {
    const session = (nativeSession ??= await createNativeSession(events.emitEvent));
    const captureOutput = createCaptureOutput(output);
    const frameStream = frameSource.getFrameStream(output.profile);
    const outputs = { preview: platform.previewOutput, frames: frameStream.output, capture: captureOutput.output };
    source.prepareSession?.(output);
    const [controller] = await session.configure([createConnection(source.device, outputs)], {
      allowHapticsAndSystemSoundsPlayback: true,
    });
    await session.start();
    // On Android `start` resolves before the camera opens. A frame shows that it works, and at which size.
    const frameSize = await waitForFirstFrame(frameStream.startAnalysis());
    return { controls: source.createControls(controller, frameSize), captureOutput };
  }

  async function endActiveSession(): Promise<void> {
    latestStart?.abort();
    if (activeSession === undefined) return;
    const { controls, captureOutput } = activeSession;
    activeSession = undefined;
    // Not awaited: on Android it resolves with a capture result, which a failed camera never delivers.
    controls.resetControls().catch((error) => console.warn('resetControls failed', error));
    if (captureOutput.profile === 'preroll') await captureOutput.encoder.stopEncoding();
  }

  return {
    listLenses,
    async startSession(configuration) {
      await endActiveSession();
      latestStart = new AbortController();
      const { signal } = latestStart;
      const session = await openLens(configuration, signal);
      if (signal.aborted) throw new Error('startSession was superseded by a later call');
      activeSession = session;
      mountOrientation.startUpdates();
      return session.controls.capabilities;
    },
    async stopSession() {
      mountOrientation.stopUpdates();
      await endActiveSession();
      await nativeSession?.stop();
      if (platform.isSessionReusable) return;
      nativeSession?.dispose();
      nativeSession = undefined;
    },
    setZoom: async (zoom) => requireControls().setZoom(zoom),
    addEventListener: events.addListener,
    addRotationListener: mountOrientation.addRotationListener,
    getControls: () => activeSession?.controls,
    getCaptureOutput: () => activeSession?.captureOutput,
    requireControls,
  };
}
