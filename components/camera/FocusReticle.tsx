import { useEffect, type ReactNode } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import tw from '@/components/ui/tw';
import { useRuntime } from '@/hooks/useRuntime';
import { subscribeToValue } from '@/lib/events/store';
import type { Size } from '@/lib/geometry/rect';

const VISIBLE_DURATION_MS = 900;

type FocusReticleProps = { previewSize: Size };

/** Marks the point of a tap to focus, then fades. */
export default function FocusReticle({ previewSize }: FocusReticleProps): ReactNode {
  const { focus } = useRuntime();
  const tapPoint = useStore(focus.store, (state) => state.tapPoint);
  const opacity = useSharedValue(0);
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get(), transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    const showReticle = (): void => {
      opacity.set(1);
      opacity.set(withDelay(VISIBLE_DURATION_MS, withTiming(0), ReduceMotion.Never));
      scale.set(1.4);
      scale.set(withTiming(1));
    };
    return subscribeToValue(focus.store, (state) => state.tapPoint, showReticle);
  }, [focus, opacity, scale]);

  if (tapPoint === null) return null;
  return (
    <Animated.View
      style={[
        tw`pointer-events-none absolute -ml-8 -mt-8 h-16 w-16 rounded-full border-2 border-white`,
        {
          left: tapPoint.x * previewSize.width,
          top: tapPoint.y * previewSize.height,
          boxShadow: '0 0 0 1px rgba(0, 0, 0, 0.45)',
        },
        animatedStyle,
      ]}
    />
  );
}
