import type { CameraController } from 'react-native-vision-camera';

import { createCenteredRect, getRectCenter, type Rect, type Size } from '@/lib/geometry/rect';
import { mapRegionRectToFrame } from '@/lib/geometry/rectTransforms';
import { invertRotation, rotateRect, rotateSize, type Rotation } from '@/lib/geometry/rotation';
import type { CameraControls, CaptureControls, CaptureState, LensCharacteristics } from '@/modules/camera-controls';

/** The Camera2 state that the focus and exposure controls of one session share. */
export type InteropSession = {
  characteristics: LensCharacteristics;
  getCaptureState: () => CaptureState;
  /** Merges `changes` into the controls in effect. An `undefined` value returns that control to automatic. */
  updateControls: (changes: CaptureControls) => Promise<void>;
  /** Converts a rect in frame space to sensor pixels. Returns `undefined` before the first capture result. */
  mapRegionToSensor: (region: Rect) => Rect | undefined;
};

type Options = { controller: CameraController; characteristics: LensCharacteristics; frameSize: Size };

/** A stream shows the largest centred part of `cropRegion` that has the aspect ratio of its buffers. */
function computeStreamRect(cropRegion: Rect, bufferSize: Size): Rect {
  const scale = Math.min(cropRegion.width / bufferSize.width, cropRegion.height / bufferSize.height);
  const size = { width: bufferSize.width * scale, height: bufferSize.height * scale };
  return createCenteredRect(getRectCenter(cropRegion), size);
}

export function createInteropSession(cameraControls: CameraControls, options: Options): InteropSession {
  const { controller, characteristics, frameSize } = options;
  const frameToBuffer = invertRotation(characteristics.sensorRotation as Rotation);
  let controls: CaptureControls = {};

  return {
    characteristics,
    getCaptureState: () => cameraControls.getCaptureState(),
    updateControls(changes) {
      controls = { ...controls, ...changes };
      return cameraControls.applyControls(controller, controls);
    },
    mapRegionToSensor(region) {
      const { cropRegion } = cameraControls.getCaptureState();
      if (cropRegion === undefined) return undefined;
      const streamRect = computeStreamRect(cropRegion, rotateSize(frameSize, frameToBuffer));
      return mapRegionRectToFrame(rotateRect(region, frameToBuffer), streamRect);
    },
  };
}
