import * as Haptics from 'expo-haptics';
import { useEffect, type ReactNode } from 'react';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';

import tw from '@/components/ui/tw';
import { useRuntime } from '@/hooks/useRuntime';

/** Confirms each capture with a blink of the preview and the weakest haptic, which is least likely to shake the scope. */
export default function CaptureFeedback(): ReactNode {
  const { shutter } = useRuntime();
  const opacity = useSharedValue(0);

  useEffect(
    () =>
      shutter.addCaptureListener(() => {
        opacity.set(0.7);
        opacity.set(withTiming(0, { duration: 200 }));
        void Haptics.selectionAsync();
      }),
    [shutter, opacity],
  );

  return <Animated.View style={[tw`pointer-events-none absolute inset-0 bg-black`, { opacity }]} />;
}
