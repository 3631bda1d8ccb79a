import { useEffect } from 'react';

import { useRuntime } from './useRuntime';

/** Disables auto-lock while the calling component is mounted. */
export function useKeepAwake(): void {
  const { services, notifier } = useRuntime();
  useEffect(() => {
    const setKeepAwake = (isKeptAwake: boolean): void => {
      services.display
        .setKeepAwake(isKeptAwake)
        .catch((error) => notifier.showError('Your phone may lock itself while you shoot.', error));
    };
    setKeepAwake(true);
    return () => setKeepAwake(false);
  }, [services, notifier]);
}

/** Lowers the brightness while the calling component is mounted. */
export function useDimmedDisplay(): void {
  const { services, notifier } = useRuntime();
  useEffect(() => {
    const setDimmed = (isDimmed: boolean): void => {
      services.display
        .setDimmed(isDimmed)
        .catch((error) => notifier.showError('The screen brightness could not be changed.', error));
    };
    setDimmed(true);
    return () => setDimmed(false);
  }, [services, notifier]);
}
