import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Group from '@/components/ui/Group';
import tw from '@/components/ui/tw';

type SetupStepsProps = { title: string; steps: { title: string; detail: string }[]; footnote: string };

export default function SetupSteps({ title, steps, footnote }: SetupStepsProps): ReactNode {
  return (
    <Group title={title} footnote={footnote}>
      {steps.map((step, index) => (
        <View key={step.title} accessible style={tw`flex-row items-center gap-3 px-4 py-3`}>
          <View style={tw`h-7.5 w-7.5 items-center justify-center rounded-full bg-emerald-100`}>
            <AppText maxFontSizeMultiplier={1.3} style={tw`text-sm font-bold text-emerald-800`}>
              {index + 1}
            </AppText>
          </View>
          <View style={tw`flex-1`}>
            <AppText>{step.title}</AppText>
            <AppText tone="secondary" style={tw`text-caption`}>
              {step.detail}
            </AppText>
          </View>
        </View>
      ))}
    </Group>
  );
}
