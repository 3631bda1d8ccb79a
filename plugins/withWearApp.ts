import { cpSync } from 'node:fs';
import path from 'node:path';

import { withDangerousMod, withSettingsGradle, type ConfigPlugin } from 'expo/config-plugins';

const WEAR_PROJECT_SETTINGS = `
include ':wear'
project(':wear').projectDir = new File(rootDir, '../targets/wear')
`;

const withWearIcon: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      cpSync(
        path.join(projectRoot, 'assets/images/icon.png'),
        path.join(projectRoot, 'targets/wear/src/main/res/mipmap-nodpi/ic_launcher.png'),
      );
      return modConfig;
    },
  ]);

/** Adds the Wear OS companion to the Gradle build as the `:wear` application. */
const withWearApp: ConfigPlugin = (config) =>
  withSettingsGradle(withWearIcon(config), (modConfig) => {
    const { modResults } = modConfig;
    if (!modResults.contents.includes(WEAR_PROJECT_SETTINGS)) modResults.contents += WEAR_PROJECT_SETTINGS;
    return modConfig;
  });

export default withWearApp;
