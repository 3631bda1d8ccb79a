import { randomUUID } from 'node:crypto';

import { createStore } from 'zustand/vanilla';

import type { Capture } from '@/lib/captures/capture';
import type { Rect } from '@/lib/geometry/rect';
import type { Sensitivity } from '@/lib/trap/sensitivity';
import { createTrapController, type TrapController, type TrapDependencies } from '@/lib/trap/trapController';

type Dependencies = Omit<TrapDependencies, 'keyValueStore' | 'createUuid' | 'appLifecycle' | 'shutter'>;

/** Records nothing. Trap only counts the captures of a completed recording, so their fields are left out. */
function createReplayShutter(): TrapDependencies['shutter'] {
  let completeRecording = (): void => {};
  return {
    store: createStore(() => ({ blockReason: null })),
    setTrapOutput: () => {},
    captureForTrap: () => ({
      status: 'accepted',
      completion: new Promise((resolve) => {
        completeRecording = () => resolve([{} as Capture]);
      }),
    }),
    stopRecording: async () => completeRecording(),
  };
}

/** Arms the production Trap on `zone`, with a cooldown of 10 s and "Until it leaves". */
export function armReplayTrap(dependencies: Dependencies, zone: Rect, sensitivity: Sensitivity): TrapController {
  const trap = createTrapController({
    ...dependencies,
    keyValueStore: { getAllKeys: async () => [], multiGet: async () => [], setItem: async () => {} },
    createUuid: randomUUID,
    appLifecycle: { isForeground: () => true, addForegroundListener: () => () => {} },
    shutter: createReplayShutter(),
  });
  trap.updateOptions({ sensitivity, cooldownS: 10, output: 'untilLeaves' });
  trap.setZone(zone);
  trap.armTrap();
  if (trap.store.getState().session === null) {
    throw new Error(`zone must be inside the circle and large enough to watch, received ${JSON.stringify(zone)}`);
  }
  return trap;
}
