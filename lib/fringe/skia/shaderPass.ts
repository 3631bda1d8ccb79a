import type { SkShader } from '@shopify/react-native-skia';

import type { SkiaApi } from './images';
import { runWithResources } from './resources';

/** SkSL with one child shader, evaluated in photo pixels. `uniforms` is in declaration order. */
export type ShaderProgram = { sksl: string; uniforms: number[] };

/** `sampleRadiusPx` is the farthest that the program samples from the pixel that it shades. */
export type ShaderPass = ShaderProgram & { sampleRadiusPx: number };

export function compileShader(skia: SkiaApi, { sksl, uniforms }: ShaderProgram, input: SkShader): SkShader {
  'worklet';
  return runWithResources((trackResource) =>
    trackResource(skia.RuntimeEffect.Make(sksl)).makeShaderWithChildren(uniforms, [input]),
  );
}
