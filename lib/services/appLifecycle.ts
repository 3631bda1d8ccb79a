import type { AddListener } from '@/lib/events/emitter';

export type AppLifecycle = {
  /** A system dialog or share sheet over the app counts as foreground on iOS, and as background on Android. */
  isForeground: () => boolean;
  addForegroundListener: AddListener<boolean>;
};
