import { loadSkia } from '@/dev/imaging/nodeSkiaHost';
import { createAlignmentPass } from '@/lib/fringe/alignmentPass';
import { createCleanupPass } from '@/lib/fringe/cleanupPass';
import { createCleanPhoto, renderPasses } from '@/test/support/fringePhotos';

const SIZE = { width: 120, height: 90 };
const ABERRATION = { red: { scale: 0.03, offset: { x: 2, y: -4 } }, blue: { scale: 0.01, offset: { x: 3, y: -5 } } };
const PASSES = [createAlignmentPass(ABERRATION, SIZE), createCleanupPass(SIZE)];

afterEach(() => jest.restoreAllMocks());

it('renders the same pixels in four tiles as in one', async () => {
  const photo = await createCleanPhoto(SIZE.width);
  const quarters = [0, 45].flatMap((y) => [0, 60].map((x) => ({ x, y, width: 60, height: 45 })));

  const whole = await renderPasses(photo, PASSES);
  const tiled = await renderPasses(photo, PASSES, quarters);

  expect(tiled.pixels.filter((level, index) => Math.abs(level - whole.pixels[index]) > 2)).toHaveLength(0);
});

it('throws when no GPU surface can be allocated', async () => {
  const skia = await loadSkia();
  jest.spyOn(skia.Surface, 'MakeOffscreen').mockReturnValue(null);

  await expect(renderPasses(await createCleanPhoto(SIZE.width), PASSES)).rejects.toThrow('Skia returned null');
});

it('throws when the GPU draws nothing', async () => {
  const skia = await loadSkia();
  jest.spyOn(skia.Surface, 'MakeOffscreen').mockImplementation((width, height) => {
    const surface = skia.Surface.Make(width, height);
    surface.getCanvas().clear(skia.Color('transparent'));
    surface.getCanvas().scale(0, 0);
    return surface;
  });

  await expect(renderPasses(await createCleanPhoto(SIZE.width), PASSES)).rejects.toThrow('but kept it in 0');
});
