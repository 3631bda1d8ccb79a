import type { PeakingImage } from './samplePeakingImage';

/** Edges beyond this fraction of the radius belong to the rim of the eyepiece. */
const PEAKED_RADIUS_RATIO = 0.94;

/** An edge must exceed both of these. Noise passes 4.5 standard deviations in about one pixel in a million. */
const MIN_EDGE_LEVELS = 20;
const MIN_EDGE_NOISE_SIGMAS = 4.5;

/**
 * Coordinates are pixels of `luma`. An edge is sharp when most of its contrast falls within two pixels. A plain gradient
 * threshold would also mark a blurred branch against a bright sky.
 */
export const PEAKING_SHADER = `
uniform shader luma;
uniform float2 center;
uniform float radius;
uniform float minGradient;
uniform float4 color;

const float CONTRAST_RADIUS = 3.5;
const float MIN_SHARPNESS = 0.5;

float sampleLuma(float2 position) {
  return luma.eval(position).g;
}

half4 main(float2 position) {
  if (distance(position, center) > radius) return half4(0);

  // Four bilinear samples equal a 3 x 3 Sobel operator, scaled to the change over two pixels.
  float falling = sampleLuma(position + float2(0.5, 0.5)) - sampleLuma(position - float2(0.5, 0.5));
  float rising = sampleLuma(position + float2(0.5, -0.5)) - sampleLuma(position - float2(0.5, -0.5));
  float2 gradient = float2(falling + rising, falling - rising);
  float magnitude = length(gradient);
  if (magnitude < minGradient) return half4(0);

  float2 offset = gradient / magnitude * CONTRAST_RADIUS;
  float brightest = max(sampleLuma(position + offset), sampleLuma(position + offset / 2));
  float darkest = min(sampleLuma(position - offset), sampleLuma(position - offset / 2));
  float sharpness = magnitude / max(brightest - darkest, magnitude);

  float opacity = smoothstep(1, 1.25, magnitude / minGradient) * smoothstep(1, 1.15, sharpness / MIN_SHARPNESS);
  return half4(color * opacity);
}`;

/** Returns the uniforms of PEAKING_SHADER in their order of declaration. `color` is opaque RGBA, 0-1. */
export function computePeakingUniforms(image: PeakingImage, color: Float32Array): number[] {
  const { size, region, circleBounds, noiseLevel } = image;
  const scaleX = size.width / region.width;
  const scaleY = size.height / region.height;
  return [
    (circleBounds.x + circleBounds.width / 2 - region.x) * scaleX,
    (circleBounds.y + circleBounds.height / 2 - region.y) * scaleY,
    (circleBounds.width / 2) * scaleX * PEAKED_RADIUS_RATIO,
    Math.max(MIN_EDGE_LEVELS, MIN_EDGE_NOISE_SIGMAS * noiseLevel) / 255,
    ...color,
  ];
}
