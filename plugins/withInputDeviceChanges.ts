import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/**
 * A Bluetooth remote that wakes or sleeps can change Android's `navigation` configuration. Unless the activity declares
 * that change, the system recreates it, which closes the camera.
 */
const withInputDeviceChanges: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const configChanges = new Set(attributes['android:configChanges']?.split('|')).add('navigation');
    attributes['android:configChanges'] = [...configChanges].join('|');
    return modConfig;
  });

export default withInputDeviceChanges;
