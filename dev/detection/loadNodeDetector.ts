import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Detector } from '@/lib/services/detector';

import { loadLiteRtDetector } from './liteRtDetector';

const WASM_DIRECTORY = path.join(path.dirname(require.resolve('@litertjs/core/package.json')), 'wasm');
const MODEL_PATH = path.join(__dirname, '../../assets/models/bird_detector.tflite');

/** The Emscripten loader is CommonJS inside an ES module package, so `require` rejects it. */
function importScripts(scriptPath: string): void {
  const evaluateLoader = new Function(
    'require',
    '__dirname',
    '__filename',
    `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`,
  );
  Object.assign(globalThis, { ModuleFactory: evaluateLoader(require, WASM_DIRECTORY, scriptPath) });
}

export async function loadNodeDetector(): Promise<Detector> {
  // LiteRT.js loads only in a page or a web worker, so Node is given the worker globals that it reads.
  Object.assign(globalThis, { self: globalThis, importScripts });
  return loadLiteRtDetector(`${WASM_DIRECTORY}/`, new Uint8Array(readFileSync(MODEL_PATH)));
}
