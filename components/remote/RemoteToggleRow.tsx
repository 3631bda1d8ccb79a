import type { ReactNode } from 'react';

import ToggleRow from '@/components/ui/ToggleRow';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';

export default function RemoteToggleRow(): ReactNode {
  const { updateSettings } = useRuntime().settings;
  const isEnabled = useSettings((settings) => settings.remoteEnabled);
  return (
    <ToggleRow
      title="Remote shutter"
      icon={{ name: 'bluetooth', color: 'blue-500' }}
      isOn={isEnabled}
      onChange={(remoteEnabled) => updateSettings({ remoteEnabled })}
    />
  );
}
