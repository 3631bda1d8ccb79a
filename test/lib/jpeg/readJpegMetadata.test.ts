import fc from 'fast-check';

import { readJpegMetadata } from '@/lib/jpeg/readJpegMetadata';
import { encodeWithCameraExif, openRgbImage } from '@/test/support/jpegFixtures';

it('reads the ISO and the exposure time', async () => {
  expect(readJpegMetadata(await encodeWithCameraExif())).toMatchObject({ iso: 400, shutterS: 1 / 250 });
});

it.each([
  [1, 40, 30],
  [3, 40, 30],
  [6, 30, 40],
  [8, 30, 40],
])('returns the upright size for orientation %i', async (orientation, width, height) => {
  const metadata = readJpegMetadata(await encodeWithCameraExif(orientation));

  expect(metadata).toMatchObject({ orientation, size: { width, height } });
});

it('returns null exposure values for a progressive JPEG without Exif data', async () => {
  const bytes = await openRgbImage().jpeg({ progressive: true }).toBuffer();

  expect(readJpegMetadata(bytes)).toEqual({
    size: { width: 40, height: 30 },
    orientation: 1,
    iso: null,
    shutterS: null,
  });
});

it('needs no bytes after the frame header', async () => {
  const bytes = await encodeWithCameraExif();
  const frameHeaderEnd = bytes.lastIndexOf(Buffer.of(0xff, 0xc0)) + 19;

  expect(readJpegMetadata(bytes.subarray(0, frameHeaderEnd)).size).toEqual({ width: 40, height: 30 });
});

it('throws when the file ends before the frame header', async () => {
  const bytes = await encodeWithCameraExif();

  expect(() => readJpegMetadata(bytes.subarray(0, 100))).toThrow('no frame header in its first 100 bytes');
});

it('throws on a PNG', async () => {
  const bytes = await openRgbImage().png().toBuffer();

  expect(() => readJpegMetadata(bytes)).toThrow('not a JPEG');
});

it('reads the size whichever byte of the Exif data is corrupt', async () => {
  const bytes = await encodeWithCameraExif();
  const exifOffset = bytes.indexOf('Exif');
  const exifLength = bytes.readUInt16BE(exifOffset - 2) - 2;

  fc.assert(
    fc.property(fc.nat(exifLength - 1), fc.nat(255), (offset, value) => {
      const { size } = readJpegMetadata(Uint8Array.from(bytes).with(exifOffset + offset, value));

      expect(size.width * size.height).toBe(1200);
    }),
    { numRuns: 1000 },
  );
});
