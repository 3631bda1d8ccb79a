import { AppState } from 'react-native';

import type { AppLifecycle } from '@/lib/services/appLifecycle';

import { createUnsubscribe } from './createUnsubscribe';

export const appLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState !== 'background',
  addForegroundListener: (listener) =>
    createUnsubscribe(
      AppState.addEventListener('change', (appState) => {
        if (appState !== 'inactive') listener(appState === 'active');
      }),
    ),
};
