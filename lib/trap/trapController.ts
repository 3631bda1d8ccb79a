import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { CameraController } from '@/lib/camera/cameraController';
import { getFrameCrop } from '@/lib/camera/cameraState';
import type { AddListener, Unsubscribe } from '@/lib/events/emitter';
import type { ReadonlyStore } from '@/lib/events/store';
import type { Circle } from '@/lib/geometry/circle';
import type { Rect } from '@/lib/geometry/rect';
import { mapFrameRectToSensor } from '@/lib/geometry/sensorSpace';
import type { Notifier } from '@/lib/notices/notifier';
import type { AppLifecycle } from '@/lib/services/appLifecycle';
import type { KeyValueStore } from '@/lib/services/keyValueStore';
import type { BlockReason } from '@/lib/shutter/captureRequest';
import type { ShutterController } from '@/lib/shutter/shutterController';

import { closeAbandonedSession, type TrapOptions, type TrapSession } from './trapSession';
import { startTrapSession, type TrapSessionRunner } from './trapSessionRunner';
import { createTrapSessionStorage } from './trapSessionStorage';
import { getArmBlockReason, INITIAL_TRAP_STATE, type PauseReason, type TrapState } from './trapState';
import type { SessionStopReason } from './updateTrap';
import { findVisibleZone } from './visibleZone';
import { createZoneMonitor, type ZoneMonitorDependencies } from './zoneMonitor';
import type { ZoneObservation } from './zoneObservation';

export type TrapController = {
  store: ReadonlyStore<TrapState>;
  /** Closes the sessions that the previous run of the app left open, and shows their summary. */
  recoverSessions: () => Promise<void>;
  /** While the set-up is visible, the camera runs the profile that the chosen output needs. */
  setSetupVisible: (isVisible: boolean) => void;
  /** `zone` is in frame space. */
  setZone: (zone: Rect) => void;
  /** Applies to the next session. */
  updateOptions: (changes: Partial<TrapOptions>) => void;
  armTrap: () => void;
  disarmTrap: () => void;
  dismissSummary: () => void;
  /** Clip playback takes over the audio session on iOS. Returns the function that restarts the camera and resumes. */
  pauseForPlayback: () => () => void;
  addObservationListener: AddListener<ZoneObservation>;
};

export type TrapDependencies = ZoneMonitorDependencies & {
  keyValueStore: Pick<KeyValueStore, 'getAllKeys' | 'multiGet' | 'setItem'>;
  createUuid: () => string;
  appLifecycle: AppLifecycle;
  camera: Pick<CameraController, 'store' | 'acquireLease' | 'restartSession'>;
  eyepiece: { store: ReadonlyStore<{ circle: Circle }> };
  shutter: Pick<ShutterController, 'setTrapOutput' | 'captureForTrap' | 'stopRecording'> & {
    store: ReadonlyStore<{ blockReason: BlockReason | null }>;
  };
  notifier: Notifier;
};

