import * as Location from 'expo-location';
import * as MediaLibrary from 'expo-media-library';
import { Linking } from 'react-native';
import { VisionCamera, type PermissionStatus as CameraPermissionStatus } from 'react-native-vision-camera';

import type { PermissionName, Permissions, PermissionStatus } from '@/lib/services/permissions';

const IS_WRITE_ONLY = true;

const CAMERA_STATUSES: Record<CameraPermissionStatus, PermissionStatus> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

const STATUS_READERS: Record<PermissionName, () => Promise<PermissionStatus>> = {
  camera: async () => CAMERA_STATUSES[VisionCamera.cameraPermissionStatus],
  microphone: async () => CAMERA_STATUSES[VisionCamera.microphonePermissionStatus],
  photoLibrary: async () => (await MediaLibrary.getPermissionsAsync(IS_WRITE_ONLY, [])).status,
  location: async () => (await Location.getForegroundPermissionsAsync()).status,
};

const REQUESTERS: Record<PermissionName, () => Promise<PermissionStatus>> = {
  camera: async () => ((await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied'),
  microphone: async () => ((await VisionCamera.requestMicrophonePermission()) ? 'granted' : 'denied'),
  photoLibrary: async () => (await MediaLibrary.requestPermissionsAsync(IS_WRITE_ONLY, [])).status,
  location: async () => (await Location.requestForegroundPermissionsAsync()).status,
};

/** On Android, VisionCamera reports a refused permission as `not-determined` for as long as it can be requested again. */
const refusedNames = new Set<PermissionName>();

export const permissions: Permissions = {
  async getStatus(name) {
    const status = await STATUS_READERS[name]();
    return status === 'undetermined' && refusedNames.has(name) ? 'denied' : status;
  },
  async requestPermission(name) {
    const status = await REQUESTERS[name]();
    if (status === 'denied') refusedNames.add(name);
    return status;
  },
  openSystemSettings: () => Linking.openSettings(),
};
