import type { ReactNode } from 'react';
import { View } from 'react-native';

import SectionLabel from '@/components/ui/SectionLabel';
import SegmentedControl, { type Segment } from '@/components/ui/SegmentedControl';
import tw from '@/components/ui/tw';

type LabelledSegmentsProps<Value> = {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
};

export default function LabelledSegments<Value extends string>(props: LabelledSegmentsProps<Value>): ReactNode {
  return (
    <View>
      <SectionLabel>{props.label}</SectionLabel>
      <SegmentedControl {...props} style={tw`-mt-1`} />
    </View>
  );
}
