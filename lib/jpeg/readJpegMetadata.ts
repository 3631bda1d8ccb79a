import type { Size } from '@/lib/geometry/rect';

import { decodeExif } from './decodeExif';
import { createDataView, IMAGE_TAGS, PHOTO_TAGS, readPositiveNumber } from './exif';
import { splitJpeg } from './segments';

/** `size` is upright: the Exif `orientation` (1-8) is already applied to it. */
export type JpegMetadata = { size: Size; orientation: number; iso: number | null; shutterS: number | null };

/** Baseline, extended sequential and progressive. */
const FRAME_HEADER_MARKERS = [0xc0, 0xc1, 0xc2];
const TRANSPOSED_ORIENTATIONS = [5, 6, 7, 8];

/** `bytes` may end anywhere after the frame header. Throws when it is not a JPEG. */
export function readJpegMetadata(bytes: Uint8Array): JpegMetadata {
  const { segments } = splitJpeg(bytes);
  const frameHeader = segments.find(({ marker }) => FRAME_HEADER_MARKERS.includes(marker));
  if (!frameHeader) throw new Error(`JPEG has no frame header in its first ${bytes.length} bytes`);
  const frameView = createDataView(frameHeader.payload);
  const height = frameView.getUint16(1);
  const width = frameView.getUint16(3);

  const { image, photo, isLittleEndian } = decodeExif(segments);
  const orientation = readPositiveNumber(image.get(IMAGE_TAGS.orientation), isLittleEndian) ?? 1;
  return {
    size: TRANSPOSED_ORIENTATIONS.includes(orientation) ? { width: height, height: width } : { width, height },
    orientation,
    iso: readPositiveNumber(photo.get(PHOTO_TAGS.iso), isLittleEndian),
    shutterS: readPositiveNumber(photo.get(PHOTO_TAGS.exposureTime), isLittleEndian),
  };
}
