import type {
  AlphaType,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  SkImage,
  SkShader,
  SkSurface,
  TileMode,
} from '@shopify/react-native-skia';

import type { Rect, Size } from '@/lib/geometry/rect';

import { requireResult, runWithResources } from './resources';

export type SkiaApi = typeof Skia;

/** Four bytes a pixel, with no row padding. */
export type RgbaImage = { pixels: Uint8Array; size: Size };

// Importing the enums as values would load the native module. The compiler checks each number against its type.
const ALPHA_TYPE_PREMULTIPLIED: AlphaType.Premul = 2;
const COLOR_TYPE_RGBA: ColorType.RGBA_8888 = 4;
const FILTER_MODE_LINEAR: FilterMode.Linear = 1;
const IMAGE_FORMAT_JPEG: ImageFormat.JPEG = 3;
const MIPMAP_MODE_NONE: MipmapMode.None = 0;
const TILE_MODE_CLAMP: TileMode.Clamp = 0;

const JPEG_QUALITY = 95;

export function getBounds(source: SkImage | SkSurface): Rect {
  'worklet';
  return { x: 0, y: 0, width: source.width(), height: source.height() };
}

/** Returns the upright pixels in CPU memory. Native Skia reads the whole buffer of `encodedBytes`. */
export function decodeImage(skia: SkiaApi, encodedBytes: Uint8Array): SkImage {
  'worklet';
  return runWithResources((trackResource) => {
    const data = trackResource(skia.Data.fromBytes(encodedBytes));
    // This image is lazy, and would be decoded again for every tile.
    const lazyImage = trackResource(skia.Image.MakeImageFromEncoded(data));
    return requireResult(lazyImage.makeNonTextureImage());
  });
}

export function encodeJpeg(_skia: SkiaApi, surface: SkSurface): Uint8Array {
  'worklet';
  return runWithResources((trackResource) =>
    requireResult(trackResource(surface.makeImageSnapshot()).encodeToBytes(IMAGE_FORMAT_JPEG, JPEG_QUALITY)),
  );
}

export function readRgbaImage(image: SkImage): RgbaImage {
  'worklet';
  const { width, height } = getBounds(image);
  const imageInfo = { width, height, colorType: COLOR_TYPE_RGBA, alphaType: ALPHA_TYPE_PREMULTIPLIED };
  return { pixels: requireResult(image.readPixels(0, 0, imageInfo)) as Uint8Array, size: { width, height } };
}

export function decodeRgbaImage(skia: SkiaApi, encodedBytes: Uint8Array): RgbaImage {
  'worklet';
  return runWithResources((trackResource) => readRgbaImage(trackResource(decodeImage(skia, encodedBytes))));
}

export function createRasterSurface(skia: SkiaApi, size: Size): SkSurface {
  'worklet';
  return requireResult(skia.Surface.Make(size.width, size.height));
}

/** Stretches `image` over `region` with bilinear sampling, and repeats its edge pixels beyond. */
export function createImageShader(skia: SkiaApi, image: SkImage, region: Rect): SkShader {
  'worklet';
  const scaleX = region.width / image.width();
  const scaleY = region.height / image.height();
  const matrix = skia.Matrix([scaleX, 0, region.x, 0, scaleY, region.y, 0, 0, 1]);
  return image.makeShaderOptions(TILE_MODE_CLAMP, TILE_MODE_CLAMP, FILTER_MODE_LINEAR, MIPMAP_MODE_NONE, matrix);
}

/** Fills `targetRect` of `surface` with `region` of `shader`. */
export function drawShader(skia: SkiaApi, shader: SkShader, region: Rect, surface: SkSurface, targetRect: Rect): void {
  'worklet';
  const paint = skia.Paint();
  paint.setShader(shader);
  paint.setAntiAlias(false);
  const canvas = surface.getCanvas();
  canvas.save();
  canvas.translate(targetRect.x, targetRect.y);
  canvas.scale(targetRect.width / region.width, targetRect.height / region.height);
  canvas.translate(-region.x, -region.y);
  canvas.drawRect(region, paint);
  canvas.restore();
  paint.dispose();
}

/** Fills `surface` with `region` of `shader` and returns a snapshot. */
export function renderShader(skia: SkiaApi, shader: SkShader, region: Rect, surface: SkSurface): SkImage {
  'worklet';
  drawShader(skia, shader, region, surface, getBounds(surface));
  surface.flush();
  return surface.makeImageSnapshot();
}
