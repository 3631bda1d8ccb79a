import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';

import type { SkiaApi } from '@/lib/fringe/skia/images';
import { createSkiaImageProcessor } from '@/lib/fringe/skiaImageProcessor';
import type { Rect, Size } from '@/lib/geometry/rect';
import type { FilePath } from '@/lib/services/fileSystem';

export type ImagingRequest = { path: FilePath; uri: string; jpegBytes: Uint8Array };

async function loadWebGlSkia(): Promise<SkiaApi> {
  await LoadSkiaWeb({ locateFile: (fileName: string) => `/canvaskit/${fileName}` });
  const { CanvasKit } = global;
  const skia = JsiSkApi(CanvasKit);
  // The web build creates a WebGL context for each surface. As on a phone, the passes need to share one.
  const gpuContext = CanvasKit.MakeWebGLContext(CanvasKit.GetWebGLContext(new OffscreenCanvas(1, 1)))!;
  skia.Surface.MakeOffscreen = (width, height) =>
    new JsiSkSurface(CanvasKit, CanvasKit.MakeRenderTarget(gpuContext, width, height)!);
  return skia as unknown as SkiaApi;
}

async function createPreview(uri: string, { x, y, width, height }: Rect, outputSize: Size): Promise<Uint8Array> {
  const response = await fetch(uri);
  const options = { resizeWidth: outputSize.width, resizeHeight: outputSize.height, resizeQuality: 'medium' } as const;
  const bitmap = await createImageBitmap(await response.blob(), x, y, width, height, options);
  const canvas = new OffscreenCanvas(outputSize.width, outputSize.height);
  canvas.getContext('bitmaprenderer')!.transferFromImageBitmap(bitmap);
  const png = await canvas.convertToBlob();
  return new Uint8Array(await png.arrayBuffer());
}

async function handleRequest({ path, uri, jpegBytes }: ImagingRequest): Promise<void> {
  const skia = await loadWebGlSkia();
  const imageProcessor = createSkiaImageProcessor({
    runTask: async (task, ...taskArguments) => task(skia, ...taskArguments),
    createPreview: (_path, region, outputSize) => createPreview(uri, region, outputSize),
  });
  self.postMessage(await imageProcessor.removeFringes(path, jpegBytes));
}

self.onmessage = ({ data }: MessageEvent<ImagingRequest>) => handleRequest(data).catch((error) => reportError(error));
