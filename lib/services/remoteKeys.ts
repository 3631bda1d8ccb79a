import type { AddListener } from '@/lib/events/emitter';

/** iOS reports the volume buttons and the Camera Control alike, as `volume`. */
export type RemoteKey = 'volume' | 'enter' | 'camera';

/** `isRepeat` marks the key-downs that the system generates while a key is held. */
export type RemoteKeyDown = { key: RemoteKey; isRepeat: boolean };

/** The keys that Bluetooth shutter remotes send. */
export type RemoteKeys = {
  /** Intercepted keys reach the key-down listeners and lose their system function, such as changing the volume. */
  setIntercepting: (isIntercepting: boolean) => Promise<void>;
  addKeyDownListener: AddListener<RemoteKeyDown>;
  /** Whether an external device with keys is connected. iOS does not list a remote that has only volume keys. */
  hasInputDevice: () => boolean;
  addInputDeviceListener: AddListener<boolean>;
};
