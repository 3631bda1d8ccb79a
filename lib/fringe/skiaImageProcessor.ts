import type { SkImage } from '@shopify/react-native-skia';

import { intersectRects, type Rect, type Size } from '@/lib/geometry/rect';
import { readJpegMetadata } from '@/lib/jpeg/readJpegMetadata';
import type { ImageProcessor } from '@/lib/services/imageProcessor';

import { locateEdges } from './locateEdges';
import { planCorrection } from './planCorrection';
import { createRasterSurface, decodeImage, encodeJpeg } from './skia/images';
import { renderTile } from './skia/renderTile';
import type { ShaderPass } from './skia/shaderPass';
import type { SkiaHost } from './skia/skiaHost';

function listTiles(size: Size, sidePx: number): Rect[] {
  const tiles: Rect[] = [];
  for (let y = 0; y < size.height; y += sidePx) {
    for (let x = 0; x < size.width; x += sidePx) {
      tiles.push(intersectRects({ x, y, width: sidePx, height: sidePx }, { x: 0, y: 0, ...size }));
    }
  }
  return tiles;
}

/** At most two full-size pixel buffers exist at once, both in CPU memory, so any thread may dispose of them. */
export function createSkiaImageProcessor(host: SkiaHost): ImageProcessor {
  async function renderJpeg(source: SkImage, size: Size, passes: ShaderPass[]): Promise<Uint8Array> {
    const target = await host.runTask(createRasterSurface, size);
    try {
      for (const tile of listTiles(size, host.tileSidePx))
        await host.runTask(renderTile, { source, passes, target }, tile);
      return await host.runTask(encodeJpeg, target);
    } finally {
      target.dispose();
    }
  }

  return {
    async removeFringes(path, jpegBytes) {
      const { size } = readJpegMetadata(jpegBytes);
      const edgePoints = await locateEdges(host, path, size);
      const source = await host.runTask(decodeImage, jpegBytes);
      try {
        const passes = await host.runTask(planCorrection, source, edgePoints);
        return passes.length > 0 ? await renderJpeg(source, size, passes) : null;
      } finally {
        source.dispose();
      }
    },
  };
}
