import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Icon, { type IconName } from '@/components/ui/Icon';
import tw from '@/components/ui/tw';

type ThumbnailBadgeProps = { icon: IconName; label: string };

export default function ThumbnailBadge({ icon, label }: ThumbnailBadgeProps): ReactNode {
  return (
    <View style={tw`absolute bottom-1.5 left-1.5 flex-row items-center gap-1 rounded-full bg-black/75 px-1.5 py-0.5`}>
      <Icon name={icon} size={11} color="white" />
      <AppText maxFontSizeMultiplier={1.3} style={tw`text-xs font-semibold tabular-nums text-white`}>
        {label}
      </AppText>
    </View>
  );
}
