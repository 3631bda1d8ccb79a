import * as Location from 'expo-location';
import * as MediaLibrary from 'expo-media-library';
import { VisionCamera } from 'react-native-vision-camera';

import { permissions } from '@/device/permissions';

jest.mock('react-native-vision-camera', () => ({ VisionCamera: {} }));
jest.mock('expo-media-library', () => ({ requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })) }));
jest.mock('expo-location', () => ({ requestForegroundPermissionsAsync: jest.fn() }));

it.each([
  ['not-determined', 'undetermined'],
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('reads the camera status %s as %s', async (nativeStatus, expectedStatus) => {
  VisionCamera.cameraPermissionStatus = nativeStatus;

  expect(await permissions.getStatus('camera')).toBe(expectedStatus);
});

it('reports a refused microphone request as denied', async () => {
  VisionCamera.requestMicrophonePermission = async () => false;

  expect(await permissions.requestPermission('microphone')).toBe('denied');
});

it.each([
  ['not-determined', 'denied'],
  ['authorized', 'granted'],
])('reads the status %s as %s after a refusal', async (nativeStatus, expectedStatus) => {
  VisionCamera.requestMicrophonePermission = async () => false;
  await permissions.requestPermission('microphone');

  VisionCamera.microphonePermissionStatus = nativeStatus;

  expect(await permissions.getStatus('microphone')).toBe(expectedStatus);
});

it('requests write-only access to the photo library, with no media type to read', async () => {
  await permissions.requestPermission('photoLibrary');

  expect(MediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

it('returns the answer to the foreground location request', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });

  expect(await permissions.requestPermission('location')).toBe('denied');
});
