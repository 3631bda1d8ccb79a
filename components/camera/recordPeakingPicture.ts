import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkPicture,
} from '@shopify/react-native-skia';

import tw from '@/components/ui/tw';
import { denormalizeRect, type Size } from '@/lib/geometry/rect';
import { computePeakingUniforms, PEAKING_SHADER } from '@/lib/peaking/peakingShader';
import type { PeakingImage } from '@/lib/peaking/samplePeakingImage';

const PEAKING_EFFECT = Skia.RuntimeEffect.Make(PEAKING_SHADER)!;
const PEAKING_COLOR = Skia.Color(tw.color('peaking')!);

function drawEdges(canvas: SkCanvas, image: PeakingImage, previewSize: Size): void {
  const { width, height } = image.size;
  const data = Skia.Data.fromBytes(image.luma);
  const imageInfo = { width, height, colorType: ColorType.Gray_8, alphaType: AlphaType.Opaque };
  const lumaImage = Skia.Image.MakeImage(imageInfo, data, width)!;
  const lumaShader = lumaImage.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.None);
  const edgeShader = PEAKING_EFFECT.makeShaderWithChildren(computePeakingUniforms(image, PEAKING_COLOR), [lumaShader]);
  const paint = Skia.Paint();
  paint.setShader(edgeShader);

  const viewRect = denormalizeRect(image.region, previewSize);
  canvas.translate(viewRect.x, viewRect.y);
  canvas.scale(viewRect.width / width, viewRect.height / height);
  canvas.drawRect({ x: 0, y: 0, width, height }, paint);
  for (const resource of [paint, edgeShader, lumaShader, lumaImage, data]) resource.dispose();
}

/** The picture holds the only reference to the pixels, so disposing it frees them. `null` gives an empty picture. */
export function recordPeakingPicture(image: PeakingImage | null, previewSize: Size): SkPicture {
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording();
  if (image !== null) drawEdges(canvas, image, previewSize);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
