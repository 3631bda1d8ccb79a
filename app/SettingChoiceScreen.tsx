import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import PrerollIllustration from '@/components/settings/PrerollIllustration';
import { CHOICE_SETTINGS } from '@/components/settings/settingChoices';
import Banner from '@/components/ui/Banner';
import Group from '@/components/ui/Group';
import Icon from '@/components/ui/Icon';
import RowContent from '@/components/ui/RowContent';
import StackScreen from '@/components/ui/StackScreen';
import Touchable from '@/components/ui/Touchable';
import type { StackRoutes } from '@/hooks/useAppNavigation';
import { useCameraState } from '@/hooks/useCameraState';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';

type SettingChoiceScreenProps = NativeStackScreenProps<StackRoutes, 'SettingChoice'>;

export default function SettingChoiceScreen({ route }: SettingChoiceScreenProps): ReactNode {
  const { settingName } = route.params;
  const { title, explanation, choices } = CHOICE_SETTINGS[settingName];
  const { settings } = useRuntime();
  const selectedValue = useSettings((state) => state[settingName]);
  const lacksManualExposure = useCameraState((state) => state.capabilities?.sensorLimits === null);

  return (
    <StackScreen title={title}>
      {settingName === 'prerollSeconds' && <PrerollIllustration />}
      {settingName === 'slowestShutterS' && lacksManualExposure && (
        <Banner
          icon="information-circle"
          message="Your phone sets the shutter itself on this lens, so Eyering can only warn you."
        />
      )}
      <Group footnote={explanation}>
        {choices.map(({ value, label, description }) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            accessibilityHint={description}
            aria-checked={value === selectedValue}
            onPress={() => settings.updateSettings({ [settingName]: value })}
          >
            <RowContent title={label} subtitle={description}>
              <Icon name="checkmark" size={22} color={value === selectedValue ? 'emerald-700' : 'transparent'} />
            </RowContent>
          </Touchable>
        ))}
      </Group>
    </StackScreen>
  );
}
