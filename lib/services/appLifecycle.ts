import type { AddListener } from '@/lib/events/emitter';

export type AppLifecycle = {
  /** A system dialog or the notification shade over the app still counts as foreground. */
  isForeground: () => boolean;
  addForegroundListener: AddListener<boolean>;
};
