import { getGlobalLiteRtPromise, loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';

import { decodeDetections } from '@/lib/detection/decodeDetections';
import { DETECTOR_INPUT_SIZE } from '@/lib/detection/detectorModel';
import type { Detector } from '@/lib/services/detector';

/** LiteRT writes its start-up log to the error stream too. */
function printRuntimeError(line: string): void {
  if (!/^(INFO|WARNING):/.test(line)) console.error(line);
}

async function loadRuntime(wasmDirectory: string): Promise<void> {
  // The loader takes its Emscripten options from the global `Module`.
  Object.assign(globalThis, { Module: { printErr: printRuntimeError } });
  // It also prints a stack trace when WebGPU, which is not used here, is missing, and has no option to prevent that.
  const { warn } = console;
  console.warn = () => {};
  await loadLiteRt(wasmDirectory).finally(() => Object.assign(console, { warn }));
}

/** Runs the bundled model in LiteRT.js. `modelSource` is a URL or the file's bytes. */
export async function loadLiteRtDetector(wasmDirectory: string, modelSource: string | Uint8Array): Promise<Detector> {
  await (getGlobalLiteRtPromise() ?? loadRuntime(wasmDirectory));
  const model = await loadAndCompile(modelSource, { accelerator: 'wasm' });
  return {
    async detect(frame) {
      // Tensors live in WebAssembly memory, which is not garbage-collected.
      const input = new Tensor(new Uint8Array(frame), [1, DETECTOR_INPUT_SIZE, DETECTOR_INPUT_SIZE, 3]);
      const outputs = await model.run(input).finally(() => input.delete());
      const [encodings, scores] = outputs.map((output) => output.toTypedArray() as Uint8Array);
      for (const output of outputs) output.delete();
      return decodeDetections(encodings, scores);
    },
  };
}
