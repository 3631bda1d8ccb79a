import { Skia } from '@shopify/react-native-skia';
import { ImageManipulator } from 'expo-image-manipulator';
import { createWorkletRuntime, runOnRuntimeAsync, type WorkletRuntime } from 'react-native-worklets';

import { createSkiaImageProcessor } from '@/lib/fringe/skiaImageProcessor';
import type { FileSystem } from '@/lib/services/fileSystem';
import type { ImageProcessor } from '@/lib/services/imageProcessor';

import { renderJpegBytes } from './manipulatorOutput';

const PREVIEW_JPEG_QUALITY = 0.9;

export function createDeviceImageProcessor(fileSystem: Pick<FileSystem, 'getUri'>): ImageProcessor {
  // Created on first use, so that it does not delay start-up. It has one thread, with its own Skia GPU context.
  let runtime: WorkletRuntime | undefined;

  return createSkiaImageProcessor({
    runTask(task, ...taskArguments) {
      runtime ??= createWorkletRuntime({ name: 'imaging' });
      return runOnRuntimeAsync(runtime, task, Skia, ...taskArguments);
    },
    createPreview(path, { x, y, width, height }, outputSize) {
      const context = ImageManipulator.manipulate(fileSystem.getUri(path))
        .crop({ originX: x, originY: y, width, height })
        .resize(outputSize);
      return renderJpegBytes(context, PREVIEW_JPEG_QUALITY);
    },
  });
}
