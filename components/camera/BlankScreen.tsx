import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import AppText from '@/components/ui/AppText';
import tw from '@/components/ui/tw';
import { useBackAction } from '@/hooks/useBackAction';
import { useClipStartMs } from '@/hooks/useClipStartMs';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useDimmedDisplay } from '@/hooks/useDisplay';
import { useRuntime } from '@/hooks/useRuntime';
import { formatCount, formatDuration } from '@/lib/format/quantities';

/** Covers the whole app while capture continues underneath. */
export default function BlankScreen(): ReactNode {
  const { cameraScreen, shutter, trap } = useRuntime();
  const clipStartMs = useClipStartMs();
  const isBlocked = useStore(shutter.store, (state) => state.blockReason !== null);
  const triggerCount = useStore(trap.store, (state) => state.session?.triggerCount);
  const currentTimeMs = useCurrentTimeMs(1000);

  const showCamera = (): void => cameraScreen.setState({ isBlank: false });
  const doubleTapGesture = Gesture.Tap()
    .withTestId('blank-double-tap')
    .numberOfTaps(2)
    .runOnJS(true)
    .onStart(showCamera);
  useBackAction(true, showCamera);
  useDimmedDisplay();

  function describeStatus(): { text: string; color: string } {
    if (clipStartMs !== null) {
      return { text: `Recording ${formatDuration(currentTimeMs - clipStartMs)}`, color: 'red-800' };
    }
    if (isBlocked) return { text: 'Capture stopped', color: 'amber-700' };
    if (triggerCount !== undefined) {
      return { text: `Watching · ${formatCount(triggerCount, 'trigger')}`, color: 'emerald-800' };
    }
    return { text: 'Camera ready', color: 'gray-600' };
  }

  const status = describeStatus();
  return (
    <GestureDetector gesture={doubleTapGesture}>
      <View
        accessible
        role="button"
        aria-label={`${status.text}. Show the camera`}
        accessibilityActions={[{ name: 'activate', label: 'Show the camera' }]}
        onAccessibilityAction={showCamera}
        onAccessibilityTap={showCamera}
        style={tw`absolute inset-0 items-center justify-center gap-2 bg-black`}
      >
        <StatusBar hidden />
        <View style={tw`flex-row items-center gap-2`}>
          <View style={tw`h-2 w-2 rounded-full bg-${status.color}`} />
          <AppText style={tw`font-semibold tabular-nums text-dimmed`}>{status.text}</AppText>
        </View>
        <AppText style={tw`text-sm text-dimmed`}>Double-tap to show the camera</AppText>
      </View>
    </GestureDetector>
  );
}
