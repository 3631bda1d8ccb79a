import type { Circle } from '@/lib/geometry/circle';
import type { Rect } from '@/lib/geometry/rect';
import type { CameraFrame } from '@/lib/services/cameraFrame';

import { createBackgroundModel, updateBackgroundModel, type BackgroundModel } from './motion/backgroundModel';
import { stabilizePatch } from './motion/stabilizePatch';
import { computeCellBounds, findLargestComponent, GRID_SIZE, listActiveCells } from './motion/zoneGrid';

/** A cell counts as moving for this long after its luma changed. */
const MOVEMENT_WINDOW_MS = 400;

/** A new `modelId` discards the background model. It must change whenever `region` or `circle` does. */
export type ZoneMotionRequest = { modelId: number; region: Rect; circle: Circle };

/** Describes the largest connected area that differs from the background. Fractions are of the zone's area. */
export type ZoneMotionAnalysis = {
  /** Includes a subject that has stopped moving. */
  foregroundFraction: number;
  /** The part of the foreground that changed in the last MOVEMENT_WINDOW_MS. */
  movingFraction: number;
  bounds: Rect | null;
};

export type ZoneMotionState = { modelId: number | null; model: BackgroundModel | null };

export function createZoneMotionState(): ZoneMotionState {
  'worklet';
  return { modelId: null, model: null };
}

export function analyzeZoneMotion(
  frame: CameraFrame,
  { modelId, region, circle }: ZoneMotionRequest,
  state: ZoneMotionState,
): ZoneMotionAnalysis {
  'worklet';
  const { timestampMs } = frame;
  const patch = frame.sampleRegion(region, { width: GRID_SIZE, height: GRID_SIZE }, 'luma', 0);
  if (state.model === null || state.modelId !== modelId) {
    state.modelId = modelId;
    state.model = createBackgroundModel(patch, listActiveCells(region, circle, frame.size), timestampMs);
  }
  const { model } = state;
  const cells = findLargestComponent(updateBackgroundModel(model, stabilizePatch(patch, model), timestampMs));
  if (cells.length === 0) return { foregroundFraction: 0, movingFraction: 0, bounds: null };

  const movingCells = cells.filter((cell) => timestampMs - model.changedAtMs[cell] < MOVEMENT_WINDOW_MS);
  return {
    foregroundFraction: cells.length / model.activeCells.length,
    movingFraction: movingCells.length / model.activeCells.length,
    bounds: computeCellBounds(cells, region),
  };
}
