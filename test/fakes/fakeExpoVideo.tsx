import { useState } from 'react';
import { View } from 'react-native';

import { createEmitter } from '@/lib/events/emitter';

function createPlayer(source) {
  const events = createEmitter();
  return {
    source,
    play: jest.fn(),
    addListener: (eventName, listener) => ({
      remove: events.addListener((event) => event.eventName === eventName && listener(event.payload)),
    }),
    emit: (eventName, payload) => events.emitEvent({ eventName, payload }),
  };
}

export function useVideoPlayer(source) {
  return useState(() => createPlayer(source))[0];
}

/** A test reaches the player through this view's `player` prop. */
export const VideoView = View;
