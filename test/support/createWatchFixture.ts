import { createFakeWatchBridge } from '@/dev/fakes/fakeWatchBridge';
import { createWatchController } from '@/lib/remote/watchController';

import { createShutterFixture } from './createShutterFixture';

/** A fake watch connected to the real watch and shutter controllers. Requires fake timers. */
export async function createWatchFixture(settings = {}) {
  const fixture = await createShutterFixture(settings);
  const watchBridge = createFakeWatchBridge();
  const watch = createWatchController({ ...fixture, watchBridge });
  const phoneMessages = [];
  watchBridge.addPhoneMessageListener((text) => phoneMessages.push(JSON.parse(text)));

  /** Sends `action` from the watch, and returns the status that the watch then shows. */
  async function sendCommand(action) {
    watchBridge.watch.sendCommand(action);
    await jest.advanceTimersByTimeAsync(0);
    return watchBridge.watch.store.getState().status;
  }

  return { ...fixture, watchBridge, watch, phoneMessages, sendCommand };
}
