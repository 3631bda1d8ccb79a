import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useAppearance } from './appearance';
import AppText from './AppText';
import Button from './Button';
import Icon, { type IconName } from './Icon';
import tw from './tw';

const COLORS = {
  light: { background: 'emerald-100', foreground: 'emerald-700' },
  dark: { background: 'gray-800', foreground: 'gray-300' },
};

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
};

/** Fills its parent with an empty, error or denied state and the next step. */
export default function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const { background, foreground } = COLORS[useAppearance()];
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={tw`grow items-center justify-center px-9 py-8`}>
      <View style={tw`h-26 w-26 items-center justify-center rounded-full bg-${background}`}>
        <Icon name={icon} size={48} color={foreground} />
      </View>
      <AppText role="heading" style={tw`mt-5 text-center text-xl font-bold`}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText tone="secondary" style={tw`mt-2 text-center`}>
          {message}
        </AppText>
      )}
      {action && <Button label={action.label} onPress={action.onPress} style={tw`mt-6 px-8`} />}
    </ScrollView>
  );
}
