import type { ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import tw from '@/components/ui/tw';
import { useRuntime } from '@/hooks/useRuntime';
import { denormalizeRect, type Rect, type Size } from '@/lib/geometry/rect';
import { adjustZone } from '@/lib/trap/editZone';

import { useZoneGesture } from './useZoneGesture';
import { ZONE_ADJUSTMENTS } from './zoneAdjustments';
import ZoneOutline from './ZoneOutline';

const HANDLE_POSITIONS = [
  '-left-2.5 -top-2.5',
  '-right-2.5 -top-2.5',
  '-left-2.5 -bottom-2.5',
  '-right-2.5 -bottom-2.5',
];
const ACCESSIBILITY_ACTIONS = ZONE_ADJUSTMENTS.map(({ label }) => ({ name: label, label }));

type ZoneEditorProps = { zone: Rect | null; previewSize: Size };

export default function ZoneEditor({ zone, previewSize }: ZoneEditorProps): ReactNode {
  const { trap } = useRuntime();
  const { gesture, shownZone } = useZoneGesture(zone, previewSize, trap.setZone);
  const zoneStyle = useAnimatedStyle(() => {
    const rect = shownZone.get();
    if (rect === null) return { opacity: 0 };
    const { x, y, width, height } = denormalizeRect(rect, previewSize);
    return { opacity: 1, left: x, top: y, width, height };
  });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = ZONE_ADJUSTMENTS.find(({ label }) => label === nativeEvent.actionName);
    if (zone && action) trap.setZone(adjustZone(zone, action.adjustment));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={tw`absolute inset-0`}>
        <Animated.View
          accessible
          aria-hidden={zone === null}
          role="img"
          aria-label="Trap zone"
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          style={[tw`absolute bg-white/10`, zoneStyle]}
        >
          <ZoneOutline color="white" />
          {HANDLE_POSITIONS.map((position) => (
            <View
              key={position}
              style={tw`absolute h-5.5 w-5.5 rounded-full border border-gray-700 bg-white ${position}`}
            />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
