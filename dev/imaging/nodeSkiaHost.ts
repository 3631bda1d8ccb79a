import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import loadCanvasKit from 'canvaskit-wasm/full';
import sharp from 'sharp';

import type { SkiaApi } from '@/lib/fringe/skia/images';
import type { SkiaHost } from '@/lib/fringe/skia/skiaHost';
import type { FileSystem } from '@/lib/services/fileSystem';

let skiaPromise: Promise<SkiaApi> | undefined;

export function loadSkia(): Promise<SkiaApi> {
  // Each build of the package has its own copy of the same type declarations.
  skiaPromise ??= loadCanvasKit().then((canvasKit) => JsiSkApi(canvasKit) as unknown as SkiaApi);
  return skiaPromise;
}

/** Runs the production shaders on CanvasKit's CPU backend, for scripts and tests. */
export function createNodeSkiaHost(fileSystem: Pick<FileSystem, 'readFile'>): SkiaHost {
  return {
    runTask: async (task, ...taskArguments) => task(await loadSkia(), ...taskArguments),
    createPreview: async (path, { x, y, width, height }, outputSize) =>
      sharp(await fileSystem.readFile(path))
        .autoOrient()
        .extract({ left: x, top: y, width, height })
        .resize({ ...outputSize, fit: 'fill' })
        .jpeg({ quality: 90 })
        .toBuffer(),
  };
}
