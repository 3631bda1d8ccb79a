import { createStore } from 'zustand/vanilla';

import { subscribeToValue, type ReadonlyStore } from '@/lib/events/store';
import type { Notifier } from '@/lib/notices/notifier';
import type { CameraEvent, CameraSession } from '@/lib/services/cameraSession';
import type { DeviceHealth, ThermalState } from '@/lib/services/deviceHealth';
import type { SettingsController } from '@/lib/settings/settingsController';

import { reducePreroll } from './reducePreroll';
import { describeThermalChange } from './thermalMessages';
import type { ThermalStatus } from './thermalStatus';

/** Pressure counts as ended once it has not been reported for this long. */
const PRESSURE_TIMEOUT_MS = 60_000;

export type ThermalController = { store: ReadonlyStore<ThermalStatus> };

type Dependencies = {
  deviceHealth: DeviceHealth;
  cameraSession: Pick<CameraSession, 'addEventListener'>;
  settings: Pick<SettingsController, 'store'>;
  notifier: Notifier;
};

function isOverheated(thermalState: ThermalState): boolean {
  return thermalState === 'serious' || thermalState === 'critical';
}

/**
 * Derives the limits that heat and memory pressure put on capture. It never changes a stored setting. Create it before
 * the camera controller, so that a system-pressure interruption is seen as heat before it is seen as a camera error.
 */
export function createThermalController(dependencies: Dependencies): ThermalController {
  const { deviceHealth, cameraSession, settings, notifier } = dependencies;
  const store = createStore<ThermalStatus>(() => ({
    thermalState: 'nominal',
    prerollSeconds: settings.store.getState().prerollSeconds,
    isPrerollReduced: false,
    isQualityReduced: false,
  }));
  let halvingCount = 0;
  let hasSystemPressure = false;
  let restoreTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let systemPressureTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function setHalvingCount(count: number): void {
    halvingCount = count;
    const storedSeconds = settings.store.getState().prerollSeconds;
    const prerollSeconds = reducePreroll(storedSeconds, halvingCount);
    store.setState({ prerollSeconds, isPrerollReduced: prerollSeconds < storedSeconds });
  }

  function schedulePrerollRestore(): void {
    clearTimeout(restoreTimeoutId);
    if (isOverheated(store.getState().thermalState)) return;
    restoreTimeoutId = setTimeout(() => setHalvingCount(0), PRESSURE_TIMEOUT_MS);
  }

  function applyThermalState(deviceState: ThermalState): void {
    const previous = store.getState();
    const thermalState = hasSystemPressure ? 'critical' : deviceState;
    const hasPressureChanged = isOverheated(thermalState) !== isOverheated(previous.thermalState);
    if (hasPressureChanged && isOverheated(thermalState)) setHalvingCount(halvingCount + 1);
    const isQualityReduced = thermalState === 'fair' ? previous.isQualityReduced : isOverheated(thermalState);
    store.setState({ thermalState, isQualityReduced });
    if (hasPressureChanged) schedulePrerollRestore();

    const notice = describeThermalChange(previous, store.getState(), settings.store.getState().clipResolution);
    if (notice !== null) notifier.showNotice(notice.tone, notice.message);
  }

  function setSystemPressure(isActive: boolean): void {
    hasSystemPressure = isActive;
    clearTimeout(systemPressureTimeoutId);
    // A session that is stopped during the interruption never reports `resumed`.
    if (isActive) systemPressureTimeoutId = setTimeout(() => setSystemPressure(false), PRESSURE_TIMEOUT_MS);
    applyThermalState(deviceHealth.getThermalState());
  }

  function handleCameraEvent(event: CameraEvent): void {
    if (event.type === 'interrupted' && event.reason === 'systemPressure') setSystemPressure(true);
    if (event.type === 'resumed') setSystemPressure(false);
  }

  deviceHealth.addThermalStateListener(applyThermalState);
  deviceHealth.addMemoryPressureListener(() => {
    setHalvingCount(halvingCount + 1);
    schedulePrerollRestore();
  });
  cameraSession.addEventListener(handleCameraEvent);
  subscribeToValue(
    settings.store,
    (state) => state.prerollSeconds,
    () => setHalvingCount(halvingCount),
  );
  applyThermalState(deviceHealth.getThermalState());

  return { store };
}
