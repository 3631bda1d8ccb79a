import { encodeAscii } from './segments';

/** `valueBytes` is in the byte order of the enclosing `Exif`. */
export type ExifField = { type: number; count: number; valueBytes: Uint8Array };

/** Fields by tag. */
export type ExifDirectory = Map<number, ExifField>;

/** `image` is IFD0 and `photo` is the Exif IFD. */
export type Exif = { isLittleEndian: boolean; image: ExifDirectory; photo: ExifDirectory };

export const EXIF_IDENTIFIER = 'Exif\0\0';
export const TIFF_HEADER_LENGTH = 8;
export const DIRECTORY_ENTRY_LENGTH = 12;
/** A longer value is stored outside its directory entry, which then holds the value's offset. */
export const MAX_INLINE_VALUE_LENGTH = 4;

const FIELD_TYPES = { ascii: 2, short: 3, long: 4, rational: 5 };

export const IMAGE_TAGS = { width: 0x100, height: 0x101, orientation: 0x112, dateTime: 0x132, photoOffset: 0x8769 };

export const PHOTO_TAGS = {
  exposureTime: 0x829a,
  iso: 0x8827,
  dateTimeOriginal: 0x9003,
  dateTimeDigitized: 0x9004,
  offsetTimeOriginal: 0x9011,
  subSecTimeOriginal: 0x9291,
  width: 0xa002,
  height: 0xa003,
};

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Returns the first value of a short, long or rational field, or `null` when it is absent or not a positive number. */
export function readPositiveNumber(field: ExifField | undefined, isLittleEndian: boolean): number | null {
  if (!field) return null;
  const view = createDataView(field.valueBytes);
  let value = NaN;
  if (field.type === FIELD_TYPES.short) value = view.getUint16(0, isLittleEndian);
  if (field.type === FIELD_TYPES.long) value = view.getUint32(0, isLittleEndian);
  if (field.type === FIELD_TYPES.rational) {
    value = view.getUint32(0, isLittleEndian) / view.getUint32(4, isLittleEndian);
  }
  return Number.isFinite(value) && value > 0 ? value : null;
}

export function createAsciiField(text: string): ExifField {
  return { type: FIELD_TYPES.ascii, count: text.length + 1, valueBytes: encodeAscii(`${text}\0`) };
}

/** Saturates at 65535, as Exif prescribes for ISO. */
export function createShortField(value: number, isLittleEndian: boolean): ExifField {
  const valueBytes = new Uint8Array(2);
  createDataView(valueBytes).setUint16(0, Math.min(Math.round(value), 0xffff), isLittleEndian);
  return { type: FIELD_TYPES.short, count: 1, valueBytes };
}

export function createLongField(value: number, isLittleEndian: boolean): ExifField {
  const valueBytes = new Uint8Array(4);
  createDataView(valueBytes).setUint32(0, value, isLittleEndian);
  return { type: FIELD_TYPES.long, count: 1, valueBytes };
}

export function createRationalField(numerator: number, denominator: number, isLittleEndian: boolean): ExifField {
  const valueBytes = new Uint8Array(8);
  const view = createDataView(valueBytes);
  view.setUint32(0, numerator, isLittleEndian);
  view.setUint32(4, denominator, isLittleEndian);
  return { type: FIELD_TYPES.rational, count: 1, valueBytes };
}
