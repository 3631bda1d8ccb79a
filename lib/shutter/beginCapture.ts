import type { CameraController } from '@/lib/camera/cameraController';
import type { CapturesController } from '@/lib/captures/capturesController';
import type { CaptureWriter } from '@/lib/captures/captureWriter';
import type { ReadonlyStore } from '@/lib/events/store';
import type { ThermalController } from '@/lib/thermal/thermalController';

import type { CaptureTrigger } from './capturePlan';

export type CaptureContextDependencies = {
  captures: Pick<CapturesController, 'beginCapture'>;
  camera: Pick<CameraController, 'store'>;
  tracking: { store: ReadonlyStore<{ isEnabled: boolean; modelStatus: string }> };
  focus: { store: ReadonlyStore<{ mode: 'auto' | 'manual' }> };
  thermal: ThermalController;
};

/** Opens the records of one capture with the camera's current state. */
export function beginCapture(
  { captures, camera, tracking, focus, thermal }: CaptureContextDependencies,
  trigger: CaptureTrigger,
  { hasPreroll, isBurst }: { hasPreroll: boolean; isBurst: boolean },
): CaptureWriter {
  const { lens, zoom } = camera.store.getState();
  const { isEnabled, modelStatus } = tracking.store.getState();
  return captures.beginCapture({
    source: trigger.source === 'manual' && hasPreroll ? 'preroll' : trigger.source,
    trapSessionId: trigger.source === 'trap' ? trigger.trapSessionId : null,
    pressedAtMs: trigger.pressedAtMs,
    detectionUsed: isEnabled && modelStatus === 'ready',
    focusMode: focus.store.getState().mode,
    thermalReduced: thermal.store.getState().isQualityReduced,
    lens,
    zoom,
    isBurst,
  });
}
