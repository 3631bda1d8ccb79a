import type { Rotation } from '@/lib/geometry/rotation';
import type { FrameCrop } from '@/lib/geometry/sensorSpace';
import type { CameraCapabilities, CameraOutput, Lens } from '@/lib/services/cameraSession';

/** Every start and reconfiguration passes through `starting`; controllers reapply their settings at `running`. */
export type CameraStatus = 'off' | 'starting' | 'running' | 'interrupted' | 'failed';

export type CameraState = {
  status: CameraStatus;
  lenses: Lens[];
  /** `lens`, `output` and `capabilities` describe the most recent session, and outlast it. */
  lens: Lens;
  output: CameraOutput;
  capabilities: CameraCapabilities | null;
  zoom: number;
  /** Turns the portrait frame upright. */
  rotation: Rotation;
};

export const INITIAL_CAMERA_STATE: CameraState = {
  status: 'off',
  lenses: [],
  lens: 'wide',
  output: { profile: 'photo' },
  capabilities: null,
  zoom: 1,
  rotation: 0,
};

/** Only its aspect ratio matters: it sizes the preview until the first session reports the real size. */
export const DEFAULT_FRAME_SIZE = { width: 1080, height: 1440 };

export function getFrameCrop(state: CameraState): FrameCrop {
  return { frameSize: state.capabilities?.frameSize ?? DEFAULT_FRAME_SIZE, zoom: state.zoom };
}

/** Digital zoom beyond this factor shows no more detail through a scope. */
const MAX_ZOOM = 10;

export function getMaxZoom(state: CameraState): number {
  return Math.min(state.capabilities?.maxZoom ?? 1, MAX_ZOOM);
}
