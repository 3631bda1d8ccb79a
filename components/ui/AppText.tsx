import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { useAppearance } from './appearance';
import tw from './tw';

const COLORS = {
  light: { primary: 'text-gray-900', secondary: 'text-gray-500', accent: 'text-emerald-700' },
  dark: { primary: 'text-white', secondary: 'text-gray-300', accent: 'text-emerald-400' },
};

/** Camera controls share the screen with the preview, so their text grows less. */
const MAX_FONT_SCALE = { light: 2, dark: 1.3 };

type AppTextProps = TextProps & { tone?: 'primary' | 'secondary' | 'accent' };

export default function AppText({ tone = 'primary', style, ...textProps }: AppTextProps): ReactNode {
  const appearance = useAppearance();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE[appearance]}
      {...textProps}
      style={[tw`font-normal text-base ${COLORS[appearance][tone]}`, style]}
    />
  );
}
