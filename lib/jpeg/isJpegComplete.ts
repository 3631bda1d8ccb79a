import { MARKER_PREFIX, MARKERS, splitJpeg } from './segments';

/** Decoders fill the missing rows of a truncated JPEG without an error. Data may follow the end-of-image marker. */
export function isJpegComplete(bytes: Uint8Array): boolean {
  const { scanBytes } = splitJpeg(bytes);
  let index = scanBytes.lastIndexOf(MARKERS.endOfImage);
  while (index > 0 && scanBytes[index - 1] !== MARKER_PREFIX) {
    index = scanBytes.lastIndexOf(MARKERS.endOfImage, index - 1);
  }
  return index > 0;
}
