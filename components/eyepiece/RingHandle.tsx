import type { ReactNode } from 'react';
import { useAnimatedProps, type SharedValue } from 'react-native-reanimated';

import type { Circle } from '@/lib/geometry/circle';
import type { Point } from '@/lib/geometry/rect';

import AnimatedCircle from './AnimatedCircle';

type RingHandleProps = { ring: SharedValue<Circle>; direction: Point };

export default function RingHandle({ ring, direction }: RingHandleProps): ReactNode {
  const centerProps = useAnimatedProps(() => {
    const { cx, cy, r } = ring.get();
    return { cx: cx + direction.x * r, cy: cy + direction.y * r };
  });

  return (
    <AnimatedCircle
      animatedProps={centerProps}
      r={11}
      fill="white"
      stroke="black"
      strokeOpacity={0.45}
      strokeWidth={1.5}
    />
  );
}
