import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Notice, NoticeTone } from '@/lib/notices/notifier';

import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import tw from './tw';

const ICONS: Record<NoticeTone, { name: IconName; color: string }> = {
  info: { name: 'information-circle', color: 'gray-500' },
  success: { name: 'checkmark-circle', color: 'emerald-700' },
  warning: { name: 'warning', color: 'amber-600' },
  thermal: { name: 'thermometer', color: 'amber-600' },
  error: { name: 'alert-circle', color: 'red-600' },
};

type ToastPillProps = { notice: Notice };

export default function ToastPill({ notice }: ToastPillProps): ReactNode {
  return (
    <View
      role="alert"
      style={[
        tw`mx-4 max-w-90 flex-row items-center gap-2 rounded-3xl border border-gray-100 bg-white py-2.5 pl-3 pr-4`,
        { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.16)' },
      ]}
    >
      <Icon {...ICONS[notice.tone]} size={20} />
      <AppText style={tw`shrink text-sm font-medium`}>{notice.message}</AppText>
    </View>
  );
}
