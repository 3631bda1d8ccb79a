import type { ReactNode } from 'react';

import ButtonTest from '@/components/remote/ButtonTest';
import RemoteIllustration from '@/components/remote/RemoteIllustration';
import RemoteToggleRow from '@/components/remote/RemoteToggleRow';
import SetupSteps from '@/components/remote/SetupSteps';
import StatusCard from '@/components/remote/StatusCard';
import Group from '@/components/ui/Group';
import StackScreen from '@/components/ui/StackScreen';
import { useSettings } from '@/hooks/useSettings';

const PAIRING_STEPS = [
  { title: 'Switch the remote on', detail: 'Most blink while they wait to pair' },
  { title: 'Pair it with this phone', detail: 'Choose it in the phone’s Bluetooth settings' },
  { title: 'Come back and press it', detail: 'A sleeping remote may need a second press' },
];

export default function RemoteShutterScreen(): ReactNode {
  const isEnabled = useSettings((settings) => settings.remoteEnabled);
  return (
    <StackScreen title="Remote shutter">
      {isEnabled ? (
        <ButtonTest />
      ) : (
        <StatusCard
          illustration={<RemoteIllustration state="off" />}
          isWorking={false}
          title="Keep the scope still"
          message="Turn on Remote shutter to use a Bluetooth remote."
        />
      )}
      <Group footnote="The phone’s own volume buttons fire the shutter too. Away from the camera they change the volume.">
        <RemoteToggleRow />
      </Group>
      <SetupSteps
        title="Pair a remote"
        steps={PAIRING_STEPS}
        footnote="Nothing happening? If your remote has two buttons, try the other one."
      />
    </StackScreen>
  );
}
