import { AppState } from 'react-native';

import type { AppLifecycle } from '@/lib/services/appLifecycle';

export const appLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState !== 'background',
  addForegroundListener(listener) {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'inactive') listener(appState === 'active');
    });
    return () => subscription.remove();
  },
};
