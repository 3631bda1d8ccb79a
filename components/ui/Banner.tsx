import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';
import tw from './tw';

type BannerProps = {
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
};

export default function Banner({ icon, message, action, onDismiss }: BannerProps): ReactNode {
  return (
    <View role="alert" style={tw`flex-row items-center gap-2.5 rounded-2xl bg-amber-50 px-3.5`}>
      <Icon name={icon} size={22} color="amber-700" />
      <AppText style={tw`flex-1 py-3 text-sm text-amber-900`}>{message}</AppText>
      {action && (
        <Touchable aria-label={action.label} onPress={() => action.onPress()}>
          <AppText style={tw`text-right text-sm font-bold text-amber-900`}>{action.label}</AppText>
        </Touchable>
      )}
      {onDismiss && (
        <Touchable aria-label="Dismiss" onPress={() => onDismiss()} style={tw`-ml-2.5 -mr-3.5 items-center`}>
          <Icon name="close" size={20} color="amber-900" />
        </Touchable>
      )}
    </View>
  );
}
