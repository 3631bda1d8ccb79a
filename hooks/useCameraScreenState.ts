import { useStore } from 'zustand';

import type { CameraScreenState } from '@/stores/cameraScreenStore';

import { useRuntime } from './useRuntime';

export function useCameraScreenState<Value>(selectValue: (state: CameraScreenState) => Value): Value {
  return useStore(useRuntime().cameraScreen, selectValue);
}
