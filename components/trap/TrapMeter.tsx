import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import AppText from '@/components/ui/AppText';
import tw from '@/components/ui/tw';
import { useRuntime } from '@/hooks/useRuntime';

const EASING_DURATION_MS = 150;

/** An inactive meter follows no frames, which saves the battery while it is hidden. */
type TrapMeterProps = { label: string; levelName: 'movementLevel' | 'birdLevel'; isActive: boolean };

/** The mark in the middle is the threshold of the chosen sensitivity. */
export default function TrapMeter({ label, levelName, isActive }: TrapMeterProps): ReactNode {
  const { trap } = useRuntime();
  const fill = useSharedValue(0);
  const [isOverThreshold, setIsOverThreshold] = useState(false);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: fill.get() }] }));

  useEffect(() => {
    if (!isActive) return;
    function showLevel(level: number): void {
      fill.set(withTiming(Math.min(level / 2, 1), { duration: EASING_DURATION_MS }));
      setIsOverThreshold(level >= 1);
    }
    const unsubscribe = trap.addObservationListener((observation) => showLevel(observation[levelName]));
    return () => {
      unsubscribe();
      showLevel(0);
    };
  }, [trap, levelName, isActive, fill]);

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${isOverThreshold ? 'above' : 'below'} the trigger level`}
      style={tw`flex-1 gap-0.5`}
    >
      <AppText tone="secondary" style={tw`text-caption`}>
        {label}
      </AppText>
      <View style={tw`h-3.5 justify-center`}>
        <View style={tw`h-1.5 overflow-hidden rounded-full bg-gray-700`}>
          <Animated.View
            style={[
              tw`flex-1 ${isOverThreshold ? 'bg-emerald-400' : 'bg-gray-400'}`,
              { transformOrigin: 'left' },
              fillStyle,
            ]}
          />
        </View>
        <View style={tw`absolute left-1/2 h-3.5 w-0.5 rounded-full bg-white`} />
      </View>
    </View>
  );
}
