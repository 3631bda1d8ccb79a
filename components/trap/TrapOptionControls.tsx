import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/ui/AppText';
import SegmentedControl, { type Segment } from '@/components/ui/SegmentedControl';
import Slider from '@/components/ui/Slider';
import tw from '@/components/ui/tw';
import { useRuntime } from '@/hooks/useRuntime';
import { useTrapState } from '@/hooks/useTrapState';
import type { TrapOutput } from '@/lib/shutter/captureRequest';
import { SENSITIVITY_LEVELS } from '@/lib/trap/sensitivity';
import { MAX_COOLDOWN_S, MIN_COOLDOWN_S } from '@/lib/trap/trapSession';

const COOLDOWN_STEP_S = 5;
const SENSITIVITY_SEGMENTS = SENSITIVITY_LEVELS.map((value) => ({ value, label: String(value) }));
const OUTPUT_SEGMENTS: Segment<TrapOutput>[] = [
  { value: 'photos', label: 'Photos' },
  { value: 'clip', label: 'Clip' },
  { value: 'untilLeaves', label: 'Until it leaves' },
];

export default function TrapOptionControls(): ReactNode {
  const { trap } = useRuntime();
  const options = useTrapState((state) => state.options);
  return (
    <View>
      <View style={tw`flex-row flex-wrap items-center`}>
        <AppText style={tw`grow pr-1.5 text-sm`}>Sensitivity</AppText>
        <SegmentedControl
          label="Sensitivity, where 5 is the most sensitive"
          segments={SENSITIVITY_SEGMENTS}
          value={options.sensitivity}
          onChange={(sensitivity) => trap.updateOptions({ sensitivity })}
          style={tw`grow`}
        />
      </View>
      <View style={tw`flex-row items-center gap-2`}>
        <AppText style={tw`min-w-22 text-sm`}>Cooldown</AppText>
        <Slider
          label="Cooldown"
          valueText={`${options.cooldownS} seconds`}
          value={options.cooldownS}
          minimum={MIN_COOLDOWN_S}
          maximum={MAX_COOLDOWN_S}
          step={COOLDOWN_STEP_S}
          onChange={(cooldownS) => trap.updateOptions({ cooldownS: Math.round(cooldownS) })}
        />
        <AppText style={tw`min-w-12 text-right font-bold tabular-nums`}>{options.cooldownS} s</AppText>
      </View>
      <SegmentedControl
        label="Trap output"
        segments={OUTPUT_SEGMENTS}
        value={options.output}
        onChange={(output) => trap.updateOptions({ output })}
      />
    </View>
  );
}
