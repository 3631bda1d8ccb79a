import type { AddListener } from '@/lib/events/emitter';

/** `unreachable`: the companion is installed, but the watch is out of range or, on watchOS, the companion is closed. */
export type WatchConnection = 'noWatch' | 'notInstalled' | 'unreachable' | 'connected';

/** Carries the JSON messages of lib/remote/watchProtocol.ts. Delivery is not guaranteed in either direction. */
export type WatchBridge = {
  getConnection: () => Promise<WatchConnection>;
  addConnectionChangeListener: AddListener<void>;
  sendMessage: (text: string) => Promise<void>;
  addMessageListener: AddListener<string>;
};
