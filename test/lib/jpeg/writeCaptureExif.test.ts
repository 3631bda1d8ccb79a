import sharp from 'sharp';

import { writeCaptureExif } from '@/lib/jpeg/writeCaptureExif';
import { encodeWithCameraExif, openRgbImage, parseMetadata } from '@/test/support/jpegFixtures';

const CAPTURE = { capturedAtMs: new Date(2027, 0, 2, 15, 4, 5, 67).getTime(), iso: 1600, shutterS: 1 / 500 };

describe.each([
  ['no Exif data', () => openRgbImage().jpeg().toBuffer()],
  ['little-endian Exif data', () => encodeWithCameraExif()],
])('on a JPEG with %s', (_, createJpeg) => {
  it('writes the local time, with the offset and fraction that give its instant', async () => {
    const { exif } = parseMetadata(writeCaptureExif(await createJpeg(), CAPTURE));

    expect(exif.DateTimeOriginal.description).toBe('2027:01:02 15:04:05');
    const timestamp = `2027-01-02T15:04:05.${exif.SubSecTimeOriginal.description}${exif.OffsetTimeOriginal.description}`;
    expect(Date.parse(timestamp)).toBe(CAPTURE.capturedAtMs);
  });

  it('writes the exposure', async () => {
    const { exif } = parseMetadata(writeCaptureExif(await createJpeg(), CAPTURE));

    expect([exif.ISOSpeedRatings.value, exif.ExposureTime.value]).toEqual([1600, [1, 500]]);
  });

  it('keeps the pixels', async () => {
    const bytes = await createJpeg();

    const pixels = await sharp(writeCaptureExif(bytes, CAPTURE)).raw().toBuffer();

    expect(pixels).toEqual(await sharp(bytes).raw().toBuffer());
  });
});

it('writes no exposure field for an unknown value', async () => {
  const bytes = await openRgbImage().jpeg().toBuffer();

  const { exif } = parseMetadata(writeCaptureExif(bytes, { ...CAPTURE, iso: null, shutterS: null }));

  expect([exif.ISOSpeedRatings, exif.ExposureTime]).toEqual([undefined, undefined]);
});

it('keeps the orientation and the camera model', async () => {
  const { exif } = parseMetadata(writeCaptureExif(await encodeWithCameraExif(6), CAPTURE));

  expect([exif.Orientation.value, exif.Model.description]).toEqual([6, 'Phone 1']);
});

it('removes GPS data', async () => {
  const bytes = await encodeWithCameraExif();

  expect(parseMetadata(bytes).gps).toMatchObject({ Latitude: 51.5 });
  expect(parseMetadata(writeCaptureExif(bytes, CAPTURE)).gps).toBeUndefined();
});
