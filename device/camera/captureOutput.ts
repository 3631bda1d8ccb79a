import {
  CommonResolutions,
  VisionCamera,
  type CameraPhotoOutput,
  type CameraVideoOutput,
} from 'react-native-vision-camera';

import { CLIP_SIZES, FRAME_RATE, type CameraOutput } from '@/lib/services/cameraSession';
import { createNativePacketEncoder, type NativePacketEncoder } from '@/modules/packet-encoder';

import type { CameraPlatform } from './cameraPlatform';

const JPEG_QUALITY = 0.95;

/** The native output that a profile binds beside the preview and the frames. */
export type CaptureOutput =
  | { profile: 'photo'; output: CameraPhotoOutput }
  | { profile: 'video'; output: CameraVideoOutput }
  | { profile: 'preroll'; output: NativePacketEncoder['cameraOutput']; encoder: NativePacketEncoder };

export function createCaptureOutputFactory(platform: CameraPlatform): (requested: CameraOutput) => CaptureOutput {
  // Reused, because each photo output on Android loads a sound pool that is never released.
  const photoOutput = VisionCamera.createPhotoOutput({
    targetResolution: CommonResolutions.HIGHEST_4_3,
    containerFormat: 'jpeg',
    quality: JPEG_QUALITY,
    qualityPrioritization: platform.photoPrioritization,
  });

  return (requested) => {
    if (requested.profile === 'photo') return { profile: 'photo', output: photoOutput };
    const { isAudioEnabled } = requested;
    const size = CLIP_SIZES[requested.resolution];
    if (requested.profile === 'video') {
      const options = { targetResolution: size, enableAudio: isAudioEnabled, fileType: platform.clipFileExtension };
      return { profile: 'video', output: VisionCamera.createVideoOutput(options) };
    }
    const encoder = createNativePacketEncoder({ ...size, frameRate: FRAME_RATE, isAudioEnabled });
    return { profile: 'preroll', output: encoder.cameraOutput, encoder };
  };
}

export function requireProfile<Profile extends CaptureOutput['profile']>(
  captureOutput: CaptureOutput | undefined,
  profile: Profile,
): Extract<CaptureOutput, { profile: Profile }> {
  if (captureOutput?.profile !== profile) {
    throw new Error(`The session's profile must be ${profile}, received ${captureOutput?.profile ?? 'no session'}`);
  }
  return captureOutput as Extract<CaptureOutput, { profile: Profile }>;
}
