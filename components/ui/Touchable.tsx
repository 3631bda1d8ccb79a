import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import tw from './tw';

type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a 48 pt target for gloved hands, with pressed and disabled feedback. */
export default function Touchable({ style, ...pressableProps }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        // A radius gives the Android view a background. Without one, the preview's tap gesture takes touches through it.
        tw`min-h-12 min-w-12 justify-center rounded-none`,
        style,
        pressed && tw`opacity-60`,
        pressableProps.disabled && tw`opacity-40`,
      ]}
    />
  );
}
