import { useEffect } from 'react';

import type { Display } from '@/lib/services/display';

import { useRuntime } from './useRuntime';

/** Calls the display's `methodName` with `true` on mount and with `false` on unmount. */
function useDisplaySetting(methodName: keyof Display, failureMessage: string): void {
  const { services, notifier } = useRuntime();
  useEffect(() => {
    const applySetting = (isEnabled: boolean): void => {
      services.display[methodName](isEnabled).catch((error) => notifier.showError(failureMessage, error));
    };
    applySetting(true);
    return () => applySetting(false);
  }, [services, notifier, methodName, failureMessage]);
}

/** Disables auto-lock while the calling component is mounted. */
export function useKeepAwake(): void {
  useDisplaySetting('setKeepAwake', 'Your phone may lock itself while you shoot.');
}

/** Lowers the brightness while the calling component is mounted. */
export function useDimmedDisplay(): void {
  useDisplaySetting('setDimmed', 'The screen brightness could not be changed.');
}
