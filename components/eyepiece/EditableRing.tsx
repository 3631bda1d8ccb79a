import type { ReactNode } from 'react';
import { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { HANDLE_DIRECTIONS } from '@/lib/eyepiece/editCircle';
import type { Circle } from '@/lib/geometry/circle';
import type { Size } from '@/lib/geometry/rect';

import AnimatedCircle from './AnimatedCircle';
import RingHandle from './RingHandle';

type EditableRingProps = { ring: SharedValue<Circle>; isDashed: boolean; previewSize: Size };

export default function EditableRing({ ring, isDashed, previewSize }: EditableRingProps): ReactNode {
  const outlineProps = useAnimatedProps(() => ({ ...ring.get() }));
  const lineProps = useAnimatedProps(() => ({ ...ring.get() }));
  const strokeProps = { fill: 'none', strokeDasharray: isDashed ? [10, 8] : undefined };

  return (
    <Svg width={previewSize.width} height={previewSize.height}>
      <AnimatedCircle
        animatedProps={outlineProps}
        {...strokeProps}
        stroke="black"
        strokeOpacity={0.45}
        strokeWidth={5}
      />
      <AnimatedCircle animatedProps={lineProps} {...strokeProps} stroke="white" strokeWidth={2.5} />
      {HANDLE_DIRECTIONS.map((direction, index) => (
        <RingHandle key={index} ring={ring} direction={direction} />
      ))}
    </Svg>
  );
}
