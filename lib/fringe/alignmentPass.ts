import type { Size } from '@/lib/geometry/rect';

import { computeMaxDisplacementPx, type Aberration } from './aberration';
import type { ShaderPass, ShaderProgram } from './skia/shaderPass';

/** Four bilinear taps at this offset approximate a 3 x 3 box blur. */
export const DETAIL_BLUR_RADIUS_PX = 0.7;

/**
 * A JPEG stores chroma at half resolution, so the finest detail of all three decoded channels is the same luma detail,
 * and is not displaced. Moving it would add new fringes. The shader moves only the base that remains without it.
 */
const ALIGNMENT_SKSL = `
uniform shader source;
uniform float redScale;
uniform float2 redOffset;
uniform float blueScale;
uniform float2 blueOffset;
uniform float blurRadius;
uniform float detailGain;

const float3 LUMA_WEIGHTS = float3(0.299, 0.587, 0.114);
// Leaves the base's luma as soft as 4:2:0 encoding and decoding leave its chroma.
const float DETAIL_PER_HIGH_PASS = 1.2;
// Offsets part of what thin coloured lines lose when the photo is encoded again.
const float CHROMA_SHARPENING = 0.5;

// Returns the base in rgb and the luma detail in a.
float4 splitDetail(float2 point) {
  float3 color = source.eval(point).rgb;
  float3 sum = source.eval(point + blurRadius).rgb;
  sum += source.eval(point - blurRadius).rgb;
  sum += source.eval(point + float2(blurRadius, -blurRadius)).rgb;
  sum += source.eval(point - float2(blurRadius, -blurRadius)).rgb;
  float3 highPass = color - 0.25 * sum;
  float lumaHighPass = dot(highPass, LUMA_WEIGHTS);
  float detail = DETAIL_PER_HIGH_PASS * lumaHighPass;
  return float4(color - detail + CHROMA_SHARPENING * (highPass - lumaHighPass), detail);
}

half4 main(float2 point) {
  float4 center = splitDetail(point);
  float red = splitDetail(point + point * redScale + redOffset).r;
  float blue = splitDetail(point + point * blueScale + blueOffset).b;
  return half4(saturate(float3(red, center.g, blue) + detailGain * center.a), 1);
}`;

function listUniforms({ red, blue }: Aberration, blurRadiusPx: number, detailGain: number): number[] {
  'worklet';
  return [red.scale, red.offset.x, red.offset.y, blue.scale, blue.offset.x, blue.offset.y, blurRadiusPx, detailGain];
}

/** Moves red and blue onto green. */
export function createAlignmentPass(aberration: Aberration, photoSize: Size): ShaderPass {
  'worklet';
  const sampleRadiusPx = computeMaxDisplacementPx(aberration, photoSize) + DETAIL_BLUR_RADIUS_PX;
  return { sksl: ALIGNMENT_SKSL, uniforms: listUniforms(aberration, DETAIL_BLUR_RADIUS_PX, 1), sampleRadiusPx };
}

/** As `createAlignmentPass`, but outputs only the base, in which the three channels are equally sharp. */
export function createAlignedBaseProgram(aberration: Aberration, blurRadiusPx: number): ShaderProgram {
  'worklet';
  return { sksl: ALIGNMENT_SKSL, uniforms: listUniforms(aberration, blurRadiusPx, 0) };
}
