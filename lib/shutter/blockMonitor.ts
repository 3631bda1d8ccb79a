import type { CameraController } from '@/lib/camera/cameraController';
import type { AppLifecycle } from '@/lib/services/appLifecycle';
import type { FreeSpaceController } from '@/lib/storage/freeSpaceController';
import type { ThermalController } from '@/lib/thermal/thermalController';

import type { BlockReason, StopReason } from './captureRequest';
import type { OutputSelector } from './outputSelector';

/** `blockReason` answers new presses, and `stopReason` ends the captures in progress. */
export type CaptureBlock = { blockReason: BlockReason; stopReason: StopReason };

export type BlockMonitorDependencies = {
  appLifecycle: AppLifecycle;
  camera: Pick<CameraController, 'store'>;
  thermal: ThermalController;
  freeSpace: Pick<FreeSpaceController, 'store'>;
};

/** Calls `listener` at once, and again after each change to a condition that can block capture. */
export function monitorCaptureBlock(
  dependencies: BlockMonitorDependencies & { outputSelector: OutputSelector },
  listener: (block: CaptureBlock | null) => void,
): void {
  const { appLifecycle, camera, thermal, freeSpace, outputSelector } = dependencies;

  /** A press waits for a camera that is starting, or that is about to start again without pre-roll. */
  function isCameraAvailable(): boolean {
    const { status } = camera.store.getState();
    return (
      status === 'running' || status === 'starting' || outputSelector.store.getState().prerollStatus === 'fallingBack'
    );
  }

  function getBlock(): CaptureBlock | null {
    const { thermalState } = thermal.store.getState();
    if (thermalState === 'critical') return { blockReason: 'tooHot', stopReason: 'thermalCritical' };
    if (freeSpace.store.getState().level === 'full') return { blockReason: 'storageFull', stopReason: 'lowStorage' };
    if (!appLifecycle.isForeground()) return { blockReason: 'cameraUnavailable', stopReason: 'background' };
    return isCameraAvailable() ? null : { blockReason: 'cameraUnavailable', stopReason: 'cameraError' };
  }

  const reportBlock = (): void => listener(getBlock());
  for (const { store } of [camera, thermal, freeSpace, outputSelector]) store.subscribe(reportBlock);
  appLifecycle.addForegroundListener(reportBlock);
  reportBlock();
}
