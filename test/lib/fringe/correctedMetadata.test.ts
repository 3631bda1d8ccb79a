import sharp from 'sharp';

import { correctJpegBytes } from '@/dev/imaging/correctJpegBytes';
import { addAberration } from '@/scripts/benchmarks/fringe/addAberration';
import { computeMeanDeltaE } from '@/scripts/benchmarks/fringe/metrics';
import { decodeRgbImage } from '@/scripts/benchmarks/fringe/rgbImage';
import { createCleanPhoto, createRgbImage, getPixel, STRONG_ABERRATION } from '@/test/support/fringePhotos';
import { encodeWithCameraExif, openRgbImage, parseMetadata } from '@/test/support/jpegFixtures';

describe.each([
  [1, 0],
  [3, 180],
  [6, 270],
  [8, 90],
])('the corrected copy of a JPEG in Exif orientation %i', (orientation, storedRotation) => {
  let upright;
  let correctedBytes;

  beforeAll(async () => {
    upright = await createCleanPhoto();
    const stored = openRgbImage(addAberration(upright, STRONG_ABERRATION)).rotate(storedRotation);
    correctedBytes = await correctJpegBytes(await encodeWithCameraExif(orientation, stored));
  });

  it('shows the same upright picture', async () => {
    const corrected = await decodeRgbImage(correctedBytes);

    expect([corrected.width, corrected.height]).toEqual([280, 210]);
    expect(computeMeanDeltaE(corrected, upright)).toBeLessThan(3);
  });

  it('declares orientation 1 and the upright size', () => {
    const { exif } = parseMetadata(correctedBytes);

    expect([exif.Orientation.value, exif.PixelXDimension.value, exif.PixelYDimension.value]).toEqual([1, 280, 210]);
  });

  it('keeps the date and the exposure', () => {
    expect(parseMetadata(correctedBytes).exif).toMatchObject({
      DateTimeOriginal: { description: '2026:05:04 06:07:08' },
      ISOSpeedRatings: { value: 400 },
      ExposureTime: { value: [1, 250] },
    });
  });

  it('has no GPS data', () => {
    expect(parseMetadata(correctedBytes).gps).toBeUndefined();
  });
});

it('keeps a Display P3 profile and the colours that it describes', async () => {
  const fringed = addAberration(await createCleanPhoto(), STRONG_ABERRATION);
  const image = createRgbImage(280, 210, (x, y) => (x < 32 && y < 32 ? [220, 60, 20] : getPixel(fringed, x, y)));
  const sourceBytes = await openRgbImage(image).withIccProfile('p3').jpeg({ quality: 95 }).toBuffer();

  const correctedBytes = await correctJpegBytes(sourceBytes);

  expect((await sharp(correctedBytes).metadata()).icc).toEqual((await sharp(sourceBytes).metadata()).icc);
  const expectedColor = [220, 60, 20].map((level) => expect.closeTo(level, -1));
  expect(getPixel(await decodeRgbImage(correctedBytes), 8, 8)).toEqual(expectedColor);
});
