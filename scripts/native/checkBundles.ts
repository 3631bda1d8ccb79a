import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { runInTemporaryDirectory } from '@/scripts/runInTemporaryDirectory';

import type { Platform } from './linkedPackages';
import { PROJECT_ROOT, runExpo } from './project';

type ExportMetadata = { fileMetadata: Record<Platform, { bundle: string; assets: { ext: string }[] }> };

/** Compiles both release bundles, which fails on an import or on syntax that only the browser accepts. */
export function checkBundles(): Promise<void> {
  return runInTemporaryDirectory((outputDirectory) => {
    runExpo(PROJECT_ROOT, ['export', '--platform', 'android', '--platform', 'ios', '--output-dir', outputDirectory]);
    const metadata: ExportMetadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
    for (const { bundle, assets } of [metadata.fileMetadata.android, metadata.fileMetadata.ios]) {
      assert.equal(path.extname(bundle), '.hbc', `${bundle} is not Hermes bytecode`);
      const hasModel = assets.some((asset) => asset.ext === 'tflite');
      assert.ok(hasModel, `The assets of ${bundle} lack the detector model`);
    }
  });
}
