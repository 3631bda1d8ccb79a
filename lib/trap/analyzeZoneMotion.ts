import type { Circle } from '@/lib/geometry/circle';
import type { Rect } from '@/lib/geometry/rect';
import type { CameraFrame } from '@/lib/services/cameraFrame';

import { createBackgroundModel, updateBackgroundModel, type BackgroundModel } from './motion/backgroundModel';
import { estimateShift } from './motion/estimateShift';
import { findLargestComponent } from './motion/findLargestComponent';
import { estimateGain, stabilizePatch } from './motion/stabilizePatch';
import { computeCellBounds, GRID_SIZE, listActiveCells, splitChannels } from './motion/zoneGrid';

/** Every second frame at 30 fps: a watch runs for hours, on a battery. */
const MIN_ANALYSIS_INTERVAL_MS = 50;
/** After this long, a fallen leaf or a nudged scope is background. */
const BACKGROUND_ABSORPTION_TIMEOUT_MS = 60_000;
const MOVEMENT_ABSORPTION_TIMEOUT_MS = 200;

/** A new `modelId` discards the background model. It must change whenever `region` or `circle` does. */
export type ZoneMotionRequest = { modelId: number; region: Rect; circle: Circle };

/** Describes the largest connected area that differs from the background. Fractions are of the zone's area. */
export type ZoneMotionAnalysis = {
  /** Includes a subject that has stopped moving. */
  foregroundFraction: number;
  /** The part of the foreground that is moving. */
  movingFraction: number;
  bounds: Rect | null;
};

type ZoneModels = {
  modelId: number;
  timestampMs: number;
  /** One for each colour channel, since a bird is often as bright as the leaves behind it. */
  backgrounds: BackgroundModel[];
  /** Absorbs a subject as soon as it is still, so its foreground is the movement. */
  movement: BackgroundModel;
};

export type ZoneMotionState = { models: ZoneModels | null };

export function createZoneMotionState(): ZoneMotionState {
  'worklet';
  return { models: null };
}

/** Returns the foreground cells of each channel. Shake is measured on the first channel. */
function updateModels(models: BackgroundModel[], channels: Uint8Array[], elapsedMs: number): number[][] {
  'worklet';
  const shift = estimateShift(channels[0], models[0], estimateGain(channels[0], models[0]));
  return models.map((model, index) =>
    updateBackgroundModel(model, stabilizePatch(channels[index], model, shift), elapsedMs),
  );
}

/** Returns `null` for a frame that is skipped, and for the frame that starts a background model. */
export function analyzeZoneMotion(
  frame: CameraFrame,
  { modelId, region, circle }: ZoneMotionRequest,
  state: ZoneMotionState,
): ZoneMotionAnalysis | null {
  'worklet';
  const { timestampMs } = frame;
  const models = state.models?.modelId === modelId ? state.models : null;
  if (models !== null && timestampMs - models.timestampMs < MIN_ANALYSIS_INTERVAL_MS) return null;

  const { red, green, blue } = splitChannels(
    frame.sampleRegion(region, { width: GRID_SIZE, height: GRID_SIZE }, 'rgb', 0),
  );
  // Green is first because it has the least noise.
  const channels = [green, red, blue];
  if (models === null) {
    const activeCells = listActiveCells(region, circle, frame.size);
    state.models = {
      modelId,
      timestampMs,
      backgrounds: channels.map((channel) =>
        createBackgroundModel(channel, activeCells, BACKGROUND_ABSORPTION_TIMEOUT_MS),
      ),
      movement: createBackgroundModel(green, activeCells, MOVEMENT_ABSORPTION_TIMEOUT_MS),
    };
    return null;
  }

  const { backgrounds, movement } = models;
  const elapsedMs = timestampMs - models.timestampMs;
  models.timestampMs = timestampMs;
  const cells = findLargestComponent(updateModels(backgrounds, channels, elapsedMs));
  updateModels([movement], [green], elapsedMs);
  const movingCells = cells.filter((cell) => movement.foregroundDurationMs[cell] > 0);
  return {
    foregroundFraction: cells.length / movement.activeCells.length,
    movingFraction: movingCells.length / movement.activeCells.length,
    bounds: cells.length === 0 ? null : computeCellBounds(cells, region),
  };
}
