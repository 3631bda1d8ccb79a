import type { WatchBridge } from '@/lib/services/watchBridge';
import { watchBridgeModule } from '@/modules/watch-bridge';

import { createUnsubscribe } from './createUnsubscribe';

export const watchBridge: WatchBridge = {
  getConnection: () => watchBridgeModule.getConnection(),
  addConnectionChangeListener: (listener) =>
    createUnsubscribe(watchBridgeModule.addListener('onWatchConnectionChange', () => listener())),
  sendMessage: (text) => watchBridgeModule.sendMessage(text),
  addMessageListener: (listener) =>
    createUnsubscribe(watchBridgeModule.addListener('onWatchMessage', (event) => listener(event.text))),
};
