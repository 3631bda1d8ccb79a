import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import Chip from '@/components/ui/Chip';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsRemotePressed } from '@/hooks/useIsRemotePressed';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';

export default function RemoteChip(): ReactNode {
  const navigation = useAppNavigation();
  const isEnabled = useSettings((settings) => settings.remoteEnabled);
  const isConnected = useStore(useRuntime().remote.store, (state) => state.isConnected);
  const isPressed = useIsRemotePressed();
  if (!isEnabled) return null;

  return (
    <Chip
      label="Remote"
      accessibilityLabel={isConnected ? 'Remote connected' : 'Remote on, none connected yet'}
      icon={isConnected ? 'checkmark-circle' : 'bluetooth'}
      tone={isPressed ? 'accent' : 'neutral'}
      onPress={() => navigation.navigate('RemoteShutter')}
    />
  );
}
