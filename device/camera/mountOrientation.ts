import { VisionCamera, type CameraOrientation } from 'react-native-vision-camera';

import { createEmitter, type AddListener } from '@/lib/events/emitter';
import type { Rotation } from '@/lib/geometry/rotation';

import type { CameraPlatform } from './cameraPlatform';

/** Follows the accelerometer, because the interface is locked to portrait. A phone that lies flat keeps its value. */
export type MountOrientation = {
  startUpdates: () => void;
  stopUpdates: () => void;
  getOrientation: () => CameraOrientation;
  addRotationListener: AddListener<Rotation>;
};

export function createMountOrientation({ mountRotations }: CameraPlatform): MountOrientation {
  const manager = VisionCamera.createOrientationManager('device');
  const rotations = createEmitter<Rotation>();
  return {
    startUpdates: () =>
      manager.startOrientationUpdates((orientation) => rotations.emitEvent(mountRotations[orientation])),
    stopUpdates: () => manager.stopOrientationUpdates(),
    getOrientation: () => manager.currentOrientation ?? 'up',
    addRotationListener: rotations.addListener,
  };
}
