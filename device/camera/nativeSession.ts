import {
  CommonDynamicRanges,
  VisionCamera,
  type CameraDevice,
  type CameraOutput,
  type CameraSession,
  type CameraSessionConnection,
} from 'react-native-vision-camera';

import { FRAME_RATE, type CameraEvent } from '@/lib/services/cameraSession';

type SessionOutputs = { preview: CameraOutput; frames: CameraOutput; capture: CameraOutput };

export async function createNativeSession(onEvent: (event: CameraEvent) => void): Promise<CameraSession> {
  const session = await VisionCamera.createCameraSession(false);
  session.addOnErrorListener((error) => onEvent({ type: 'failed', error }));
  session.addOnInterruptionEndedListener(() => onEvent({ type: 'resumed' }));
  session.addOnInterruptionStartedListener((reason) => {
    const isSystemPressure = reason === 'video-device-not-available-due-to-system-pressure';
    onEvent({ type: 'interrupted', reason: isSystemPressure ? 'systemPressure' : 'other' });
  });
  return session;
}

export function createConnection(device: CameraDevice, outputs: SessionOutputs): CameraSessionConnection {
  return {
    input: device,
    outputs: Object.values(outputs).map((output) => ({ output, mirrorMode: 'off' })),
    // An earlier constraint has more weight.
    constraints: [
      { resolutionBias: outputs.capture },
      { fps: FRAME_RATE },
      // The sampler reads 8-bit planes, and metering assumes a fixed tone curve.
      { videoDynamicRange: CommonDynamicRanges.ANY_SDR },
      // Stabilization crops and shifts the image, which would move the eyepiece circle.
      { videoStabilizationMode: 'off' },
      { previewStabilizationMode: 'off' },
      { resolutionBias: outputs.frames },
    ],
  };
}
