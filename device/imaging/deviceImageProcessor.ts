import { Skia } from '@shopify/react-native-skia';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

import { createSkiaImageProcessor } from '@/lib/fringe/skiaImageProcessor';
import type { FileSystem } from '@/lib/services/fileSystem';
import type { ImageProcessor } from '@/lib/services/imageProcessor';

import { createPreview } from './createPreview';

export function createDeviceImageProcessor(fileSystem: Pick<FileSystem, 'getUri'>): ImageProcessor {
  // The runtime has one thread, on which Skia creates a GPU context of its own.
  const runtime = createWorkletRuntime({ name: 'imaging' });
  return createSkiaImageProcessor({
    runTask: (task, ...taskArguments) => runOnRuntimeAsync(runtime, task, Skia, ...taskArguments),
    createPreview: (path, region, outputSize) => createPreview(fileSystem.getUri(path), region, outputSize),
  });
}
