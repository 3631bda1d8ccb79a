import type { SkImage } from '@shopify/react-native-skia';

import type { Rect, Size } from '@/lib/geometry/rect';
import { readJpegMetadata } from '@/lib/jpeg/readJpegMetadata';
import type { ImageProcessor } from '@/lib/services/imageProcessor';

import { locateEdges } from './locateEdges';
import { planCorrection } from './planCorrection';
import { createRasterSurface, decodeImage, encodeJpeg } from './skia/images';
import { renderTile } from './skia/renderTile';
import { disposeResource } from './skia/resources';
import type { ShaderPass } from './skia/shaderPass';
import type { SkiaHost } from './skia/skiaHost';

/** With its margin, a tile stays within 2048 px, the smallest texture limit of OpenGL ES 3. */
const MAX_TILE_SIDE_PX = 1024;

/** Splits evenly, so that no tile is only a few pixels wide. */
function splitLength(totalLength: number): { start: number; length: number }[] {
  const partCount = Math.ceil(totalLength / MAX_TILE_SIDE_PX);
  const getStart = (index: number): number => Math.round((index * totalLength) / partCount);
  return Array.from({ length: partCount }, (_, index) => ({
    start: getStart(index),
    length: getStart(index + 1) - getStart(index),
  }));
}

function listTiles(size: Size): Rect[] {
  const columns = splitLength(size.width);
  return splitLength(size.height).flatMap((row) =>
    columns.map((column) => ({ x: column.start, y: row.start, width: column.length, height: row.length })),
  );
}

/** At most two full-size pixel buffers exist at once: the source and the target. */
export function createSkiaImageProcessor(host: SkiaHost): ImageProcessor {
  async function renderJpeg(source: SkImage, size: Size, passes: ShaderPass[]): Promise<Uint8Array> {
    const target = await host.runTask(createRasterSurface, size);
    try {
      for (const tile of listTiles(size)) await host.runTask(renderTile, { source, passes, target }, tile);
      return await host.runTask(encodeJpeg, target);
    } finally {
      await host.runTask(disposeResource, target);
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
        await host.runTask(disposeResource, source);
      }
    },
  };
}
