import type { Rect } from '@/lib/geometry/rect';
import type { CameraFrame } from '@/lib/services/cameraFrame';

import { createColorModel, type ColorModel } from './colorModel';
import type { LumaPatch } from './correlation';
import { convertToLuma, cropPatch, samplePatch, type FramePatch } from './framePatch';

/** A box of any shape is divided into this many cells a side. */
export const COARSE_SIDE = 8;
export const FINE_SIDE = 16;

/** A bird spans a quarter to a half of a detector input, so these give about one to two pixels a cell. */
const COARSE_KEYFRAME_SIZE = { width: 28, height: 28 };
const FINE_KEYFRAME_SIZE = { width: 64, height: 64 };

const FRAME_LEARNING_RATE = 0.15;
const DETECTION_LEARNING_RATE = 0.6;

/** Small copies of a detector input. A detection arrives after its frame is gone, so its template is cut from these. */
export type Keyframe = { coarse: FramePatch; fine: FramePatch };

/** A running average of coarse luma and of colours, in which wingbeats and a passing background cancel out. */
export type Appearance = ColorModel & { luma: Float32Array };

/** `fine` is the bird at its latest detection. It is never averaged, so it cannot drift. */
export type Template = { appearance: Appearance; fine: LumaPatch };

export function sampleKeyframe(frame: CameraFrame, region: Rect): Keyframe {
  'worklet';
  return {
    coarse: samplePatch(frame, region, COARSE_KEYFRAME_SIZE),
    fine: samplePatch(frame, region, FINE_KEYFRAME_SIZE),
  };
}

function measureAppearance(patch: FramePatch, box: Rect): Appearance {
  'worklet';
  const luma = new Float32Array(convertToLuma(cropPatch(patch, box, COARSE_SIDE)).values);
  return { ...createColorModel(patch, box), luma };
}

/** Overwrites `latest` with the running average. */
function blendAppearances(average: Appearance, latest: Appearance, learningRate: number): Appearance {
  'worklet';
  for (const key of ['luma', 'bird', 'surround'] as const) {
    const averages = average[key];
    const values = latest[key];
    for (let index = 0; index < values.length; index++) {
      values[index] = averages[index] + (values[index] - averages[index]) * learningRate;
    }
  }
  return latest;
}

/** `previous` is the template of the same bird, or `null` for a new one. */
export function learnFromDetection(previous: Template | null, keyframe: Keyframe, box: Rect): Template {
  'worklet';
  const latest = measureAppearance(keyframe.coarse, box);
  return {
    appearance: previous === null ? latest : blendAppearances(previous.appearance, latest, DETECTION_LEARNING_RATE),
    fine: convertToLuma(cropPatch(keyframe.fine, box, FINE_SIDE)),
  };
}

export function learnFromFrame({ appearance, fine }: Template, patch: FramePatch, box: Rect): Template {
  'worklet';
  return { appearance: blendAppearances(appearance, measureAppearance(patch, box), FRAME_LEARNING_RATE), fine };
}
