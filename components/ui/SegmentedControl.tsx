import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useAppearance } from './appearance';
import AppText from './AppText';
import Touchable from './Touchable';
import tw from './tw';

const COLORS = {
  light: { track: 'bg-gray-200', label: 'text-gray-600' },
  dark: { track: 'bg-gray-800', label: 'text-gray-300' },
};

export type Segment<Value> = { value: Value; label: string; isDisabled?: boolean };

type SegmentedControlProps<Value> = {
  /** Read by screen readers; not shown. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function SegmentedControl<Value extends string | number>(
  props: SegmentedControlProps<Value>,
): ReactNode {
  const { label, segments, value, onChange, isDisabled, style } = props;
  const colors = COLORS[useAppearance()];
  return (
    <View role="radiogroup" aria-label={label} style={[tw`flex-row px-[3px]`, style]}>
      {/* The track is drawn 40 pt high inside the 48 pt targets. */}
      <View style={tw`absolute inset-x-0 inset-y-1 rounded-full ${colors.track}`} />
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            disabled={isDisabled || segment.isDisabled}
            onPress={() => onChange(segment.value)}
            style={tw`grow py-[7px]`}
          >
            <View style={tw.style('min-h-8.5 justify-center rounded-full px-3.5', isSelected && 'bg-white')}>
              <AppText
                maxFontSizeMultiplier={1.3}
                style={tw`text-center text-sm font-semibold ${isSelected ? 'text-gray-900' : colors.label}`}
              >
                {segment.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
