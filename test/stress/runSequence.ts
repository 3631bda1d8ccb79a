import { setImmediate as flushPromises } from 'node:timers/promises';

import { startAppProcess } from './appProcess';

const FRAME_INTERVAL_MS = 100;
/** Without pre-roll the recorder takes clips one at a time, so 30 presses can queue 30 clips of 3 s. */
const SAVE_TIMEOUT_S = 100;
/** Covers a watch command that is still in transit, and the camera's stop. */
const SETTLE_DURATION_MS = 5000;
const ZONE = { x: 0.3, y: 0.35, width: 0.4, height: 0.3 };
const BIRD_MOTION = { foregroundFraction: 0.3, movingFraction: 0.3, bounds: ZONE };
const NO_MOTION = { foregroundFraction: 0, movingFraction: 0, bounds: null };

/** Performs `actions`, stops any capture as a user would, then restarts the app so that start-up recovery runs. */
export async function runSequence(actions) {
  const storage = { files: new Map(), values: new Map() };
  const requests = [];
  let app = null;
  let releaseLease = null;
  let isBirdPresent = true;

  async function advanceTime(durationMs) {
    await flushPromises();
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_INTERVAL_MS) {
      const { fakeCamera, packetEncoder } = app.services;
      jest.advanceTimersByTime(FRAME_INTERVAL_MS);
      if (app.runtime.camera.store.getState().status === 'running') {
        const zoneMotion = fakeCamera.state.request.zoneMotion && (isBirdPresent ? BIRD_MOTION : NO_MOTION);
        fakeCamera.emitAnalysis({ timestampMs: packetEncoder.getTimestampMs(), zoneMotion });
      }
      await flushPromises();
    }
  }

  function setCameraTabVisible(isVisible) {
    if (isVisible === (releaseLease !== null)) return;
    releaseLease?.();
    releaseLease = isVisible ? app.runtime.camera.acquireLease() : null;
    app.runtime.remote.setCameraScreenActive(isVisible);
  }

  async function restartApp() {
    if (app) {
      app.isKilled = true;
      await flushPromises();
      requests.push(...app.requests);
    }
    jest.clearAllTimers();
    app = await startAppProcess(storage);
    releaseLease = null;
    setCameraTabVisible(true);
    await advanceTime(1000);
  }

  const handlers = {
    advanceTime,
    restartApp,
    setCameraTabVisible,
    pressShutter: () => app.runtime.shutter.pressShutter({ source: 'manual' }),
    holdShutter: () => app.runtime.shutter.startRecording('manual'),
    pressRemoteKey: () => app.services.remoteKeys.pressKey('volume'),
    sendWatchCommand: (command) => app.services.watchBridge.watch.sendCommand(command),
    armTrap(output) {
      app.runtime.trap.updateOptions({ output, cooldownS: 5 });
      app.runtime.trap.setZone(ZONE);
      app.runtime.trap.armTrap();
    },
    disarmTrap: () => app.runtime.trap.disarmTrap(),
    setBirdPresent: (isPresent) => (isBirdPresent = isPresent),
    selectLens: (lens) => app.runtime.camera.selectLens(lens),
    updateSettings: (changes) => app.runtime.settings.updateSettings(changes),
    setThermalState: (thermalState) => app.services.deviceHealth.setThermalState(thermalState),
    emitMemoryPressure: () => app.services.deviceHealth.emitMemoryPressure(),
    setFreeBytes: (freeBytes) => (app.services.fileSystem.freeBytes = freeBytes),
    setForeground: (isForeground) => app.services.appLifecycle.setForeground(isForeground),
    emitCameraEvent: (event) => app.services.fakeCamera.emitCameraEvent(event),
    failWrites: (writeCount) => (app.failingWriteCount = writeCount),
  };

  await restartApp();
  for (const { type, value } of actions) await handlers[type](value);

  const lastProcess = app;
  handlers.disarmTrap();
  void app.runtime.shutter.stopRecording('user');
  setCameraTabVisible(false);
  const isSaving = () => app.runtime.shutter.store.getState().pendingSaveCount > 0;
  for (let elapsedS = 0; elapsedS < SAVE_TIMEOUT_S && isSaving(); elapsedS++) await advanceTime(1000);
  await advanceTime(SETTLE_DURATION_MS);
  await restartApp();
  return { storage, requests, lastProcess };
}
