import dayjs from 'dayjs';

import { decodeExif, isExifSegment } from './decodeExif';
import { encodeExif } from './encodeExif';
import {
  createAsciiField,
  createRationalField,
  createShortField,
  IMAGE_TAGS,
  PHOTO_TAGS,
  type ExifField,
} from './exif';
import { joinJpeg, splitJpeg } from './segments';

type CaptureExif = { capturedAtMs: number; iso: number | null; shutterS: number | null };

/** Photo viewers show the stored fraction, so a short exposure is stored as 1/n. */
function createExposureTimeField(shutterS: number, isLittleEndian: boolean): ExifField {
  return shutterS < 0.1
    ? createRationalField(1, Math.round(1 / shutterS), isLittleEndian)
    : createRationalField(Math.round(shutterS * 1000), 1000, isLittleEndian);
}

/** Returns a copy of the JPEG with the local capture time and the exposure, and without GPS data. Pixels are kept. */
export function writeCaptureExif(bytes: Uint8Array, { capturedAtMs, iso, shutterS }: CaptureExif): Uint8Array {
  const { segments, scanBytes } = splitJpeg(bytes);
  const exif = decodeExif(segments);
  const { image, photo, isLittleEndian } = exif;

  const capturedAt = dayjs(capturedAtMs);
  const dateTimeField = createAsciiField(capturedAt.format('YYYY:MM:DD HH:mm:ss'));
  image.set(IMAGE_TAGS.dateTime, dateTimeField);
  photo.set(PHOTO_TAGS.dateTimeOriginal, dateTimeField);
  photo.set(PHOTO_TAGS.dateTimeDigitized, dateTimeField);
  photo.set(PHOTO_TAGS.subSecTimeOriginal, createAsciiField(capturedAt.format('SSS')));
  photo.set(PHOTO_TAGS.offsetTimeOriginal, createAsciiField(capturedAt.format('Z')));
  if (iso !== null) photo.set(PHOTO_TAGS.iso, createShortField(iso, isLittleEndian));
  if (shutterS !== null) photo.set(PHOTO_TAGS.exposureTime, createExposureTimeField(shutterS, isLittleEndian));

  const otherSegments = segments.filter((segment) => !isExifSegment(segment));
  return joinJpeg({ segments: [encodeExif(exif), ...otherSegments], scanBytes });
}
