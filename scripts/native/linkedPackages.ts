import { execFileSync } from 'node:child_process';

import { PROJECT_ROOT } from './project';

export type Platform = 'android' | 'ios';

export type LinkedPackage = { name: string; androidDirectories: string[] };

type ExpoModules = { modules: { packageName: string; projects?: { sourceDir: string }[] }[] };
type ReactNativeConfig = { dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }> };

function runAutolinking<Result>(command: string, platform: string): Result {
  const nodeArguments = [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, nodeArguments, { cwd: PROJECT_ROOT, encoding: 'utf8' }));
}

/** Lists the Expo modules and the React Native libraries that a native build links. */
export function listLinkedPackages(platform: Platform): LinkedPackage[] {
  const { modules } = runAutolinking<ExpoModules>('resolve', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = runAutolinking<ReactNativeConfig>('react-native-config', platform);
  return [
    ...modules.map(({ packageName, projects = [] }) => ({
      name: packageName,
      androidDirectories: projects.map((project) => project.sourceDir),
    })),
    ...Object.entries(dependencies).map(([name, { platforms }]) => ({
      name,
      androidDirectories: platforms.android ? [platforms.android.sourceDir] : [],
    })),
  ];
}
