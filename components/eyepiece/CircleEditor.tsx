import { useEffect, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import tw from '@/components/ui/tw';
import { changeRing, mapCircleToRing, mapRingToCircle, type RingChange } from '@/lib/eyepiece/editCircle';
import type { Circle } from '@/lib/geometry/circle';
import type { Size } from '@/lib/geometry/rect';

import EditableRing from './EditableRing';
import { useRingGesture } from './useRingGesture';

const STEP_PT = 8;

const ACTIONS: Record<string, { label: string; change: RingChange }> = {
  increment: { label: 'Make larger', change: { growth: STEP_PT } },
  decrement: { label: 'Make smaller', change: { growth: -STEP_PT } },
  moveLeft: { label: 'Move left', change: { right: -STEP_PT } },
  moveRight: { label: 'Move right', change: { right: STEP_PT } },
  moveUp: { label: 'Move up', change: { down: -STEP_PT } },
  moveDown: { label: 'Move down', change: { down: STEP_PT } },
};

function describeCircle({ cx, cy, r }: Circle): string {
  const [diameter, left, top] = [2 * r, cx, cy].map((ratio) => Math.round(ratio * 100));
  return `${diameter}% wide, centre ${left}% across and ${top}% down`;
}

type CircleEditorProps = { circle: Circle; isDashed: boolean; previewSize: Size; onChange: (circle: Circle) => void };

export default function CircleEditor({ circle, isDashed, previewSize, onChange }: CircleEditorProps): ReactNode {
  const { width, height } = previewSize;
  const ring = useSharedValue(mapCircleToRing(circle, previewSize));

  useEffect(() => {
    ring.set(withTiming(mapCircleToRing(circle, { width, height })));
  }, [ring, circle, width, height]);

  function commitRing(editedRing: Circle): void {
    onChange(mapRingToCircle(editedRing, previewSize));
  }

  function handleAction(event: AccessibilityActionEvent): void {
    const { change } = ACTIONS[event.nativeEvent.actionName];
    commitRing(changeRing(mapCircleToRing(circle, previewSize), change, previewSize));
  }

  const gesture = useRingGesture(ring, previewSize, commitRing);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // `role="slider"` does not set the adjustable trait on iOS.
        accessibilityRole="adjustable"
        aria-label="Eyepiece ring"
        aria-valuetext={describeCircle(circle)}
        accessibilityActions={Object.entries(ACTIONS).map(([name, { label }]) => ({ name, label }))}
        onAccessibilityAction={handleAction}
        style={tw`absolute inset-0`}
      >
        <EditableRing ring={ring} isDashed={isDashed} previewSize={previewSize} />
      </View>
    </GestureDetector>
  );
}
