import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useButtonColors, type ButtonVariant } from './buttonColors';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';
import tw from './tw';

type IconButtonProps = {
  /** Read by screen readers; not shown. */
  label: string;
  icon: IconName;
  onPress: () => void;
  variant?: ButtonVariant;
  isDisabled?: boolean;
};

export default function IconButton({
  label,
  icon,
  onPress,
  variant = 'secondary',
  isDisabled,
}: IconButtonProps): ReactNode {
  const { background, foreground } = useButtonColors(variant);
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={tw`items-center`}>
      <View style={tw`h-11 w-11 items-center justify-center rounded-full bg-${background}`}>
        <Icon name={icon} size={22} color={foreground} />
      </View>
    </Touchable>
  );
}
