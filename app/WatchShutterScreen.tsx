import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import SetupSteps from '@/components/remote/SetupSteps';
import StatusCard from '@/components/remote/StatusCard';
import { WATCH_CONNECTION_TEXT } from '@/components/remote/watchConnectionText';
import WatchIllustration from '@/components/remote/WatchIllustration';
import StackScreen from '@/components/ui/StackScreen';
import { useRuntime } from '@/hooks/useRuntime';

const SETUP_STEPS = [
  { title: 'Install Eyering on your watch', detail: 'From the iPhone’s Watch app, or the Play Store on Wear OS' },
  { title: 'Open the camera on this phone', detail: 'You can blank the screen afterwards' },
  { title: 'Open Eyering on your watch', detail: 'Tap the shutter, or Record for a clip' },
];

export default function WatchShutterScreen(): ReactNode {
  const connection = useStore(useRuntime().watch.store, (state) => state.connection);
  const isConnected = connection === 'connected';
  return (
    <StackScreen title="Watch shutter">
      <StatusCard
        illustration={<WatchIllustration isConnected={isConnected} />}
        isWorking={isConnected}
        {...WATCH_CONNECTION_TEXT[connection]}
      />
      <SetupSteps
        title="Set up"
        steps={SETUP_STEPS}
        footnote="Your watch buzzes for each capture, and tells you if one fails. It does not need the Remote shutter setting to be on."
      />
    </StackScreen>
  );
}
