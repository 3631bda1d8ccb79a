import { File } from 'expo-file-system';
import { SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';

/** Renders `context` to a JPEG in the cache directory and releases its native images. `quality` is 0-1. */
export async function renderJpegFile(context: ImageManipulatorContext, quality: number): Promise<File> {
  const image = await context.renderAsync().finally(() => context.release());
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality }).finally(() => image.release());
  return new File(uri);
}

/** As `renderJpegFile`, but leaves no file. */
export async function renderJpegBytes(context: ImageManipulatorContext, quality: number): Promise<Uint8Array> {
  const file = await renderJpegFile(context, quality);
  return file.bytes().finally(() => file.delete());
}
