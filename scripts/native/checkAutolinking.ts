import assert from 'node:assert/strict';

import { listLinkedPackages, type Platform } from './linkedPackages';

const SHARED_MODULE_NAMES = ['device-events', 'frame-sampler', 'packet-encoder', 'watch-bridge'];

function assertModulesLinked(platform: Platform, expectedNames: string[]): void {
  const linkedNames = listLinkedPackages(platform).map((linkedPackage) => linkedPackage.name);
  const missingNames = expectedNames.filter((name) => !linkedNames.includes(name));
  assert.ok(missingNames.length === 0, `Autolinking for ${platform} did not find ${missingNames.join(', ')}`);
}

export function checkAutolinking(): void {
  assertModulesLinked('ios', SHARED_MODULE_NAMES);
  assertModulesLinked('android', [...SHARED_MODULE_NAMES, 'camera-controls']);
}
