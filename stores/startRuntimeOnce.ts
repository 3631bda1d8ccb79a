import { createNotifier, type Notifier } from '@/lib/notices/notifier';
import type { Services } from '@/lib/services/services';

import { createRuntime, type Runtime } from './createRuntime';

/** `notifier` is available at once, so that a failure during start-up is shown too. */
type RuntimeStart = { notifier: Notifier; pendingRuntime: Promise<Runtime> };

const startByServices = new WeakMap<Services, RuntimeStart>();

/** Android mounts the app again when it recreates the activity, while the first controllers are still subscribed. */
export function startRuntimeOnce(services: Services): RuntimeStart {
  let start = startByServices.get(services);
  if (start === undefined) {
    const notifier = createNotifier();
    start = { notifier, pendingRuntime: createRuntime(services, notifier) };
    startByServices.set(services, start);
  }
  return start;
}
