import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useCameraState } from '@/hooks/useCameraState';
import type { Rotation } from '@/lib/geometry/rotation';

const COUNTER_ROTATIONS: Record<Rotation, string> = { 0: '0deg', 90: '-90deg', 180: '180deg', 270: '90deg' };

type UprightViewProps = { children: ReactNode };

/** Keeps a control's icon upright when the phone is mounted sideways. */
export default function UprightView({ children }: UprightViewProps): ReactNode {
  const angle = useCameraState((state) => COUNTER_ROTATIONS[state.rotation]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ rotate: withTiming(angle) }] }));
  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
