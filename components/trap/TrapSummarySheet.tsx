import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import Sheet from '@/components/ui/Sheet';
import tw from '@/components/ui/tw';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCameraScreenState } from '@/hooks/useCameraScreenState';
import { useRuntime } from '@/hooks/useRuntime';
import { useTrapState } from '@/hooks/useTrapState';
import { formatTimeOfDay } from '@/lib/format/dateLabels';
import { formatElapsedTime } from '@/lib/format/elapsedTime';
import type { TrapStopReason } from '@/lib/trap/trapSession';

import SummaryFigure from './SummaryFigure';

const STOP_EXPLANATIONS: Record<Exclude<TrapStopReason, 'disarm'>, { icon: IconName; message: string }> = {
  thermalCritical: { icon: 'thermometer-outline', message: 'Your phone got too hot. Let it cool, then arm again.' },
  lowStorage: { icon: 'server-outline', message: 'Storage is full. Free up some space, then arm again.' },
  background: {
    icon: 'exit-outline',
    message: 'Trap only watches while Eyering is open. Use Blank screen to save battery.',
  },
  cameraError: { icon: 'videocam-off-outline', message: 'The camera stopped working. Restart it, then arm again.' },
  reconfiguration: { icon: 'scan-outline', message: 'A change of settings moved the zone out of view. Draw it again.' },
  appClosed: {
    icon: 'power-outline',
    message: 'Eyering closed while Trap was watching. Earlier captures are saved.',
  },
};

export default function TrapSummarySheet(): ReactNode {
  const { trap } = useRuntime();
  const navigation = useAppNavigation();
  const session = useTrapState((state) => state.endedSession);
  const isSummaryOpen = useTrapState((state) => state.isSummaryOpen);
  // A white sheet must not light up a blank screen, least of all on a phone that has overheated.
  const isBlank = useCameraScreenState((state) => state.isBlank);

  if (!session?.endedAt) return null;
  const { id, startedAt, endedAt, triggerCount, stopReason } = session;

  function showCaptures(): void {
    trap.dismissSummary();
    navigation.popTo('Tabs', { screen: 'Captures', params: { trapSessionId: id } });
  }

  return (
    <Sheet
      title={stopReason === 'disarm' ? 'Trap disarmed' : 'Trap stopped'}
      isOpen={isSummaryOpen && !isBlank}
      onClose={trap.dismissSummary}
    >
      {stopReason !== null && stopReason !== 'disarm' && <Banner {...STOP_EXPLANATIONS[stopReason]} />}
      <View style={tw`flex-row gap-3`}>
        <SummaryFigure label="Triggers" value={String(triggerCount)} />
        <SummaryFigure
          label={`Until ${formatTimeOfDay(endedAt)}`}
          value={formatElapsedTime(Date.parse(endedAt) - Date.parse(startedAt))}
        />
      </View>
      {triggerCount > 0 ? (
        <Button label="View captures" icon="images-outline" onPress={showCaptures} />
      ) : (
        <AppText style={tw`px-1.5 text-sm text-gray-600`}>
          Nothing was captured. If you saw a bird, draw a tighter zone or raise the sensitivity.
        </AppText>
      )}
      <Button label="Done" variant="secondary" onPress={trap.dismissSummary} />
    </Sheet>
  );
}
