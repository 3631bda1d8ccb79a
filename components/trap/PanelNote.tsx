import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import tw from '@/components/ui/tw';

type PanelNoteProps = { message: string; isWarning?: boolean };

export default function PanelNote({ message, isWarning }: PanelNoteProps): ReactNode {
  const color = isWarning ? 'amber-400' : 'gray-300';
  return (
    <View accessible aria-live="polite" style={tw`flex-row items-center gap-2`}>
      <Icon name={isWarning ? 'warning' : 'information-circle'} size={17} color={color} />
      <AppText style={tw`flex-1 text-caption text-${color}`}>{message}</AppText>
    </View>
  );
}
