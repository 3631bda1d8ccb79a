import { useSyncExternalStore } from 'react';

import { formatLocalDay } from '@/lib/format/timestamp';

import { useRuntime } from './useRuntime';

/** The local day as `YYYY-MM-DD`, checked again when the app returns to the foreground or a capture changes. */
export function useToday(): string {
  const { services, captures } = useRuntime();

  function subscribeToChanges(listener: () => void): () => void {
    const removeForegroundListener = services.appLifecycle.addForegroundListener(listener);
    const removeChangeListener = captures.addChangeListener(listener);
    return () => {
      removeForegroundListener();
      removeChangeListener();
    };
  }

  return useSyncExternalStore(subscribeToChanges, () => formatLocalDay(Date.now()));
}
