import { createStore, type StoreApi } from 'zustand/vanilla';

export type CameraMode = 'shoot' | 'trap';
export type CameraSlider = 'focus' | 'exposure' | 'zoom';

/** Which controls the Camera screen shows. None of it is stored. */
export type CameraScreenState = {
  mode: CameraMode;
  openSlider: CameraSlider | null;
  isEditingCircle: boolean;
  isTrapPanelCollapsed: boolean;
  isBlank: boolean;
};

export type CameraScreenStore = StoreApi<CameraScreenState>;

export function createCameraScreenStore(): CameraScreenStore {
  return createStore<CameraScreenState>(() => ({
    mode: 'shoot',
    openSlider: null,
    isEditingCircle: false,
    isTrapPanelCollapsed: false,
    isBlank: false,
  }));
}
