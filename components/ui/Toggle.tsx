import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import tw from './tw';

const THUMB_TRAVEL = 20;
const TIMING = { duration: 160 };

type ToggleProps = { isOn: boolean };

/** The picture of a switch. `ToggleRow` is the control, so that the whole row is its touch target. */
export default function Toggle({ isOn }: ToggleProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TIMING) }],
  }));
  return (
    <Animated.View style={tw`h-[31px] w-[51px] rounded-full p-0.5 ${isOn ? 'bg-emerald-600' : 'bg-gray-300'}`}>
      <Animated.View style={[tw`h-[27px] w-[27px] rounded-full bg-white`, thumbStyle]} />
    </Animated.View>
  );
}
