import pTimeout from 'p-timeout';
import { VisionCamera, type CameraSession as NativeSession } from 'react-native-vision-camera';

import { createEmitter } from '@/lib/events/emitter';
import { LENSES, type CameraConfiguration, type CameraEvent, type CameraSession } from '@/lib/services/cameraSession';

import type { CameraPlatform, LensControls, LensSource } from './cameraPlatform';
import { createCaptureOutputFactory, type CaptureOutput } from './captureOutput';
import type { DeviceFrameSource } from './frameSource';
import type { MountOrientation } from './mountOrientation';
import { createConnection, createNativeSession } from './nativeSession';

const FIRST_FRAME_TIMEOUT_MS = 5000;

export type DeviceCameraSession = CameraSession & {
  /** Both return `undefined` unless a session is running. */
  getControls: () => LensControls | undefined;
  getCaptureOutput: () => CaptureOutput | undefined;
  requireControls: () => LensControls;
};

type Dependencies = { platform: CameraPlatform; frameSource: DeviceFrameSource; mountOrientation: MountOrientation };

type ActiveSession = { controls: LensControls; captureOutput: CaptureOutput };

export function createCameraSession({ platform, frameSource, mountOrientation }: Dependencies): DeviceCameraSession {
  const events = createEmitter<CameraEvent>();
  const createCaptureOutput = createCaptureOutputFactory(platform);
  /** Keyed by configuration, so that a source that delivers no frames delays only the first start. */
  const workingSourceIndices = new Map<string, number>();
  let nativeSession: NativeSession | undefined;
  let activeSession: ActiveSession | undefined;

  function requireControls(): LensControls {
    if (activeSession === undefined) throw new Error('The camera session is not running');
    return activeSession.controls;
  }

  async function openSource(source: LensSource, { output }: CameraConfiguration): Promise<ActiveSession> {
    nativeSession ??= await createNativeSession(events.emitEvent);
    const captureOutput = createCaptureOutput(output);
    const frameStream = frameSource.getFrameStream(output.profile);
    const outputs = { preview: platform.previewOutput, frames: frameStream.output, capture: captureOutput.output };
    source.prepareSession?.(output);
    const [controller] = await nativeSession.configure([createConnection(source.device, outputs)], {
      allowHapticsAndSystemSoundsPlayback: true,
    });
    await nativeSession.start();
    // On Android `start` resolves before the camera opens. A frame shows that it works, and at which size.
    const frameSize = await pTimeout(frameStream.startAnalysis(), {
      milliseconds: FIRST_FRAME_TIMEOUT_MS,
      message: `The camera delivered no frame within ${FIRST_FRAME_TIMEOUT_MS} ms`,
    });
    return { controls: source.createControls(controller, frameSize), captureOutput };
  }

  async function openLens(configuration: CameraConfiguration): Promise<ActiveSession> {
    const sources = platform.listLensSources(await VisionCamera.createDeviceFactory(), configuration.lens);
    const configurationKey = JSON.stringify(configuration);
    let lastError: unknown = new Error(`The phone has no rear camera for the lens ${configuration.lens}`);
    for (let index = workingSourceIndices.get(configurationKey) ?? 0; index < sources.length; index++) {
      try {
        const session = await openSource(sources[index], configuration);
        workingSourceIndices.set(configurationKey, index);
        return session;
      } catch (error) {
        lastError = error;
      }
    }
    throw lastError;
  }

  async function endActiveSession(): Promise<void> {
    if (activeSession === undefined) return;
    const { controls, captureOutput } = activeSession;
    activeSession = undefined;
    // Not awaited: on Android it resolves with a capture result, which a failed camera never delivers.
    controls.resetControls().catch((error) => console.warn('resetControls failed', error));
    if (captureOutput.profile === 'preroll') await captureOutput.encoder.stopEncoding();
  }

  return {
    async listLenses() {
      const deviceFactory = await VisionCamera.createDeviceFactory();
      return LENSES.filter((lens) => platform.listLensSources(deviceFactory, lens).length > 0);
    },
    async startSession(configuration) {
      await endActiveSession();
      activeSession = await openLens(configuration);
      mountOrientation.startUpdates();
      return activeSession.controls.capabilities;
    },
    async stopSession() {
      mountOrientation.stopUpdates();
      await endActiveSession();
      await nativeSession?.stop();
    },
    setZoom: async (zoom) => requireControls().setZoom(zoom),
    addEventListener: events.addListener,
    addRotationListener: mountOrientation.addRotationListener,
    getControls: () => activeSession?.controls,
    getCaptureOutput: () => activeSession?.captureOutput,
    requireControls,
  };
}
