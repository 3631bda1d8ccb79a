import type { ReactNode } from 'react';
import { View } from 'react-native';

import tw from '@/components/ui/tw';

/** The green is drawn over a wider dark copy, which keeps it visible on foliage and on sky. */
const LAYERS = [
  { color: 'black/45', spread: 1 },
  { color: 'tracking', spread: 0 },
];

const CORNER_ROTATIONS = {
  'left-0 top-0': '0deg',
  'right-0 top-0': '90deg',
  'right-0 bottom-0': '180deg',
  'left-0 bottom-0': '270deg',
};

const LINE_WIDTH = 1.5;
const CORNER_LINE_WIDTH = 4;
const CORNER_LENGTH = 20;
const CORNER_RADIUS = 9;
const DOT_SIZE = 6;

/** Fills its parent with a thin frame, four corner brackets and a dot at the focus point. */
export default function TrackingBoxOutline(): ReactNode {
  return LAYERS.map(({ color, spread }) => (
    <View
      key={color}
      style={[tw`absolute inset-0 items-center justify-center`, { margin: -CORNER_LINE_WIDTH - spread }]}
    >
      <View
        style={[
          tw`absolute inset-px border-${color}`,
          { borderWidth: LINE_WIDTH + 2 * spread, borderRadius: CORNER_RADIUS + spread },
        ]}
      />
      {Object.entries(CORNER_ROTATIONS).map(([position, rotate]) => (
        <View
          key={position}
          style={[
            tw`absolute ${position} border-${color}`,
            {
              width: CORNER_LENGTH + 2 * spread,
              height: CORNER_LENGTH + 2 * spread,
              borderTopWidth: CORNER_LINE_WIDTH + 2 * spread,
              borderLeftWidth: CORNER_LINE_WIDTH + 2 * spread,
              borderTopLeftRadius: CORNER_RADIUS + spread,
              transform: [{ rotate }],
            },
          ]}
        />
      ))}
      <View style={[tw`aspect-square rounded-full bg-${color}`, { width: DOT_SIZE + 2 * spread }]} />
    </View>
  ));
}
