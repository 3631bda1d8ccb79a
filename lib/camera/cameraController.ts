import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Unsubscribe } from '@/lib/events/emitter';
import { subscribeToValue, type ReadonlyStore } from '@/lib/events/store';
import { clampValue } from '@/lib/geometry/scalar';
import type { Notifier } from '@/lib/notices/notifier';
import type { PermissionsController } from '@/lib/permissions/permissionsController';
import type { AppLifecycle } from '@/lib/services/appLifecycle';
import type { CameraEvent, CameraOutput, CameraSession, Lens } from '@/lib/services/cameraSession';
import type { SettingsController } from '@/lib/settings/settingsController';

import { getMaxZoom, INITIAL_CAMERA_STATE, type CameraState } from './cameraState';

const SESSION_TIMEOUT_MS = 15_000;

export type CameraController = {
  store: ReadonlyStore<CameraState>;
  /** The camera runs while the app is in the foreground and at least one lease is held. Returns the release function. */
  acquireLease: () => Unsubscribe;
  /** Selects the capture output. Resolves with whether the camera is then running with that output. */
  setOutput: (output: CameraOutput) => Promise<boolean>;
  /** Registers a function that is awaited before a session is stopped or reconfigured, to finalize open captures. */
  setSessionFinalizer: (finalizeSession: () => Promise<void>) => void;
  selectLens: (lens: Lens) => void;
  setZoom: (zoom: number) => void;
  restartSession: () => void;
};

type Dependencies = {
  cameraSession: CameraSession;
  appLifecycle: AppLifecycle;
  settings: SettingsController;
  permissions: PermissionsController;
  notifier: Notifier;
};

/** Reconciles the camera session with the leases, the permission, the saved lens and the requested output. */
export function createCameraController(dependencies: Dependencies): CameraController {
  const { cameraSession, appLifecycle, settings, permissions, notifier } = dependencies;
  const store = createStore<CameraState>(() => INITIAL_CAMERA_STATE);
  const runSerially = pLimit(1);
  const leases = new Set<symbol>();
  let requestedOutput = INITIAL_CAMERA_STATE.output;
  let finalizeSession = async (): Promise<void> => {};

  function isCameraRequired(): boolean {
    return leases.size > 0 && appLifecycle.isForeground() && permissions.store.getState().camera === 'granted';
  }

  function resolveLens(lenses: Lens[]): Lens {
    const savedLens = settings.store.getState().lens;
    return lenses.includes(savedLens) ? savedLens : 'wide';
  }

  function isConfigurationCurrent(): boolean {
    const { lens, lenses, output } = store.getState();
    return lens === resolveLens(lenses) && shallow(output, requestedOutput);
  }

  async function configureSession(): Promise<Partial<CameraState>> {
    const lenses = await cameraSession.listLenses();
    // Published before the start, so that the user can leave a lens that fails to start.
    store.setState({ lenses });
    const configuration = { lens: resolveLens(lenses), output: requestedOutput };
    const capabilities = await cameraSession.startSession(configuration);
    const previous = store.getState();
    const zoom = configuration.lens === previous.lens ? Math.min(previous.zoom, capabilities.maxZoom) : 1;
    await cameraSession.setZoom(zoom);
    return { ...configuration, capabilities, zoom };
  }

  /** Falls back to the wide lens when the failed start has shown that the saved lens cannot be locked. */
  async function configureWorkingLens(): Promise<Partial<CameraState>> {
    try {
      return await pTimeout(configureSession(), { milliseconds: SESSION_TIMEOUT_MS });
    } catch (error) {
      const lens = resolveLens(store.getState().lenses);
      if (lens === 'wide' || (await cameraSession.listLenses()).includes(lens)) throw error;
    }
    const session = await pTimeout(configureSession(), { milliseconds: SESSION_TIMEOUT_MS });
    settings.updateSettings({ lens: resolveLens(store.getState().lenses) });
    notifier.showNotice('warning', 'This phone cannot keep to that lens. Eyering is using the wide lens.');
    return session;
  }

  async function startSession(): Promise<void> {
    await finalizeSession();
    store.setState({ status: 'starting' });
    try {
      const session = await configureWorkingLens();
      if (session.capabilities?.canSwitchLens && !store.getState().capabilities?.canSwitchLens) {
        notifier.showNotice('warning', 'This phone cannot lock its lens, and may switch to another by itself.');
      }
      store.setState({ ...session, status: 'running' });
    } catch (error) {
      store.setState({ status: 'failed' });
      console.warn('startSession failed', error);
    }
  }

  async function stopSession(): Promise<void> {
    await finalizeSession();
    store.setState({ status: 'off' });
    await pTimeout(cameraSession.stopSession(), { milliseconds: SESSION_TIMEOUT_MS }).catch((error) =>
      notifier.showError('The camera did not close properly.', error),
    );
  }

  function reconcileSession(): Promise<void> {
    return runSerially(async () => {
      const { status } = store.getState();
      if (!isCameraRequired()) {
        if (status !== 'off') await stopSession();
      } else if (status === 'off' || status === 'failed' || !isConfigurationCurrent()) {
        await startSession();
      }
    });
  }

  function handleCameraEvent(event: CameraEvent): void {
    const { status } = store.getState();
    if (status !== 'running' && status !== 'interrupted') return;
    if (event.type === 'failed') console.warn('The camera session failed', event.error);
    store.setState({ status: event.type === 'resumed' ? 'running' : event.type });
  }

  function setZoom(requestedZoom: number): void {
    if (store.getState().status !== 'running') return;
    const zoom = clampValue(requestedZoom, 1, getMaxZoom(store.getState()));
    store.setState({ zoom });
    cameraSession.setZoom(zoom).catch((error) => {
      // A request is also rejected when a newer zoom or a reconfiguration supersedes it.
      const current = store.getState();
      if (current.status === 'running' && current.zoom === zoom) {
        notifier.showError('The camera could not zoom.', error);
      }
    });
  }

  cameraSession.addEventListener(handleCameraEvent);
  cameraSession.addRotationListener((rotation) => store.setState({ rotation }));
  appLifecycle.addForegroundListener(reconcileSession);
  subscribeToValue(permissions.store, (state) => state.camera, reconcileSession);
  subscribeToValue(settings.store, (state) => state.lens, reconcileSession);

  return {
    store,
    acquireLease() {
      const lease = Symbol('camera lease');
      leases.add(lease);
      void reconcileSession();
      return () => {
        leases.delete(lease);
        void reconcileSession();
      };
    },
    async setOutput(output) {
      requestedOutput = output;
      await reconcileSession();
      return store.getState().status === 'running' && shallow(store.getState().output, output);
    },
    setSessionFinalizer(finalizer) {
      finalizeSession = finalizer;
    },
    selectLens: (lens) => settings.updateSettings({ lens }),
    setZoom,
    restartSession() {
      void runSerially(stopSession);
      void reconcileSession();
    },
  };
}