export function createTrapController(dependencies: TrapDependencies): TrapController {
  const { createUuid, appLifecycle, camera, eyepiece, shutter } = dependencies;
  const store = createStore<TrapState>(() => INITIAL_TRAP_STATE);
  const storage = createTrapSessionStorage(dependencies);
  const zoneMonitor = createZoneMonitor(dependencies);
  const playbacks = new Set<symbol>();
  let isSetupVisible = false;
  let runner: TrapSessionRunner | null = null;

  function applyCameraOutput(): void {
    const { session, options } = store.getState();
    shutter.setTrapOutput(session?.output ?? (isSetupVisible ? options.output : null));
  }

  function applyZone(): void {
    const { sensorZone, session } = store.getState();
    const { circle } = eyepiece.store.getState();
    const zone = sensorZone && findVisibleZone(sensorZone, getFrameCrop(camera.store.getState()), circle);
    if (!shallow(zone, store.getState().zone)) store.setState({ zone });
    if (session === null || zone === null) zoneMonitor.setTarget(null);
    else if (camera.store.getState().status !== 'running') zoneMonitor.handleCameraStop();
    else zoneMonitor.setTarget({ region: zone, circle, sensitivity: session.sensitivity });
  }

  function getStopReason(): SessionStopReason | null {
    const { blockReason } = shutter.store.getState();
    if (blockReason === 'tooHot') return 'thermalCritical';
    if (blockReason === 'storageFull') return 'lowStorage';
    if (!appLifecycle.isForeground()) return 'background';
    if (camera.store.getState().status === 'failed') return 'cameraError';
    return store.getState().zone === null ? 'reconfiguration' : null;
  }

  function getPauseReason(): PauseReason | null {
    if (playbacks.size > 0) return 'playback';
    return camera.store.getState().status === 'interrupted' ? 'cameraInterrupted' : null;
  }

  /** Reconciles the zone and the running session with the camera, the shutter and the app's lifecycle. */
  function reconcileSession(): void {
    applyZone();
    const stopReason = getStopReason();
    const pauseReason = getPauseReason();
    if (pauseReason !== store.getState().pauseReason) store.setState({ pauseReason });
    if (stopReason !== null) runner?.dispatchEvent({ type: 'stop', reason: stopReason });
    else if (pauseReason !== null) runner?.dispatchEvent({ type: 'pause' });
  }

  function handleSessionChange(session: TrapSession, releaseLease: Unsubscribe): void {
    void storage.saveSession(session);
    const state = store.getState();
    if (session.endedAt === null) {
      store.setState({ session });
    } else if (session.id === state.session?.id) {
      store.setState({ session: null, endedSession: session, isSummaryOpen: true });
      zoneMonitor.setTarget(null);
      applyCameraOutput();
      releaseLease();
    } else if (session.id === state.endedSession?.id) {
      store.setState({ endedSession: session });
    }
  }

  function armTrap(): void {
    const state = store.getState();
    const isBlocked = getArmBlockReason(state, shutter.store.getState().blockReason) !== null;
    if (isBlocked || state.session !== null || state.sensorZone === null) return;
    const releaseLease = camera.acquireLease();
    runner = startTrapSession({
      id: createUuid(),
      sensorZone: state.sensorZone,
      options: state.options,
      shutter,
      onSessionChange: (session) => handleSessionChange(session, releaseLease),
    });
    reconcileSession();
  }

  async function recoverSessions(): Promise<void> {
    const openSessions = await storage.listOpenSessions();
    const abandonedSessions = openSessions.filter(({ id }) => id !== store.getState().session?.id);
    for (const endedSession of abandonedSessions.map(closeAbandonedSession)) {
      store.setState({ endedSession, isSummaryOpen: true });
      await storage.saveSession(endedSession);
    }
  }

  function pauseForPlayback(): () => void {
    const playback = Symbol('clip playback');
    playbacks.add(playback);
    reconcileSession();
    return () => {
      if (!playbacks.delete(playback)) return;
      if (playbacks.size === 0 && store.getState().session !== null) camera.restartSession();
      reconcileSession();
    };
  }

  zoneMonitor.addObservationListener((observation) => {
    if (store.getState().pauseReason === null) runner?.dispatchEvent({ type: 'frame', observation });
  });
  camera.store.subscribe(reconcileSession);
  eyepiece.store.subscribe(reconcileSession);
  shutter.store.subscribe(reconcileSession);
  appLifecycle.addForegroundListener(reconcileSession);

  return {
    store,
    recoverSessions,
    setSetupVisible(isVisible) {
      isSetupVisible = isVisible;
      applyCameraOutput();
    },
    setZone(zone) {
      store.setState({ sensorZone: mapFrameRectToSensor(zone, getFrameCrop(camera.store.getState())) });
      applyZone();
    },
    updateOptions(changes) {
      store.setState({ options: { ...store.getState().options, ...changes } });
      applyCameraOutput();
    },
    armTrap,
    disarmTrap: () => runner?.dispatchEvent({ type: 'stop', reason: 'disarm' }),
    dismissSummary: () => store.setState({ isSummaryOpen: false }),
    pauseForPlayback,
    addObservationListener: zoneMonitor.addObservationListener,
  };
}
