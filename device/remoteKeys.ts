import type { RemoteKeys } from '@/lib/services/remoteKeys';
import { remoteKeysModule } from '@/modules/device-events';

import { createUnsubscribe } from './createUnsubscribe';

export const remoteKeys: RemoteKeys = {
  setIntercepting: (isIntercepting) => remoteKeysModule.setIntercepting(isIntercepting),
  addKeyDownListener: (listener) => createUnsubscribe(remoteKeysModule.addListener('onRemoteKeyDown', listener)),
  hasInputDevice: () => remoteKeysModule.hasInputDevice(),
  addInputDeviceListener: (listener) =>
    createUnsubscribe(remoteKeysModule.addListener('onInputDeviceChange', (event) => listener(event.hasInputDevice))),
};
