import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import AppText from './AppText';
import { useButtonColors, type ButtonVariant } from './buttonColors';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';
import tw from './tw';

type ButtonProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function Button(props: ButtonProps): ReactNode {
  const { label, onPress, icon, variant = 'primary', isDisabled, isBusy, style } = props;
  const { background, foreground } = useButtonColors(variant);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[tw`min-h-13 flex-row items-center gap-2 rounded-full px-4 py-2 bg-${background}`, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={tw.color(foreground)} />
      ) : (
        icon && <Icon name={icon} size={20} color={foreground} />
      )}
      <AppText style={tw`shrink text-center font-semibold text-${foreground}`}>{label}</AppText>
    </Touchable>
  );
}
