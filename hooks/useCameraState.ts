import { useStore } from 'zustand';

import type { CameraState } from '@/lib/camera/cameraState';

import { useRuntime } from './useRuntime';

export function useCameraState<Value>(selectValue: (state: CameraState) => Value): Value {
  return useStore(useRuntime().camera.store, selectValue);
}
