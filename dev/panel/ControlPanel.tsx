import type { ReactNode } from 'react';

import type { SimulatedPhone } from '@/dev/simulatedPhone';

import PermissionsSection from './PermissionsSection';
import PhoneSection from './PhoneSection';
import RemoteSection from './RemoteSection';
import SceneSection from './SceneSection';

type ControlPanelProps = { phone: SimulatedPhone };

export default function ControlPanel({ phone }: ControlPanelProps): ReactNode {
  return (
    <div className="panel-content">
      <SceneSection scene={phone.scene} />
      <PhoneSection phone={phone} />
      <PermissionsSection phone={phone} />
      <RemoteSection remoteKeys={phone.remoteKeys} watchBridge={phone.watchBridge} />
    </div>
  );
}
