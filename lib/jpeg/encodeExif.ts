import {
  createDataView,
  createLongField,
  DIRECTORY_ENTRY_LENGTH,
  EXIF_IDENTIFIER,
  IMAGE_TAGS,
  MAX_INLINE_VALUE_LENGTH,
  TIFF_HEADER_LENGTH,
  type Exif,
  type ExifDirectory,
  type ExifField,
} from './exif';
import { encodeAscii, MARKERS, type JpegSegment } from './segments';

const TIFF_VERSION = 42;

/** The entry count, the entries and the offset of the next directory. */
function getTableLength(directory: ExifDirectory): number {
  return 2 + directory.size * DIRECTORY_ENTRY_LENGTH + 4;
}

/** Values after the table start on even offsets. */
function getExternalLength({ valueBytes }: ExifField): number {
  return valueBytes.length > MAX_INLINE_VALUE_LENGTH ? valueBytes.length + (valueBytes.length % 2) : 0;
}

function getDirectoryLength(directory: ExifDirectory): number {
  return [...directory.values()].reduce(
    (length, field) => length + getExternalLength(field),
    getTableLength(directory),
  );
}

function writeDirectory(
  tiffBytes: Uint8Array,
  offset: number,
  directory: ExifDirectory,
  isLittleEndian: boolean,
): void {
  const view = createDataView(tiffBytes);
  view.setUint16(offset, directory.size, isLittleEndian);
  let entryOffset = offset + 2;
  let valueOffset = offset + getTableLength(directory);
  for (const [tag, field] of [...directory].sort(([firstTag], [secondTag]) => firstTag - secondTag)) {
    view.setUint16(entryOffset, tag, isLittleEndian);
    view.setUint16(entryOffset + 2, field.type, isLittleEndian);
    view.setUint32(entryOffset + 4, field.count, isLittleEndian);
    const isInline = getExternalLength(field) === 0;
    if (!isInline) view.setUint32(entryOffset + 8, valueOffset, isLittleEndian);
    tiffBytes.set(field.valueBytes, isInline ? entryOffset + 8 : valueOffset);
    entryOffset += DIRECTORY_ENTRY_LENGTH;
    valueOffset += getExternalLength(field);
  }
}

export function encodeExif({ isLittleEndian, image, photo }: Exif): JpegSegment {
  const photoOffset = TIFF_HEADER_LENGTH + getDirectoryLength(image) + DIRECTORY_ENTRY_LENGTH;
  const linkedImage = new Map(image).set(IMAGE_TAGS.photoOffset, createLongField(photoOffset, isLittleEndian));

  const payload = new Uint8Array(EXIF_IDENTIFIER.length + photoOffset + getDirectoryLength(photo));
  payload.set(encodeAscii(EXIF_IDENTIFIER + (isLittleEndian ? 'II' : 'MM')));
  const tiffBytes = payload.subarray(EXIF_IDENTIFIER.length);
  const view = createDataView(tiffBytes);
  view.setUint16(2, TIFF_VERSION, isLittleEndian);
  view.setUint32(4, TIFF_HEADER_LENGTH, isLittleEndian);
  writeDirectory(tiffBytes, TIFF_HEADER_LENGTH, linkedImage, isLittleEndian);
  writeDirectory(tiffBytes, photoOffset, photo, isLittleEndian);
  return { marker: MARKERS.app1, payload };
}
