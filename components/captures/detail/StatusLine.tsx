import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Icon, { type IconName } from '@/components/ui/Icon';
import tw from '@/components/ui/tw';

type StatusLineProps = { icon: IconName; text: string };

export default function StatusLine({ icon, text }: StatusLineProps): ReactNode {
  return (
    <View role="status" style={tw`flex-row items-center justify-center gap-1.5 px-2`}>
      <Icon name={icon} size={15} color="gray-500" />
      <AppText tone="secondary" style={tw`shrink text-caption`}>
        {text}
      </AppText>
    </View>
  );
}
