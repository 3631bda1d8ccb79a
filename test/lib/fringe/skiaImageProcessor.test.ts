import { correctJpegBytes } from '@/dev/imaging/correctJpegBytes';
import { addAberration } from '@/scripts/benchmarks/fringe/addAberration';
import { computeChromaRetention } from '@/scripts/benchmarks/fringe/metrics';
import { decodeRgbImage, encodeCameraJpeg } from '@/scripts/benchmarks/fringe/rgbImage';
import {
  computeRemovedErrorFraction,
  createRgbImage,
  encodeFringedJpeg,
  getPixel,
  createCleanPhoto,
  STRONG_ABERRATION,
} from '@/test/support/fringePhotos';

const SKY = [150, 180, 220];

function addVignette(image) {
  return createRgbImage(280, 210, (x, y) => (Math.hypot(x - 150, y - 100) < 95 ? getPixel(image, x, y) : [3, 3, 3]));
}

async function measureCorrection(clean) {
  const fringedBytes = await encodeFringedJpeg(clean);
  return computeRemovedErrorFraction(clean, fringedBytes, await correctJpegBytes(fringedBytes));
}

it('removes most of the fringe of an off-centre scope', async () => {
  expect(await measureCorrection(await createCleanPhoto())).toBeGreaterThan(0.71);
});

it('removes most of the fringe inside a vignette', async () => {
  expect(await measureCorrection(addVignette(await createCleanPhoto()))).toBeGreaterThan(0.71);
});

it('renders every tile of a photo that is wider than one tile', async () => {
  const clean = createRgbImage(1101, 33, (x) => Array(3).fill(85 + 55 * Math.tanh(8 * Math.cos(x / 12))));
  const aberration = { ...STRONG_ABERRATION, redMagnification: 1.004, blueMagnification: 0.996 };

  const correctedBytes = await correctJpegBytes(await encodeCameraJpeg(addAberration(clean, aberration)));

  const { pixels } = await decodeRgbImage(correctedBytes);
  expect(clean.pixels.filter((level, index) => Math.abs(level - pixels[index]) > 15)).toHaveLength(0);
});

it('keeps 85% of the chroma that a perfect lens would record in a 3 px red eye-ring', async () => {
  const background = await createCleanPhoto();
  const clean = createRgbImage(280, 210, (x, y) => {
    const radius = Math.hypot(x - 220, y - 60);
    if (radius < 8) return [15, 12, 10];
    if (radius < 11) return [200, 35, 35];
    return radius < 24 ? [235, 235, 230] : getPixel(background, x, y);
  });
  const isRed = ({ a }) => a > 40;
  const reference = await decodeRgbImage(await encodeCameraJpeg(clean));

  const corrected = await decodeRgbImage(await correctJpegBytes(await encodeFringedJpeg(clean)));

  const retention = computeChromaRetention(corrected, clean, isRed) / computeChromaRetention(reference, clean, isRed);
  expect(retention).toBeGreaterThan(0.85);
});

it('removes purple fringes that surround highlights on every side', async () => {
  const fringed = createRgbImage(280, 210, (x, y) => {
    const radius = Math.hypot((x % 70) - 35, (y % 70) - 35);
    if (radius < 16) return [255, 255, 255];
    return radius < 20 ? [100, 40, 140] : [40, 40, 40];
  });

  const corrected = await decodeRgbImage(await correctJpegBytes(await encodeCameraJpeg(fringed)));

  const [, green, blue] = getPixel(corrected, 105 + 18, 105);
  expect(blue - green).toBeLessThan(20);
});

describe('skips', () => {
  it('a photo without fringes', async () => {
    expect(await correctJpegBytes(await encodeCameraJpeg(await createCleanPhoto()))).toBeNull();
  });

  it('a photo whose only fringe is on the rim of the vignette', async () => {
    const bytes = await encodeFringedJpeg(addVignette(createRgbImage(280, 210, () => SKY)));

    expect(await correctJpegBytes(bytes)).toBeNull();
  });

  it('a photo with too few edges to validate a fit', async () => {
    const speck = createRgbImage(280, 210, (x, y) => (Math.hypot(x - 240, y - 40) < 10 ? [20, 20, 20] : SKY));

    expect(await correctJpegBytes(await encodeFringedJpeg(speck))).toBeNull();
  });

  it('a photo in which the best fit would add fringes to part of the scene', async () => {
    const clean = await createCleanPhoto();
    const fringed = addAberration(clean, STRONG_ABERRATION);
    const mixed = createRgbImage(280, 210, (x, y) => getPixel(x % 140 < 100 ? fringed : clean, x, y));

    expect(await correctJpegBytes(await encodeCameraJpeg(mixed))).toBeNull();
  });
});
