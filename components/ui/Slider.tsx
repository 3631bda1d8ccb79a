import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';

import tw from './tw';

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
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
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
      style={tw`h-12 flex-1`}
    />
  );
}
