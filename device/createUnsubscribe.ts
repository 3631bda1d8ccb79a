import type { Unsubscribe } from '@/lib/events/emitter';

export function createUnsubscribe(subscription: { remove: () => void }): Unsubscribe {
  return () => subscription.remove();
}
