import { createStore } from 'zustand/vanilla';

import type { CameraController } from '@/lib/camera/cameraController';
import { subscribeToValue, type ReadonlyStore } from '@/lib/events/store';
import type { FileSystem } from '@/lib/services/fileSystem';

const LOW_SPACE_BYTES = 500e6;
const FULL_SPACE_BYTES = 100e6;
const POLL_INTERVAL_MS = 1000;

/** `full` blocks capture and Trap. */
export type FreeSpaceLevel = 'ok' | 'low' | 'full';

export type FreeSpaceState = { freeBytes: number; level: FreeSpaceLevel };

export type FreeSpaceController = {
  store: ReadonlyStore<FreeSpaceState>;
  refreshFreeSpace: () => void;
};

type Dependencies = {
  fileSystem: Pick<FileSystem, 'getFreeBytes'>;
  camera: Pick<CameraController, 'store'>;
};

function getLevel(freeBytes: number): FreeSpaceLevel {
  if (freeBytes < FULL_SPACE_BYTES) return 'full';
  return freeBytes < LOW_SPACE_BYTES ? 'low' : 'ok';
}

/** Polls the free space while the camera runs. */
export function createFreeSpaceController({ fileSystem, camera }: Dependencies): FreeSpaceController {
  function readState(): FreeSpaceState {
    const freeBytes = fileSystem.getFreeBytes();
    return { freeBytes, level: getLevel(freeBytes) };
  }

  const store = createStore<FreeSpaceState>(readState);
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  function refreshFreeSpace(): void {
    store.setState(readState());
  }

  function updatePolling(): void {
    clearInterval(pollTimer);
    if (camera.store.getState().status !== 'running') return;
    refreshFreeSpace();
    pollTimer = setInterval(refreshFreeSpace, POLL_INTERVAL_MS);
  }

  subscribeToValue(camera.store, (state) => state.status, updatePolling);
  updatePolling();

  return { store, refreshFreeSpace };
}
