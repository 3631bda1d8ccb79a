import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/ui/AppText';
import IconButton from '@/components/ui/IconButton';
import Slider, { type SliderProps } from '@/components/ui/Slider';
import tw from '@/components/ui/tw';
import { useRuntime } from '@/hooks/useRuntime';
import { clampValue } from '@/lib/geometry/scalar';

const IDLE_TIMEOUT_MS = 8000;

type SliderRowProps = SliderProps & { startLabel: string; endLabel: string };

/** A slider between two step buttons. It closes once `value` has not changed for IDLE_TIMEOUT_MS. */
export default function SliderRow({ startLabel, endLabel, ...sliderProps }: SliderRowProps): ReactNode {
  const { label, value, minimum, maximum, step, onChange } = sliderProps;
  const { cameraScreen } = useRuntime();

  useEffect(() => {
    const timer = setTimeout(() => cameraScreen.setState({ openSlider: null }), IDLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [cameraScreen, value]);

  /** Rounds to a whole number of steps, so that floating-point error cannot keep the value off zero. */
  function changeValue(requestedValue: number): void {
    onChange(clampValue(Math.round(requestedValue / step) * step, minimum, maximum));
  }

  return (
    <View style={tw`-mx-0.5 flex-row items-center gap-2`}>
      <IconButton label={`Decrease ${label.toLowerCase()}`} icon="remove" onPress={() => changeValue(value - step)} />
      <AppText style={tw`text-caption font-semibold`}>{startLabel}</AppText>
      <Slider {...sliderProps} onChange={changeValue} />
      <AppText style={tw`text-caption font-semibold`}>{endLabel}</AppText>
      <IconButton label={`Increase ${label.toLowerCase()}`} icon="add" onPress={() => changeValue(value + step)} />
    </View>
  );
}
