import { createCleanupPass } from '@/lib/fringe/cleanupPass';
import { createRgbImage, getPixel, renderPasses } from '@/test/support/fringePhotos';

const WHITE = [240, 240, 240];
const DARK = [30, 30, 30];
const PURPLE = [110, 50, 140];
const GREEN = [50, 110, 60];

/** Returns the colour of a 3 px band between `leftColor` and `rightColor` after the clean-up. */
async function cleanBand(leftColor, bandColor, rightColor) {
  const image = createRgbImage(81, 8, (x) => {
    if (x < 39) return leftColor;
    return x < 42 ? bandColor : rightColor;
  });
  return getPixel(await renderPasses(image, [createCleanupPass(image)]), 40, 4);
}

it.each([
  ['purple', PURPLE, 78],
  ['green', GREEN, 86],
])('turns a %s fringe beside a highlight into grey of the same luma', async (_, fringeColor, luma) => {
  expect(await cleanBand(WHITE, fringeColor, DARK)).toEqual(Array(3).fill(expect.closeTo(luma, -1)));
});

it('removes at most 102 levels of chroma', async () => {
  const [, green, blue] = await cleanBand(WHITE, [150, 20, 220], DARK);

  expect(blue - green).toBe(200 - 102);
});

it.each([
  ['red', [200, 35, 35]],
  ['crimson', [200, 30, 70]],
  ['yellow', [235, 200, 40]],
  ['leaf-green', [140, 160, 40]],
  ['blue', [50, 110, 210]],
])('keeps a 3 px %s eye-ring between a white face and a dark eye', async (_, ringColor) => {
  expect(await cleanBand(WHITE, ringColor, DARK)).toEqual(ringColor);
});

it('keeps the edge of a purple object', async () => {
  expect(await cleanBand(WHITE, PURPLE, PURPLE)).toEqual(PURPLE);
});

it('keeps the more saturated rim of a purple object', async () => {
  expect(await cleanBand(WHITE, [120, 45, 160], PURPLE)).toEqual([120, 45, 160]);
});

it('keeps a green stem against a white sky', async () => {
  expect(await cleanBand(WHITE, GREEN, WHITE)).toEqual(GREEN);
});

it('keeps purple that is not beside a highlight', async () => {
  expect(await cleanBand([120, 120, 120], PURPLE, DARK)).toEqual(PURPLE);
});
