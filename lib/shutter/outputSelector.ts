import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { CameraController } from '@/lib/camera/cameraController';
import type { CameraStatus } from '@/lib/camera/cameraState';
import type { Unsubscribe } from '@/lib/events/emitter';
import { subscribeToValue, type ReadonlyStore } from '@/lib/events/store';
import type { Notifier } from '@/lib/notices/notifier';
import type { PermissionsController } from '@/lib/permissions/permissionsController';
import type { AppLifecycle } from '@/lib/services/appLifecycle';
import type { CameraOutput } from '@/lib/services/cameraSession';
import type { SettingsController } from '@/lib/settings/settingsController';
import type { ThermalController } from '@/lib/thermal/thermalController';

import { canKeepOutput, selectCameraOutput, type CaptureKind, type OutputConditions } from './cameraOutput';

/** `fallingBack` lasts from a pre-roll failure until the camera has been tried without pre-roll. */
export type PrerollStatus = 'available' | 'fallingBack' | 'unavailable';

export type OutputSelector = {
  store: ReadonlyStore<{ output: CameraOutput; prerollStatus: PrerollStatus }>;
  /** Selects an output for `kind`, and defers changes of settings until every hold has been released. */
  holdOutput: (kind: CaptureKind) => Unsubscribe;
  /** Overrides the Photos/Clip setting until it is set to `null`. */
  setKindOverride: (kind: CaptureKind | null) => void;
  disablePreroll: (cause: unknown) => Promise<void>;
};

export type OutputSelectorDependencies = {
  appLifecycle: AppLifecycle;
  camera: Pick<CameraController, 'store' | 'setOutput'>;
  settings: Pick<SettingsController, 'store'>;
  permissions: Pick<PermissionsController, 'store'>;
  thermal: ThermalController;
  notifier: Notifier;
};

/** Derives the camera's output from the settings, the thermal limits and the captures in progress. */
export function createOutputSelector(dependencies: OutputSelectorDependencies): OutputSelector {
  const { appLifecycle, camera, settings, permissions, thermal, notifier } = dependencies;
  const store = createStore<{ output: CameraOutput; prerollStatus: PrerollStatus }>(() => ({
    output: camera.store.getState().output,
    prerollStatus: 'available',
  }));
  const holds = new Set<{ kind: CaptureKind }>();
  let kindOverride: CaptureKind | null = null;

  function getConditions(): OutputConditions {
    return {
      isPrerollRequested: settings.store.getState().prerollSeconds > 0,
      isPrerollAvailable: store.getState().prerollStatus === 'available',
      clipResolution: settings.store.getState().clipResolution,
      isQualityReduced: thermal.store.getState().isQualityReduced,
      isAudioEnabled: permissions.store.getState().microphone === 'granted',
    };
  }

  function reconcileOutput(): void {
    const newestHold = [...holds].at(-1);
    if (newestHold && canKeepOutput(store.getState().output, newestHold.kind, getConditions())) return;
    const kind = newestHold?.kind ?? kindOverride ?? settings.store.getState().prerollOutput;
    const output = selectCameraOutput(kind, getConditions());
    if (shallow(output, store.getState().output)) return;
    store.setState({ output });
    void camera.setOutput(output);
  }

  async function disablePreroll(cause: unknown): Promise<void> {
    store.setState({ prerollStatus: 'fallingBack' });
    reconcileOutput();
    await camera.setOutput(store.getState().output);
    // When the camera fails without pre-roll too, pre-roll was not the cause, and the next start tries it again.
    const hasCameraFailed = camera.store.getState().status === 'failed';
    store.setState({ prerollStatus: hasCameraFailed ? 'available' : 'unavailable' });
    if (!hasCameraFailed) notifier.showError('“Before I press” is not working. You can still shoot without it.', cause);
  }

  function retryPreroll(): void {
    if (store.getState().prerollStatus === 'unavailable') store.setState({ prerollStatus: 'available' });
    reconcileOutput();
  }

  function handleCameraStatus(status: CameraStatus, previousStatus: CameraStatus): void {
    if (status === 'running') reconcileOutput();
    if (status === 'failed' && previousStatus === 'starting' && store.getState().output.profile === 'preroll') {
      void disablePreroll(new Error('startSession failed for the preroll profile'));
    }
  }

  // Another length, resolution or lens may work where the previous one failed.
  subscribeToValue(settings.store, (state) => state.prerollSeconds, retryPreroll);
  subscribeToValue(settings.store, (state) => state.clipResolution, retryPreroll);
  subscribeToValue(settings.store, (state) => state.lens, retryPreroll);
  subscribeToValue(settings.store, (state) => state.prerollOutput, reconcileOutput);
  subscribeToValue(permissions.store, (state) => state.microphone, reconcileOutput);
  subscribeToValue(thermal.store, (state) => state.isQualityReduced, reconcileOutput);
  subscribeToValue(camera.store, (state) => state.status, handleCameraStatus);
  appLifecycle.addForegroundListener(retryPreroll);
  reconcileOutput();

  return {
    store,
    holdOutput(kind) {
      const hold = { kind };
      holds.add(hold);
      reconcileOutput();
      return () => {
        holds.delete(hold);
        reconcileOutput();
      };
    },
    setKindOverride(kind) {
      kindOverride = kind;
      reconcileOutput();
    },
    disablePreroll,
  };
}
