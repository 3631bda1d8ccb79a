import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useStore } from 'zustand';

import tw from '@/components/ui/tw';
import { useRuntime } from '@/hooks/useRuntime';
import { mapCircleToRing } from '@/lib/eyepiece/editCircle';
import type { Size } from '@/lib/geometry/rect';

import CircleEditor from './CircleEditor';

/** Gives the user a ring to drag when the lens has no circle. */
const SUGGESTED_CIRCLE = { cx: 0.5, cy: 0.5, r: 0.42 };

type EyepieceOverlayProps = { previewSize: Size; isEditing: boolean };

export default function EyepieceOverlay({ previewSize, isEditing }: EyepieceOverlayProps): ReactNode {
  const { eyepiece } = useRuntime();
  const { circle, hasCircle } = useStore(eyepiece.store);

  if (isEditing) {
    return (
      <CircleEditor
        circle={hasCircle ? circle : SUGGESTED_CIRCLE}
        isDashed={!hasCircle}
        previewSize={previewSize}
        onChange={eyepiece.setCircle}
      />
    );
  }
  if (!hasCircle) return null;

  return (
    <View testID="eyepiece-ring" style={[tw`absolute inset-0`, { pointerEvents: 'none' }]}>
      <Svg width={previewSize.width} height={previewSize.height}>
        <Circle {...mapCircleToRing(circle, previewSize)} fill="none" stroke="white" strokeOpacity={0.4} />
      </Svg>
    </View>
  );
}
