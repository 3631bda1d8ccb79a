import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';
import tw from './tw';

const COLORS = {
  neutral: { background: 'gray-800', foreground: 'gray-100' },
  plain: { background: 'transparent', foreground: 'gray-200' },
  accent: { background: 'emerald-400', foreground: 'emerald-950' },
  warning: { background: 'amber-400', foreground: 'gray-900' },
};

export type ChipTone = keyof typeof COLORS;

type ChipProps = {
  label: string;
  /** The full meaning of a short `label`. */
  accessibilityLabel?: string;
  icon?: IconName;
  tone?: ChipTone;
  onPress?: () => void;
};

/** A status pill over the preview. */
export default function Chip({
  label,
  accessibilityLabel = label,
  icon,
  tone = 'neutral',
  onPress,
}: ChipProps): ReactNode {
  const { background, foreground } = COLORS[tone];
  const pill = (
    <View style={tw`min-h-7 flex-row items-center gap-1 rounded-full px-2.5 bg-${background}`}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText numberOfLines={1} style={tw`shrink text-caption font-semibold tabular-nums text-${foreground}`}>
        {label}
      </AppText>
    </View>
  );

  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()}>
      {pill}
    </Touchable>
  ) : (
    <View accessible role="status" aria-label={accessibilityLabel} style={tw`shrink justify-center`}>
      {pill}
    </View>
  );
}
