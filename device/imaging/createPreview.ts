import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { Rect, Size } from '@/lib/geometry/rect';

/** Crops the upright photo at `uri` to `region`, in pixels, scales it to `outputSize` and returns it as a JPEG. */
export async function createPreview(uri: string, region: Rect, outputSize: Size): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri)
    .crop({ originX: region.x, originY: region.y, width: region.width, height: region.height })
    .resize(outputSize);
  const image = await context.renderAsync().finally(() => context.release());
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 }).finally(() => image.release());
  const file = new File(result.uri);
  return file.bytes().finally(() => file.delete());
}
