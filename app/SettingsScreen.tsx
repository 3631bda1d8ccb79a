import Constants from 'expo-constants';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import ExportSheet from '@/components/export/ExportSheet';
import RemoteSettingsGroup from '@/components/remote/RemoteSettingsGroup';
import ChoiceSettingRow from '@/components/settings/ChoiceSettingRow';
import MissingAccessGroup from '@/components/settings/MissingAccessGroup';
import AppText from '@/components/ui/AppText';
import Group from '@/components/ui/Group';
import Row from '@/components/ui/Row';
import RowContent from '@/components/ui/RowContent';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import ToggleRow from '@/components/ui/ToggleRow';
import tw from '@/components/ui/tw';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';

export default function SettingsScreen(): ReactNode {
  const { updateSettings } = useRuntime().settings;
  const navigation = useAppNavigation();
  const detectionDefault = useSettings((settings) => settings.detectionDefault);
  const fringeCorrection = useSettings((settings) => settings.fringeCorrection);
  const [isExportOpen, setIsExportOpen] = useState(false);

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollView contentContainerStyle={tw`gap-5 px-4 pb-8 pt-1`}>
        <Group title="Capture">
          <ChoiceSettingRow settingName="prerollSeconds" />
          <ChoiceSettingRow settingName="prerollOutput" />
          <ChoiceSettingRow settingName="clipResolution" />
        </Group>
        <Group
          title="Picture"
          footnote="Colour fringes are removed from the copy in your photo library. The original photo is always kept."
        >
          <ToggleRow
            title="Detect birds by default"
            icon={{ name: 'scan', color: 'green-500' }}
            isOn={detectionDefault}
            onChange={(isOn) => updateSettings({ detectionDefault: isOn })}
          />
          <ChoiceSettingRow settingName="slowestShutterS" />
          <ToggleRow
            title="Colour-fringe correction"
            icon={{ name: 'color-filter', color: 'purple-500' }}
            isOn={fringeCorrection}
            onChange={(isOn) => updateSettings({ fringeCorrection: isOn })}
          />
        </Group>
        <RemoteSettingsGroup />
        <Group
          title="Privacy"
          footnote="Your records live only on this phone. They are never uploaded or backed up, so export them to keep a copy."
        >
          <ChoiceSettingRow settingName="precisionM" />
          <Row
            title="Export records"
            icon={{ name: 'share-outline', color: 'teal-600' }}
            onPress={() => setIsExportOpen(true)}
          />
        </Group>
        <MissingAccessGroup />
        <Group title="About">
          <RowContent title="Version">
            <AppText tone="secondary">{Constants.expoConfig?.version}</AppText>
          </RowContent>
          <Row title="Licences" onPress={() => navigation.navigate('Licences')} />
        </Group>
      </ScrollView>
      <ExportSheet isOpen={isExportOpen} onClose={() => setIsExportOpen(false)} />
    </Screen>
  );
}
