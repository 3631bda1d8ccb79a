import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { IOSConfig } from 'expo/config-plugins';

import { runInTemporaryDirectory } from '@/scripts/runInTemporaryDirectory';

import { checkAndroidProject } from './checkAndroidProject';
import { listSourceFiles, PROJECT_ROOT, runExpo } from './project';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets/images', 'plugins', 'targets'];

const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  // expo-dev-launcher adds this key to find Metro, and a build phase that removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
];

function checkInfoPlist(projectDirectory: string): void {
  const infoPlist = readFileSync(IOSConfig.Paths.getInfoPlistPath(projectDirectory), 'utf8');
  const usageKeys = [...infoPlist.matchAll(/<key>(\w+UsageDescription)<\/key>/g)].map(([, key]) => key);
  assert.deepEqual(usageKeys.sort(), IOS_USAGE_KEYS);
  assert.match(infoPlist, /<key>UIApplicationSceneManifest<\/key>/);
}

function listXcodeTargets(projectDirectory: string): string[] {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
  return IOSConfig.Target.getNativeTargets(project).map(([, target]) => target.name);
}

function listGradleProjects(projectDirectory: string): string[] {
  const settings = readFileSync(path.join(projectDirectory, 'android/settings.gradle'), 'utf8');
  return [...settings.matchAll(/^include '(.+)'$/gm)].map(([, projectPath]) => projectPath);
}

type ExpectedTargets = { xcodeTargets: string[]; gradleProjects: string[] };

/** Generates the native projects in a copy, because prebuild writes into the project that it reads. */
function checkPrebuild(watchFlag: string, expected: ExpectedTargets): Promise<void> {
  return runInTemporaryDirectory(async (projectDirectory) => {
    for (const filePath of listSourceFiles(...PREBUILD_INPUTS)) {
      cpSync(path.join(PROJECT_ROOT, filePath), path.join(projectDirectory, filePath));
    }
    symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectDirectory, 'node_modules'), 'junction');
    runExpo(projectDirectory, ['prebuild', '--no-install'], { EYERING_WATCH: watchFlag });

    assert.deepEqual(listXcodeTargets(projectDirectory), expected.xcodeTargets);
    assert.deepEqual(listGradleProjects(projectDirectory), expected.gradleProjects);
    checkInfoPlist(projectDirectory);
    await checkAndroidProject(path.join(projectDirectory, 'android'));
  });
}

export function checkPhonePrebuild(): Promise<void> {
  return checkPrebuild('0', { xcodeTargets: ['Eyering'], gradleProjects: [':app'] });
}

export function checkWatchPrebuild(): Promise<void> {
  return checkPrebuild('1', { xcodeTargets: ['Eyering', 'EyeringWatch'], gradleProjects: [':app', ':wear'] });
}
