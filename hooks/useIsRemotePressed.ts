import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

const HIGHLIGHT_DURATION_MS = 400;

/** True for `HIGHLIGHT_DURATION_MS` after each press of the remote. */
export function useIsRemotePressed(): boolean {
  const pressCount = useStore(useRuntime().remote.store, (state) => state.pressCount);
  const [expiredPressCount, setExpiredPressCount] = useState(pressCount);

  useEffect(() => {
    const timer = setTimeout(() => setExpiredPressCount(pressCount), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [pressCount]);

  return pressCount !== expiredPressCount;
}
