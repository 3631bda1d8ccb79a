import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import Chip from '@/components/ui/Chip';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';

/** The seconds of pre-roll in effect, in amber when that is less than the setting. */
export default function PrerollChip(): ReactNode {
  const { thermal, shutter } = useRuntime();
  const navigation = useAppNavigation();
  const requestedSeconds = useSettings((settings) => settings.prerollSeconds);
  const allowedSeconds = useStore(thermal.store, (state) => state.prerollSeconds);
  const isAvailable = useStore(shutter.store, (state) => state.isPrerollAvailable);
  const seconds = isAvailable ? allowedSeconds : 0;
  const isReduced = seconds < requestedSeconds;

  return (
    <Chip
      icon="play-back"
      tone={isReduced ? 'warning' : 'neutral'}
      label={seconds === 0 ? 'Off' : `${seconds} s`}
      accessibilityLabel={`Before I press: ${isReduced ? 'reduced to ' : ''}${seconds === 0 ? 'none' : `${seconds} seconds`}`}
      onPress={() => navigation.navigate('SettingChoice', { settingName: 'prerollSeconds' })}
    />
  );
}
