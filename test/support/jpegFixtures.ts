import ExifReader from 'exifreader';
import sharp from 'sharp';

const GREY_IMAGE = { pixels: new Uint8Array(40 * 30 * 3).fill(128), width: 40, height: 30 };

const CAMERA_EXIF = {
  IFD0: { Make: 'Test', Model: 'Phone 1' },
  IFD2: { DateTimeOriginal: '2026:05:04 06:07:08', ISOSpeedRatings: '400', ExposureTime: '1/250' },
  IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
};

export function openRgbImage({ pixels, width, height } = GREY_IMAGE) {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

/** Encodes a sharp pipeline with a date, ISO 400, 1/250 s and GPS data. The default image is 40 x 30. */
export function encodeWithCameraExif(orientation = 1, pipeline = openRgbImage()) {
  return pipeline.withMetadata({ orientation }).withExif(CAMERA_EXIF).jpeg({ quality: 95 }).toBuffer();
}

/** Parses with a library that shares no code with lib/jpeg. */
export function parseMetadata(bytes) {
  return ExifReader.load(Buffer.from(bytes), { expanded: true });
}
