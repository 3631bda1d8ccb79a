import type {
  CameraController,
  CameraDevice,
  CameraDeviceFactory,
  CameraOrientation,
  CameraPreviewOutput,
  QualityPrioritization,
} from 'react-native-vision-camera';

import type { Size } from '@/lib/geometry/rect';
import type { Rotation } from '@/lib/geometry/rotation';
import type { CameraCapabilities, CameraOutput, Lens } from '@/lib/services/cameraSession';
import type { ExposureControl } from '@/lib/services/exposureControl';
import type { FocusControl } from '@/lib/services/focusControl';
import type { VideoRecorder } from '@/lib/services/videoRecorder';

/** The controls of one configured session. */
export type LensControls = {
  capabilities: CameraCapabilities;
  focus: FocusControl;
  exposure: ExposureControl;
  setZoom: (zoom: number) => Promise<void>;
  /** Returns focus, exposure and white balance to automatic. Both platforms keep them between sessions. */
  resetControls: () => Promise<void>;
};

/** One way to open a lens. */
export type LensSource = {
  device: CameraDevice;
  /** Called before the session is configured. */
  prepareSession?: (output: CameraOutput) => void;
  createControls: (controller: CameraController, frameSize: Size) => LensControls;
};

/** Everything that differs between iOS and Android. */
export type CameraPlatform = {
  previewOutput: CameraPreviewOutput;
  /** Defined where a session depends on whether the preview view is drawn. */
  setPreviewVisible?: (isVisible: boolean) => void;
  /** Whether a native session can always be started again after a stop. */
  isSessionReusable: boolean;
  /** The length of one unit of `Frame.timestamp`. */
  timestampUnitMs: number;
  /** VisionCamera names the two landscape device orientations oppositely on the two platforms. */
  mountRotations: Record<CameraOrientation, Rotation>;
  photoPrioritization: QualityPrioritization;
  clipFileExtension: VideoRecorder['fileExtension'];
  /** Returns the sources to try in order, or none when the phone lacks `lens`. */
  listLensSources: (deviceFactory: CameraDeviceFactory, lens: Lens) => LensSource[];
};
