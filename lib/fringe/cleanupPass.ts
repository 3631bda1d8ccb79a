import type { Size } from '@/lib/geometry/rect';

import type { ShaderPass } from './skia/shaderPass';

const MIN_RADIUS_PX = 28;
const RADIUS_PER_LONG_SIDE = 1 / 144;

/**
 * Compares a pixel with pairs of samples on opposite sides of it. Where green shows a strong edge between the two, the
 * pixel's chroma should lie between theirs, and any excess is fringe. An object that is really purple or green supplies
 * one of the samples, and a thin line has no edge between its two sides, so both keep their colour.
 */
const CLEANUP_SKSL = `
uniform shader source;
uniform float radius;

const int PAIR_COUNT = 12;
// Each pair is turned by half the golden angle and is closer than the one before.
const float2x2 NEXT_PAIR = 0.91 * float2x2(0.362, 0.932, -0.932, 0.362);
// One pair alone is not enough evidence for a full correction.
const float MIN_WEIGHT_SUM = 1.5;
const float MAX_CHANGE = 0.4;
const float2 LUMA_WEIGHTS = float2(0.299, 0.114);

float2 getChroma(float3 color) {
  return color.rb - color.g;
}

// Returns 1 from violet to magenta and for pure green, and 0 for red, yellow, leaf green, cyan and sky blue.
float weighFringeHue(float2 chroma) {
  float sum = chroma.x + chroma.y;
  float redRatio = chroma.x * sign(sum) / max(abs(sum), 0.001);
  float minRedRatio = sum > 0 ? -0.05 : 0.25;
  return smoothstep(minRedRatio, minRedRatio + 0.15, redRatio) * (1 - smoothstep(0.6, 0.72, redRatio));
}

// Returns 1 across an edge between a highlight and a much darker area.
float weighEdge(float firstGreen, float secondGreen) {
  return smoothstep(0.55, 0.75, max(firstGreen, secondGreen)) * smoothstep(0.2, 0.4, abs(firstGreen - secondGreen));
}

half4 main(float2 point) {
  float3 color = source.eval(point).rgb;
  float2 chroma = getChroma(color);
  float hueWeight = weighFringeHue(chroma);
  if (hueWeight > 0) {
    float2 excessSum = float2(0);
    float weightSum = 0;
    float2 offset = float2(radius, 0);
    for (int pairIndex = 0; pairIndex < PAIR_COUNT; pairIndex++) {
      float3 first = source.eval(point + offset).rgb;
      float3 second = source.eval(point - offset).rgb;
      // The range includes neutral, so that the pass only ever removes colour.
      float2 minChroma = min(min(getChroma(first), getChroma(second)), 0);
      float2 maxChroma = max(max(getChroma(first), getChroma(second)), 0);
      float weight = weighEdge(first.g, second.g);
      excessSum += weight * (chroma - clamp(chroma, minChroma, maxChroma));
      weightSum += weight;
      offset = NEXT_PAIR * offset;
    }
    float2 excess = excessSum / max(weightSum, MIN_WEIGHT_SUM);
    // Colour that the sides mostly share belongs to an object, whose saturation may vary.
    float fringeWeight = smoothstep(0.25, 0.6, length(excess) / max(length(chroma), 0.001));
    excess = hueWeight * fringeWeight * clamp(excess, -MAX_CHANGE, MAX_CHANGE);
    color.rb -= excess;
    // Restoring luma avoids a dark outline.
    color += dot(excess, LUMA_WEIGHTS);
  }
  return half4(saturate(color), 1);
}`;

/** Removes the purple and green fringes of axial aberration, which no displacement explains. */
export function createCleanupPass(photoSize: Size): ShaderPass {
  'worklet';
  const radiusPx = Math.max(MIN_RADIUS_PX, RADIUS_PER_LONG_SIDE * Math.max(photoSize.width, photoSize.height));
  return { sksl: CLEANUP_SKSL, uniforms: [radiusPx], sampleRadiusPx: radiusPx };
}
