import {
  createDataView,
  DIRECTORY_ENTRY_LENGTH,
  EXIF_IDENTIFIER,
  IMAGE_TAGS,
  MAX_INLINE_VALUE_LENGTH,
  readPositiveNumber,
  TIFF_HEADER_LENGTH,
  type Exif,
  type ExifDirectory,
  type ExifField,
} from './exif';
import { hasIdentifier, MARKERS, type JpegSegment } from './segments';

const LITTLE_ENDIAN_MARK = 0x4949;
/** Bytes per value, indexed by field type. */
const VALUE_LENGTHS = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8];
/** GPS, sub-image, interoperability and maker note data is addressed by offsets, which re-encoding invalidates. */
const OMITTED_TAGS = [0x8825, 0x14a, 0xa005, 0x927c];

export function isExifSegment(segment: JpegSegment): boolean {
  return hasIdentifier(segment, MARKERS.app1, EXIF_IDENTIFIER);
}

function decodeField(tiffBytes: Uint8Array, entryOffset: number, isLittleEndian: boolean): ExifField | null {
  const view = createDataView(tiffBytes);
  const type = view.getUint16(entryOffset + 2, isLittleEndian);
  const count = view.getUint32(entryOffset + 4, isLittleEndian);
  const length = count * (VALUE_LENGTHS[type] ?? 0);
  const offset = length > MAX_INLINE_VALUE_LENGTH ? view.getUint32(entryOffset + 8, isLittleEndian) : entryOffset + 8;
  if (length === 0 || offset + length > tiffBytes.length) return null;
  return { type, count, valueBytes: tiffBytes.subarray(offset, offset + length) };
}

function decodeDirectory(tiffBytes: Uint8Array, offset: number | null, isLittleEndian: boolean): ExifDirectory {
  const directory: ExifDirectory = new Map();
  if (offset === null || offset + 2 > tiffBytes.length) return directory;
  const view = createDataView(tiffBytes);
  const entryCount = view.getUint16(offset, isLittleEndian);
  for (let entryIndex = 0; entryIndex < entryCount; entryIndex++) {
    const entryOffset = offset + 2 + entryIndex * DIRECTORY_ENTRY_LENGTH;
    if (entryOffset + DIRECTORY_ENTRY_LENGTH > tiffBytes.length) break;
    const tag = view.getUint16(entryOffset, isLittleEndian);
    const field = decodeField(tiffBytes, entryOffset, isLittleEndian);
    if (field && !OMITTED_TAGS.includes(tag)) directory.set(tag, field);
  }
  return directory;
}

/** Omits malformed fields, GPS data and the thumbnail. Both directories are empty when there is no Exif segment. */
export function decodeExif(segments: JpegSegment[]): Exif {
  const tiffBytes = segments.find(isExifSegment)?.payload.subarray(EXIF_IDENTIFIER.length);
  if (!tiffBytes || tiffBytes.length < TIFF_HEADER_LENGTH) {
    return { isLittleEndian: false, image: new Map(), photo: new Map() };
  }
  const view = createDataView(tiffBytes);
  const isLittleEndian = view.getUint16(0) === LITTLE_ENDIAN_MARK;
  const image = decodeDirectory(tiffBytes, view.getUint32(4, isLittleEndian), isLittleEndian);
  const photoOffset = readPositiveNumber(image.get(IMAGE_TAGS.photoOffset), isLittleEndian);
  image.delete(IMAGE_TAGS.photoOffset);
  return { isLittleEndian, image, photo: decodeDirectory(tiffBytes, photoOffset, isLittleEndian) };
}
