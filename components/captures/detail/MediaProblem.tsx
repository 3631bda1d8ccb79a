import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import tw from '@/components/ui/tw';

type MediaProblemProps = { title: string; message: string };

export default function MediaProblem({ title, message }: MediaProblemProps): ReactNode {
  return (
    <View role="alert" style={tw`flex-1 items-center justify-center gap-1.5 px-8`}>
      <Icon name="alert-circle-outline" size={44} color="gray-300" />
      <AppText style={tw`text-center text-lg font-bold`}>{title}</AppText>
      <AppText tone="secondary" style={tw`text-center text-sm`}>
        {message}
      </AppText>
    </View>
  );
}
