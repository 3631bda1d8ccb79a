import { isColorProfileSegment } from './colorProfile';
import { decodeExif } from './decodeExif';
import { encodeExif } from './encodeExif';
import { createLongField, createShortField, IMAGE_TAGS, PHOTO_TAGS } from './exif';
import { readJpegMetadata } from './readJpegMetadata';
import { joinJpeg, MARKERS, splitJpeg } from './segments';

const METADATA_MARKERS = [MARKERS.app0, MARKERS.app1, MARKERS.app2];

/**
 * Returns the pixels of `uprightBytes` with the colour profile and Exif data of `sourceBytes`. The orientation and the
 * dimensions are updated; GPS data and the thumbnail are omitted.
 */
export function copyJpegMetadata(sourceBytes: Uint8Array, uprightBytes: Uint8Array): Uint8Array {
  const sourceSegments = splitJpeg(sourceBytes).segments;
  const exif = decodeExif(sourceSegments);
  const { image, photo, isLittleEndian } = exif;
  const { size } = readJpegMetadata(uprightBytes);
  image.set(IMAGE_TAGS.orientation, createShortField(1, isLittleEndian));
  image.delete(IMAGE_TAGS.width);
  image.delete(IMAGE_TAGS.height);
  photo.set(PHOTO_TAGS.width, createLongField(size.width, isLittleEndian));
  photo.set(PHOTO_TAGS.height, createLongField(size.height, isLittleEndian));

  const { segments, scanBytes } = splitJpeg(uprightBytes);
  const profileSegments = sourceSegments.filter(isColorProfileSegment);
  const codingSegments = segments.filter(({ marker }) => !METADATA_MARKERS.includes(marker));
  return joinJpeg({ segments: [encodeExif(exif), ...profileSegments, ...codingSegments], scanBytes });
}
