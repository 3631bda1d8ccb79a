import { Skia } from '@shopify/react-native-skia';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

import { createSkiaImageProcessor } from '@/lib/fringe/skiaImageProcessor';
import type { FileSystem } from '@/lib/services/fileSystem';
import type { ImageProcessor } from '@/lib/services/imageProcessor';

import { createPreview } from './createPreview';

/** With its margin, a tile stays under 2048 px, the smallest texture limit of OpenGL ES 3 and Metal. */
const TILE_SIDE_PX = 1024;

export function createDeviceImageProcessor(fileSystem: Pick<FileSystem, 'getUri'>): ImageProcessor {
  // The runtime has one thread, on which Skia creates a GPU context of its own.
  const runtime = createWorkletRuntime({ name: 'imaging' });
  return createSkiaImageProcessor({
    runTask: (task, ...taskArguments) => runOnRuntimeAsync(runtime, task, Skia, ...taskArguments),
    createPreview: (path, region, outputSize) => createPreview(fileSystem.getUri(path), region, outputSize),
    tileSidePx: TILE_SIDE_PX,
  });
}
