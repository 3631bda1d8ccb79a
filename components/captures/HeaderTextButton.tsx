import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/ui/AppText';
import { useButtonColors } from '@/components/ui/buttonColors';
import Touchable from '@/components/ui/Touchable';
import tw from '@/components/ui/tw';

type HeaderTextButtonProps = { label: string; onPress: () => void };

/** A pill with the height of the `IconButton` beside it. */
export default function HeaderTextButton({ label, onPress }: HeaderTextButtonProps): ReactNode {
  const { background, foreground } = useButtonColors('secondary');
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <View style={tw`h-11 justify-center rounded-full px-4 bg-${background}`}>
        <AppText maxFontSizeMultiplier={1.3} style={tw`font-semibold text-${foreground}`}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
