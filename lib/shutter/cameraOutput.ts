import type { CameraOutput, ClipResolution } from '@/lib/services/cameraSession';

export type CaptureKind = 'photos' | 'clip';

export type OutputConditions = {
  isPrerollRequested: boolean;
  isPrerollAvailable: boolean;
  clipResolution: ClipResolution;
  isQualityReduced: boolean;
  isAudioEnabled: boolean;
};

/** Returns the output that captures `kind` best. */
export function selectCameraOutput(kind: CaptureKind, conditions: OutputConditions): CameraOutput {
  const { clipResolution, isQualityReduced, isAudioEnabled } = conditions;
  const hasPreroll = conditions.isPrerollRequested && conditions.isPrerollAvailable;
  if (kind === 'photos' && !hasPreroll) return { profile: 'photo' };
  const resolution = isQualityReduced && clipResolution === '4K' ? '1080' : clipResolution;
  return { profile: hasPreroll ? 'preroll' : 'video', resolution, isAudioEnabled };
}

/** Returns whether a capture of `kind` may go on with `output`, although the settings may now select another. */
export function canKeepOutput(output: CameraOutput, kind: CaptureKind, conditions: OutputConditions): boolean {
  if (output.profile === 'photo') return kind === 'photos';
  if (output.resolution === '4K' && conditions.isQualityReduced) return false;
  return output.profile === 'preroll' ? conditions.isPrerollAvailable : kind === 'clip';
}
