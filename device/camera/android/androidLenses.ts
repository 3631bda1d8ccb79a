import type { CameraDevice, CameraDeviceFactory } from 'react-native-vision-camera';

import type { Lens } from '@/lib/services/cameraSession';
import type { CameraControls, LensCharacteristics } from '@/modules/camera-controls';

/** Magnifications relative to the default rear camera. */
const MAX_ULTRA_MAGNIFICATION = 0.8;
const MIN_TELE_MAGNIFICATION = 1.5;

/** An unpinned logical camera may zoom to this fraction of its tele lens's magnification. */
const LENS_SWITCH_MARGIN = 0.9;

export type AndroidLens = {
  device: CameraDevice;
  /** Set when the lens is a member of the logical camera `device`. */
  physicalCameraId?: string;
  characteristics: LensCharacteristics;
  /** The zoom ratio of `device` that shows the lens's whole field of view. */
  baseZoomRatio: number;
  /** The zoom ratio above which `device` would switch to another lens. */
  maxZoomRatio: number;
  canSwitchLens: boolean;
};

function computeMagnification(lens: LensCharacteristics, reference: LensCharacteristics): number {
  return lens.focalLengthMm / lens.sensorWidthMm / (reference.focalLengthMm / reference.sensorWidthMm);
}

function classifyLens(lens: LensCharacteristics, defaultLens: LensCharacteristics): Lens {
  // Some phones list a crop of the main sensor as another camera with the same focal length.
  if (lens.focalLengthMm === defaultLens.focalLengthMm) return 'wide';
  const magnification = computeMagnification(lens, defaultLens);
  if (magnification <= MAX_ULTRA_MAGNIFICATION) return 'ultra';
  return magnification >= MIN_TELE_MAGNIFICATION ? 'tele' : 'wide';
}

function describeDevice(controls: CameraControls, device: CameraDevice): AndroidLens {
  const characteristics = controls.getLensCharacteristics(device.id);
  return { device, characteristics, baseZoomRatio: 1, maxZoomRatio: Infinity, canSwitchLens: false };
}

function listMembers(controls: CameraControls, camera: AndroidLens): AndroidLens[] {
  return camera.characteristics.physicalCameraIds.map((physicalCameraId) => {
    const characteristics = controls.getLensCharacteristics(physicalCameraId);
    const baseZoomRatio = computeMagnification(characteristics, camera.characteristics);
    return { ...camera, physicalCameraId, characteristics, baseZoomRatio };
  });
}

/** Returns the ways to open `lens`, best first. */
export function listAndroidLenses(
  controls: CameraControls,
  deviceFactory: CameraDeviceFactory,
  lens: Lens,
): AndroidLens[] {
  const defaultDevice = deviceFactory.getDefaultCamera('back');
  if (defaultDevice === undefined) return [];
  const defaultCamera = describeDevice(controls, defaultDevice);
  const isOfType = (candidate: AndroidLens, type: Lens): boolean =>
    candidate.characteristics.isColorCamera &&
    classifyLens(candidate.characteristics, defaultCamera.characteristics) === type;

  const cameras = deviceFactory.cameraDevices
    .filter((device) => device.position === 'back')
    .map((device) => describeDevice(controls, device));
  const singleLensCameras = cameras.filter((camera) => camera.characteristics.physicalCameraIds.length === 0);
  // The largest sensor excludes a macro camera. On a tie a separate camera wins, because pinning varies by vendor.
  const lockedLenses = [...singleLensCameras, ...cameras.flatMap((camera) => listMembers(controls, camera))]
    .filter((candidate) => isOfType(candidate, lens))
    .sort((first, second) => second.characteristics.sensorWidthMm - first.characteristics.sensorWidthMm)
    .slice(0, 1);
  const defaultMembers = listMembers(controls, defaultCamera);
  if (lens !== 'wide' || defaultMembers.length === 0) return lockedLenses;

  // The app must have a camera even where pinning fails, so the wide lens falls back to the logical camera.
  const teleRatios = defaultMembers.filter((member) => isOfType(member, 'tele')).map((member) => member.baseZoomRatio);
  const maxZoomRatio = LENS_SWITCH_MARGIN * Math.min(...teleRatios);
  const canSwitchLens = defaultMembers.some((member) => isOfType(member, 'ultra') || isOfType(member, 'tele'));
  return [...lockedLenses, { ...defaultCamera, maxZoomRatio, canSwitchLens }];
}
