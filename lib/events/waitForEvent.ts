import type { AddListener } from './emitter';

export function waitForEvent<Event>(addListener: AddListener<Event>): Promise<Event> {
  return new Promise((resolve) => {
    const removeListener = addListener((event) => {
      removeListener();
      resolve(event);
    });
  });
}
