import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/ui/AppText';
import { useButtonColors } from '@/components/ui/buttonColors';
import Icon, { type IconName } from '@/components/ui/Icon';
import Touchable from '@/components/ui/Touchable';
import tw from '@/components/ui/tw';

import UprightView from './UprightView';

type CameraButtonProps = {
  /** Read by screen readers; not shown. */
  label: string;
  face: { icon: IconName } | { text: string };
  /** Shown under the button. */
  caption?: string;
  /** Makes the button a switch. */
  isOn?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

/** A round button over the preview. */
export default function CameraButton({
  label,
  face,
  caption,
  isOn,
  isDisabled,
  onPress,
}: CameraButtonProps): ReactNode {
  const { background, foreground } = useButtonColors(isOn ? 'primary' : 'secondary');
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={tw.style('items-center gap-1', caption !== undefined && 'w-16')}
    >
      <View style={tw`h-12 w-12 items-center justify-center rounded-full bg-${background}`}>
        <UprightView>
          {'icon' in face ? (
            <Icon name={face.icon} size={23} color={foreground} />
          ) : (
            <AppText maxFontSizeMultiplier={1.15} style={tw`text-sm font-bold tabular-nums text-${foreground}`}>
              {face.text}
            </AppText>
          )}
        </UprightView>
      </View>
      {caption !== undefined && (
        <AppText
          tone={isOn ? 'accent' : 'secondary'}
          style={tw`-mx-2 self-stretch text-center text-xs font-medium tabular-nums`}
        >
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}
