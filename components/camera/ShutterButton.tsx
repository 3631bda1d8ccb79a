import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import Touchable from '@/components/ui/Touchable';
import tw from '@/components/ui/tw';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';

const ACTIONS = {
  photos: { label: 'Take photo', face: 'h-15.5 w-15.5 rounded-full bg-white' },
  clip: { label: 'Record clip', face: 'h-15.5 w-15.5 rounded-full bg-red-500' },
  stop: { label: 'Stop recording', face: 'h-7.5 w-7.5 rounded-lg bg-red-500' },
  cancel: { label: 'Cancel timer', face: 'h-7.5 w-7.5 rounded-lg bg-white' },
};

/** The ring turns green while a bird is tracked. */
export default function ShutterButton(): ReactNode {
  const { shutter, tracking } = useRuntime();
  const output = useSettings((settings) => settings.prerollOutput);
  const hasTrack = useStore(tracking.store, (state) => state.hasTrack);
  const isBlocked = useStore(shutter.store, (state) => state.blockReason !== null);
  const action = useStore(shutter.store, (state) => {
    if (state.recording !== null) return 'stop';
    return state.timerEndsAtMs === null ? output : 'cancel';
  });
  const isIdle = action === output;
  // Undefined for a screen reader's activation, which has no touch-down.
  const touchDownAtMs = useRef<number>(undefined);

  function handlePress(): void {
    shutter.pressShutter({ source: 'manual', pressedAtMs: touchDownAtMs.current });
    touchDownAtMs.current = undefined;
  }

  function startRecording(): void {
    shutter.startRecording('manual');
    touchDownAtMs.current = undefined;
  }

  return (
    <Touchable
      aria-label={ACTIONS[action].label}
      accessibilityActions={isIdle ? [{ name: 'longpress', label: 'Record until stopped' }] : []}
      onAccessibilityAction={startRecording}
      disabled={isIdle && isBlocked}
      onPressIn={() => (touchDownAtMs.current = Date.now())}
      onPress={handlePress}
      onLongPress={isIdle ? startRecording : handlePress}
      style={tw.style(
        'h-19.5 w-19.5 items-center rounded-full border-4',
        hasTrack && isIdle ? 'border-emerald-400' : 'border-white',
      )}
    >
      <View style={tw.style(ACTIONS[action].face)} />
    </Touchable>
  );
}
