import type { SkImage, SkShader, SkSurface } from '@shopify/react-native-skia';

import type { Rect } from '@/lib/geometry/rect';

import { createImageShader, drawShader, getBounds, readRgbaImage, renderShader, type SkiaApi } from './images';
import { runWithResources } from './resources';
import { compileShader, type ShaderPass } from './shaderPass';

export type RenderJob = { source: SkImage; passes: ShaderPass[]; target: SkSurface };

const CHECK_GRID_SIDE = 8;
const MIN_UNCHANGED_SAMPLE_COUNT = 24;

/** Returns the part of the input that `passes` read to render `tile`. */
function getInputRegion(tile: Rect, passes: ShaderPass[]): Rect {
  'worklet';
  const margin = passes.reduce((sum, pass) => sum + Math.ceil(pass.sampleRadiusPx) + 1, 0);
  return { x: tile.x - margin, y: tile.y - margin, width: tile.width + 2 * margin, height: tile.height + 2 * margin };
}

function sampleGrid(skia: SkiaApi, shader: SkShader, tile: Rect): Uint8Array {
  'worklet';
  return runWithResources((trackResource) => {
    const surface = trackResource(skia.Surface.Make(CHECK_GRID_SIDE, CHECK_GRID_SIDE));
    return readRgbaImage(trackResource(renderShader(skia, shader, tile, surface))).pixels;
  });
}

/** A GPU can drop work without an error, as it does for a backgrounded iOS app. Passes leave most green as it is. */
function assertTileRendered(inputSamples: Uint8Array, outputSamples: Uint8Array): void {
  'worklet';
  let unchangedCount = 0;
  for (let offset = 0; offset < inputSamples.length; offset += 4) {
    const isOpaque = outputSamples[offset + 3] === 255;
    if (isOpaque && Math.abs(outputSamples[offset + 1] - inputSamples[offset + 1]) <= 4) unchangedCount += 1;
  }
  if (unchangedCount < MIN_UNCHANGED_SAMPLE_COUNT) {
    throw new Error(
      `A tile must keep green in ${MIN_UNCHANGED_SAMPLE_COUNT} samples, but kept it in ${unchangedCount}`,
    );
  }
}

/** Runs `passes` on the GPU over `tile` of `source` and draws the result on `target`. Only the tile is uploaded. */
export function renderTile(skia: SkiaApi, { source, passes, target }: RenderJob, tile: Rect): void {
  'worklet';
  runWithResources((trackResource) => {
    const sourceShader = trackResource(createImageShader(skia, source, getBounds(source)));
    let region = getInputRegion(tile, passes);
    const rasterSurface = trackResource(skia.Surface.Make(region.width, region.height));
    let image = trackResource(renderShader(skia, sourceShader, region, rasterSurface));

    passes.forEach((pass, passIndex) => {
      const imageShader = trackResource(createImageShader(skia, image, region));
      const passShader = trackResource(compileShader(skia, pass, imageShader));
      region = getInputRegion(tile, passes.slice(passIndex + 1));
      const gpuSurface = trackResource(skia.Surface.MakeOffscreen(region.width, region.height));
      image = trackResource(renderShader(skia, passShader, region, gpuSurface));
    });

    const outputShader = trackResource(createImageShader(skia, trackResource(image.makeNonTextureImage()), tile));
    assertTileRendered(sampleGrid(skia, sourceShader, tile), sampleGrid(skia, outputShader, tile));
    drawShader(skia, outputShader, tile, target, tile);
  });
}
