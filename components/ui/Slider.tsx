import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';

import { clampValue } from '@/lib/geometry/scalar';

import tw from './tw';

const ACCESSIBILITY_ACTIONS = [
  { name: 'increment', label: 'Increase' },
  { name: 'decrement', label: 'Decrease' },
];

export type SliderProps = {
  /** Read by screen readers; not shown. */
  label: string;
  /** How screen readers announce `value`. */
  valueText: string;
  value: number;
  minimum: number;
  maximum: number;
  step: number;
  onChange: (value: number) => void;
};

/** A slider for the dark camera screens. It fills the free width of a row. */
export default function Slider({ label, valueText, value, minimum, maximum, step, onChange }: SliderProps): ReactNode {
  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const change = nativeEvent.actionName === 'increment' ? step : -step;
    onChange(clampValue(value + change, minimum, maximum));
  }

  // On iOS the library gives the label and the value text to a container, not to the control that VoiceOver adjusts.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAction}
      style={tw`flex-1`}
    >
      <View aria-hidden>
        <NativeSlider
          value={value}
          minimumValue={minimum}
          maximumValue={maximum}
          step={step}
          onValueChange={onChange}
          tapToSeek
          thumbSize={28}
          thumbTintColor={tw.color('white')}
          minimumTrackTintColor={tw.color('emerald-400')}
          maximumTrackTintColor={tw.color('gray-600')}
          style={tw`h-12`}
        />
      </View>
    </View>
  );
}
