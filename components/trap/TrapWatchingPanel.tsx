import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import LastCaptureButton from '@/components/captures/LastCaptureButton';
import Button from '@/components/ui/Button';
import Icon from '@/components/ui/Icon';
import Panel from '@/components/ui/Panel';
import tw from '@/components/ui/tw';
import { useCameraScreenState } from '@/hooks/useCameraScreenState';
import { useRuntime } from '@/hooks/useRuntime';
import { useTrapState } from '@/hooks/useTrapState';
import { isDetectionUsed } from '@/lib/trap/zoneMonitor';

import TrapMeter from './TrapMeter';
import { selectTrapStatus } from './trapStatus';
import TrapStatusText from './TrapStatusText';

type TrapWatchingPanelProps = { onBlankScreen: () => void };

export default function TrapWatchingPanel({ onBlankScreen }: TrapWatchingPanelProps): ReactNode {
  const { trap, tracking } = useRuntime();
  const session = useTrapState((state) => state.session);
  const status = useTrapState(selectTrapStatus);
  const isPaused = useTrapState((state) => state.pauseReason !== null);
  const usesDetection = useStore(tracking.store, isDetectionUsed);
  const isBlank = useCameraScreenState((state) => state.isBlank);
  const isLive = useIsFocused() && !isBlank && !isPaused;

  if (session === null) return null;
  return (
    <Panel style={tw`gap-4`}>
      <View style={tw`flex-row items-center gap-2.5`}>
        <Icon name={status.icon} size={24} color={status.color} />
        <TrapStatusText title={status.title} session={session} />
        <LastCaptureButton trapSessionId={session.id} />
      </View>
      <View style={tw`flex-row gap-4`}>
        <TrapMeter
          label={usesDetection ? 'Movement' : 'Movement (detection is off)'}
          levelName="movementLevel"
          isActive={isLive}
        />
        {usesDetection && <TrapMeter label="Bird" levelName="birdLevel" isActive={isLive} />}
      </View>
      <View style={tw`flex-row gap-2.5`}>
        <Button label="Blank screen" icon="moon" variant="secondary" onPress={onBlankScreen} style={tw`min-w-1/2`} />
        <Button label="Disarm" variant="contrast" onPress={trap.disarmTrap} style={tw`flex-1`} />
      </View>
    </Panel>
  );
}
