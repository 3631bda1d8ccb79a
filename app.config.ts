import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.eyering';

/** The companions are opt-in, so that the phone app builds without the watch toolchains. */
const watchPlugins = process.env.EYERING_WATCH === '1' ? ['@bacons/apple-targets', './plugins/withWearApp'] : [];

const config: ExpoConfig = {
  name: 'Eyering',
  slug: 'eyering',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/images/icon.png',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    // AVCaptureEventInteraction, which delivers the volume keys, requires iOS 17.2.
    deploymentTarget: '17.2',
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSCameraUsageDescription: 'Eyering uses the camera to see through your scope.',
      NSMicrophoneUsageDescription: 'Eyering uses the microphone for the sound in your clips.',
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: '#D1FAE5' },
    allowBackup: false,
    permissions: ['android.permission.CAMERA', 'android.permission.RECORD_AUDIO'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: [
    [
      'expo-build-properties',
      {
        // PowerManager's thermal status requires Android 10.
        android: { minSdkVersion: 29 },
        // The iOS 27 SDK requires the scene lifecycle.
        ios: { enableSceneSupport: true },
      },
    ],
    ['expo-splash-screen', { image: './assets/images/splash-icon.png', imageWidth: 128, backgroundColor: '#000000' }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Eyering notes where each capture was taken, as roughly as you choose. It stays on this phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        savePhotosPermission: 'Eyering adds your captures to your photo library. It never reads the library.',
        photosPermission: false,
        granularPermissions: [],
      },
    ],
    ['./plugins/withAsyncStorageSize', { sizeMb: 512 }],
    './plugins/withInputDeviceChanges',
    './plugins/withoutDeviceTransfer',
    './plugins/withoutReleaseInternet',
    './plugins/withoutRtlLayout',
    ...watchPlugins,
  ],
};

export default config;
