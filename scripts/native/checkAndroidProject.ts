import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { listLinkedPackages } from './linkedPackages';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const RELEASE_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  // Declared by expo-image. It reads the connectivity state and cannot open a connection.
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.RECORD_AUDIO',
  'android.permission.VIBRATE',
  // Adds to the photo library on Android 12 and older.
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** Applies the manifest merger's rules to `manifestPaths`, which are in ascending priority. */
async function mergePermissions(manifestPaths: string[]): Promise<string[]> {
  const permissions = new Set<string>();
  for (const manifestPath of manifestPaths.filter(existsSync)) {
    const { manifest } = (await XML.readXMLAsync({ path: manifestPath })) as AndroidConfig.Manifest.AndroidManifest;
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }
  return [...permissions].sort();
}

/** Covers the manifests of npm packages. Those of their Maven dependencies exist only in a Gradle build. */
async function checkPermissions(sourceDirectory: string): Promise<void> {
  const libraryManifestPaths = listLinkedPackages('android')
    .flatMap((linkedPackage) => linkedPackage.androidDirectories)
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'));
  const getPermissions = (buildType: string): Promise<string[]> =>
    mergePermissions([
      ...libraryManifestPaths,
      path.join(sourceDirectory, 'main/AndroidManifest.xml'),
      path.join(sourceDirectory, buildType, 'AndroidManifest.xml'),
    ]);

  assert.deepEqual(await getPermissions('release'), RELEASE_PERMISSIONS);
  const debugPermissions = await getPermissions('debug');
  assert.ok(debugPermissions.includes('android.permission.INTERNET'), 'Debug builds need INTERNET to reach Metro');
}

async function checkApplication(mainDirectory: string): Promise<void> {
  const manifest = await readAndroidManifestAsync(path.join(mainDirectory, 'AndroidManifest.xml'));
  const application = getMainApplicationOrThrow(manifest);
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
  assert.equal(application.$['android:supportsRtl'], 'false');
  assert.match(getMainActivityOrThrow(manifest).$['android:configChanges'] ?? '', /keyboard.*navigation/);

  const rules = await XML.readXMLAsync({ path: path.join(mainDirectory, 'res/xml/data_extraction_rules.xml') });
  const exclude = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
    $: { domain, path: '.' },
  }));
  const expectedRules = { 'cloud-backup': [{ exclude }], 'device-transfer': [{ exclude }] };
  assert.deepEqual(structuredClone(rules['data-extraction-rules']), expectedRules);
}

export async function checkAndroidProject(androidDirectory: string): Promise<void> {
  await checkPermissions(path.join(androidDirectory, 'app/src'));
  await checkApplication(path.join(androidDirectory, 'app/src/main'));
  assert.match(
    readFileSync(path.join(androidDirectory, 'gradle.properties'), 'utf8'),
    /^AsyncStorage_db_size_in_MB=512$/m,
  );
}
