import type { ReactNode } from 'react';

import Row from '@/components/ui/Row';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSettings } from '@/hooks/useSettings';
import type { ChoiceSettingName } from '@/lib/settings/settings';

import { CHOICE_SETTINGS } from './settingChoices';

type ChoiceSettingRowProps = { settingName: ChoiceSettingName };

/** Shows a setting's current choice, and opens the screen that changes it. */
export default function ChoiceSettingRow({ settingName }: ChoiceSettingRowProps): ReactNode {
  const navigation = useAppNavigation();
  const value = useSettings((settings) => settings[settingName]);
  const { title, icon, choices } = CHOICE_SETTINGS[settingName];
  const selectedChoice = choices.find((choice) => choice.value === value);
  return (
    <Row
      title={title}
      icon={icon}
      value={selectedChoice?.shortLabel ?? selectedChoice?.label}
      onPress={() => navigation.navigate('SettingChoice', { settingName })}
    />
  );
}
