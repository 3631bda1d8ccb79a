import type { AddListener } from '@/lib/events/emitter';
import type { Size } from '@/lib/geometry/rect';
import type { Rotation } from '@/lib/geometry/rotation';

export const LENSES = ['ultra', 'wide', 'tele'] as const;
export type Lens = (typeof LENSES)[number];

export const CLIP_RESOLUTIONS = ['720', '1080', '4K'] as const;
export type ClipResolution = (typeof CLIP_RESOLUTIONS)[number];

/** Portrait pixel size of each clip resolution. */
export const CLIP_SIZES: Record<ClipResolution, Size> = {
  '720': { width: 720, height: 1280 },
  '1080': { width: 1080, height: 1920 },
  '4K': { width: 2160, height: 3840 },
};

export const FRAME_RATE = 30;

/** The output bound beside the preview and the frames: `StillCamera` (4:3), `VideoRecorder` or `PacketEncoder` (16:9). */
export type CameraOutput =
  { profile: 'photo' } | { profile: 'video' | 'preroll'; resolution: ClipResolution; isAudioEnabled: boolean };

export type CameraConfiguration = { lens: Lens; output: CameraOutput };

export type SensorLimits = { minIso: number; maxIso: number; minShutterS: number; maxShutterS: number };

/** What the phone negotiated for one configuration. */
export type CameraCapabilities = {
  /** Portrait pixel size of the analysis frames. The preview has the same aspect ratio. */
  frameSize: Size;
  /** Relative to the lens, whose own field of view is 1. */
  maxZoom: number;
  /** `true` when the phone could not lock the wide lens, and may change to another by itself. */
  canSwitchLens?: boolean;
  supportsManualFocus: boolean;
  /** `null` when the lens does not accept a manual ISO and shutter. */
  sensorLimits: SensorLimits | null;
  whiteBalanceControl: 'gains' | 'region' | 'none';
};

export type CameraEvent =
  { type: 'interrupted'; reason: 'systemPressure' | 'other' } | { type: 'resumed' } | { type: 'failed'; error: Error };

export type CameraSession = {
  /** Lists the rear lenses, widest first. A failed start removes an ultra or tele lens that cannot be locked. */
  listLenses: () => Promise<Lens[]>;
  /** Starts or reconfigures the session, which resets zoom, focus and exposure. Calls do not overlap. */
  startSession: (configuration: CameraConfiguration) => Promise<CameraCapabilities>;
  stopSession: () => Promise<void>;
  /** Crops the selected lens. It never switches to another lens. */
  setZoom: (zoom: number) => Promise<void>;
  addEventListener: AddListener<CameraEvent>;
  /** Reports the rotation that turns the portrait frame upright: 90 when the phone's top edge points right. */
  addRotationListener: AddListener<Rotation>;
};
