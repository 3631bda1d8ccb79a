import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppLifecycle } from '@/lib/services/appLifecycle';

export type CameraMode = 'shoot' | 'trap';
export type CameraSlider = 'focus' | 'exposure' | 'zoom';

/** Which controls the Camera screen shows. None of it is stored. */
export type CameraScreenState = {
  mode: CameraMode;
  openSlider: CameraSlider | null;
  isEditingCircle: boolean;
  isTrapPanelCollapsed: boolean;
  isBlank: boolean;
  isLibraryBannerDismissed: boolean;
};

export type CameraScreenStore = StoreApi<CameraScreenState>;

export function createCameraScreenStore(appLifecycle: AppLifecycle): CameraScreenStore {
  const store = createStore<CameraScreenState>(() => ({
    mode: 'shoot',
    openSlider: null,
    isEditingCircle: false,
    isTrapPanelCollapsed: false,
    isBlank: false,
    isLibraryBannerDismissed: false,
  }));
  // The user returns to the camera, not to a black screen.
  appLifecycle.addForegroundListener((isForeground) => {
    if (!isForeground) store.setState({ isBlank: false });
  });
  return store;
}
