import { createStore } from 'zustand/vanilla';

import type { CameraController } from '@/lib/camera/cameraController';
import type { Unsubscribe } from '@/lib/events/emitter';
import { subscribeToValue, type ReadonlyStore } from '@/lib/events/store';
import type { Notifier } from '@/lib/notices/notifier';
import type { RemoteKey, RemoteKeyDown, RemoteKeys } from '@/lib/services/remoteKeys';
import type { SettingsController } from '@/lib/settings/settingsController';
import type { ShutterController } from '@/lib/shutter/shutterController';

/** Some remotes send both Enter and a volume key for one press. Different keys within this interval are one press. */
const KEY_CHORD_INTERVAL_MS = 200;

export type RemoteState = {
  /** An input device is connected, or a key was pressed since the last disconnection. */
  isConnected: boolean;
  pressCount: number;
};

export type RemoteController = {
  store: ReadonlyStore<RemoteState>;
  setCameraScreenActive: (isActive: boolean) => void;
  /** Counts presses without capturing, until the returned function is called. */
  startButtonTest: () => Unsubscribe;
};

type Dependencies = {
  remoteKeys: RemoteKeys;
  settings: Pick<SettingsController, 'store'>;
  camera: Pick<CameraController, 'acquireLease'>;
  shutter: Pick<ShutterController, 'pressShutter'>;
  notifier: Notifier;
};

/** Turns remote keys into shutter presses while `remoteEnabled` is on and a screen that uses them is shown. */
export function createRemoteController(dependencies: Dependencies): RemoteController {
  const { remoteKeys, settings, camera, shutter, notifier } = dependencies;
  const store = createStore<RemoteState>(() => ({ isConnected: remoteKeys.hasInputDevice(), pressCount: 0 }));
  let isCameraScreenActive = false;
  let isButtonTestActive = false;
  let lastPress: { key: RemoteKey; pressedAtMs: number } | null = null;

  function shouldInterceptKeys(): boolean {
    return settings.store.getState().remoteEnabled && (isCameraScreenActive || isButtonTestActive);
  }

  function updateInterception(): void {
    remoteKeys
      .setIntercepting(shouldInterceptKeys())
      .catch((error) => notifier.showError('The remote shutter could not be set up.', error));
  }

  function isChordKey(key: RemoteKey, pressedAtMs: number): boolean {
    return lastPress !== null && key !== lastPress.key && pressedAtMs - lastPress.pressedAtMs < KEY_CHORD_INTERVAL_MS;
  }

  function handleKeyDown({ key, isRepeat }: RemoteKeyDown): void {
    const pressedAtMs = Date.now();
    if (!shouldInterceptKeys() || isRepeat || isChordKey(key, pressedAtMs)) return;
    lastPress = { key, pressedAtMs };
    if (!isButtonTestActive) shutter.pressShutter({ source: 'remote', pressedAtMs });
    store.setState(({ pressCount }) => ({ isConnected: true, pressCount: pressCount + 1 }));
  }

  remoteKeys.addKeyDownListener(handleKeyDown);
  remoteKeys.addInputDeviceListener((isConnected) => store.setState({ isConnected }));
  subscribeToValue(settings.store, (state) => state.remoteEnabled, updateInterception);

  return {
    store,
    setCameraScreenActive(isActive) {
      isCameraScreenActive = isActive;
      updateInterception();
    },
    startButtonTest() {
      // iOS delivers volume keys only to an app with a running camera session.
      const releaseLease = camera.acquireLease();
      isButtonTestActive = true;
      updateInterception();
      return () => {
        releaseLease();
        isButtonTestActive = false;
        updateInterception();
      };
    },
  };
}
