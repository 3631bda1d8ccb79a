import { loadSkia } from '@/dev/imaging/nodeSkiaHost';
import { estimateAberration } from '@/lib/fringe/analysis/estimateAberration';
import { decodeImage } from '@/lib/fringe/skia/images';
import { addAberration } from '@/scripts/benchmarks/fringe/addAberration';
import { encodeCameraJpeg } from '@/scripts/benchmarks/fringe/rgbImage';
import { createRgbImage, createCleanPhoto } from '@/test/support/fringePhotos';

const GRID_POSITIONS = [0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8];

async function estimateOnGrid(image) {
  const skia = await loadSkia();
  const centers = GRID_POSITIONS.flatMap((y) =>
    GRID_POSITIONS.map((x) => ({ x: x * image.width, y: y * image.height })),
  );
  return estimateAberration(skia, decodeImage(skia, await encodeCameraJpeg(image)), centers);
}

it('finds the scale and the axis of each channel when fringes are several samples wide', async () => {
  const aberration = { redMagnification: 1.01, blueMagnification: 0.994, axis: { x: 0.3, y: 0.6 } };

  const { red, blue } = await estimateOnGrid(addAberration(await createCleanPhoto(1000), aberration));

  // The axis, at (300, 450), does not move, so offset = -scale * axis.
  expect(red).toEqual({
    scale: expect.closeTo(0.01, 3),
    offset: { x: expect.closeTo(-3, 0), y: expect.closeTo(-4.5, 0) },
  });
  expect(blue).toEqual({
    scale: expect.closeTo(-0.006, 3),
    offset: { x: expect.closeTo(1.8, 0), y: expect.closeTo(2.7, 0) },
  });
});

it('finds no vertical displacement when every edge is vertical', async () => {
  const getLevel = (x) => 120 + 80 * Math.sin(x / 3);
  const stripes = createRgbImage(200, 200, (x) => [getLevel(x - 1), getLevel(x), getLevel(x)]);

  const { red } = await estimateOnGrid(stripes);

  expect(red.offset).toEqual({ x: expect.closeTo(1, 0), y: expect.closeTo(0, 1) });
});
