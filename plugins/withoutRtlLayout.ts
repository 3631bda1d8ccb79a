import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/**
 * With a right-to-left system language, Android swaps `left` and `right` in every style, which would mirror the tracking
 * box and the Trap zone against the preview. iOS does so only for an app that is localized in such a language.
 */
const withoutRtlLayout: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$['android:supportsRtl'] = 'false';
    return modConfig;
  });

export default withoutRtlLayout;
