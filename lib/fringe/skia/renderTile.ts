import type { SkImage, SkSurface } from '@shopify/react-native-skia';

import { createCenteredRect, getRectCenter, type Rect } from '@/lib/geometry/rect';

import { createImageShader, drawShader, getBounds, readRgbaImage, renderShader, type SkiaApi } from './images';
import { runWithResources } from './resources';
import { compileShader, type ShaderPass } from './shaderPass';

export type RenderJob = { source: SkImage; passes: ShaderPass[]; target: SkSurface };

const CHECKED_PIXEL_COUNT = 101;
const MAX_GREEN_CHANGE = 2;

/** No pass changes green, so a change means that the GPU dropped work, as it does for a backgrounded iOS app. */
function assertGreenUnchanged(input: SkImage, output: SkImage): void {
  'worklet';
  const inputPixels = readRgbaImage(input).pixels;
  const outputPixels = readRgbaImage(output).pixels;
  const stride = 4 * Math.ceil(inputPixels.length / 4 / CHECKED_PIXEL_COUNT);
  for (let index = 1; index < inputPixels.length; index += stride) {
    if (Math.abs(outputPixels[index] - inputPixels[index]) > MAX_GREEN_CHANGE) {
      throw new Error(`Rendered tile has green ${outputPixels[index]} where its input has ${inputPixels[index]}`);
    }
  }
}

/** Runs `passes` on the GPU over `tile` of `source` and draws the result on `target`. Only the tile is uploaded. */
export function renderTile(skia: SkiaApi, { source, passes, target }: RenderJob, tile: Rect): void {
  'worklet';
  const marginPx = passes.reduce((sum, pass) => sum + Math.ceil(pass.reachPx) + 1, 0);
  const width = tile.width + 2 * marginPx;
  const height = tile.height + 2 * marginPx;
  const region = createCenteredRect(getRectCenter(tile), { width, height });

  runWithResources((trackResource) => {
    const sourceShader = trackResource(createImageShader(skia, source, getBounds(source)));
    const inputSurface = trackResource(skia.Surface.Make(width, height));
    const input = trackResource(renderShader(skia, sourceShader, region, inputSurface));
    let texture = input;
    for (const pass of passes) {
      const textureShader = trackResource(createImageShader(skia, texture, region));
      const passShader = trackResource(compileShader(skia, pass, textureShader));
      const gpuSurface = trackResource(skia.Surface.MakeOffscreen(width, height));
      texture = trackResource(renderShader(skia, passShader, region, gpuSurface));
    }
    const output = trackResource(texture.makeNonTextureImage());
    assertGreenUnchanged(input, output);
    drawShader(skia, trackResource(createImageShader(skia, output, region)), tile, target, tile);
  });
}
