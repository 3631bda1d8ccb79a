import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';

import { createSkiaImageProcessor } from '@/lib/fringe/skiaImageProcessor';
import type { Rect, Size } from '@/lib/geometry/rect';
import type { FileSystem } from '@/lib/services/fileSystem';
import type { ImageProcessor } from '@/lib/services/imageProcessor';

/** Tasks share the page's thread with the simulated camera, so each must be short. */
const TILE_SIDE_PX = 128;

async function createPreview(uri: string, { x, y, width, height }: Rect, outputSize: Size): Promise<Uint8Array> {
  const response = await fetch(uri);
  const options = { resizeWidth: outputSize.width, resizeHeight: outputSize.height, resizeQuality: 'medium' } as const;
  const bitmap = await createImageBitmap(await response.blob(), x, y, width, height, options);
  const canvas = new OffscreenCanvas(outputSize.width, outputSize.height);
  canvas.getContext('bitmaprenderer')!.transferFromImageBitmap(bitmap);
  const png = await canvas.convertToBlob();
  return new Uint8Array(await png.arrayBuffer());
}

export function createBrowserImageProcessor(fileSystem: Pick<FileSystem, 'getUri'>): ImageProcessor {
  const skia = JsiSkApi(global.CanvasKit);
  skia.Surface.MakeOffscreen = skia.Surface.Make;
  return createSkiaImageProcessor({
    async runTask(task, ...taskArguments) {
      await new Promise((resolve) => setTimeout(resolve));
      return task(skia, ...taskArguments);
    },
    createPreview: (path, region, outputSize) => createPreview(fileSystem.getUri(path), region, outputSize),
    tileSidePx: TILE_SIDE_PX,
  });
}
