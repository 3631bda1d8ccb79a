import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

/** Returns the epoch time of the press that began the clip being recorded, or `null` while none is. */
export function useClipStartMs(): number | null {
  return useStore(useRuntime().shutter.store, (state) => state.recording?.startedAtMs ?? state.postrollStartedAtMs);
}
