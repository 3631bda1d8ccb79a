import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakeRemoteKeys } from '@/dev/fakes/fakeRemoteKeys';
import type { FakeWatchBridge } from '@/dev/fakes/fakeWatchBridge';

import PanelCheckbox from './PanelCheckbox';
import PanelSection from './PanelSection';
import PanelSelect from './PanelSelect';
import WatchFace from './WatchFace';

type RemoteSectionProps = { remoteKeys: FakeRemoteKeys; watchBridge: FakeWatchBridge };

export default function RemoteSection({ remoteKeys, watchBridge }: RemoteSectionProps): ReactNode {
  const keysState = useStore(remoteKeys.store);
  const bridgeState = useStore(watchBridge.store);
  return (
    <PanelSection title="Remote and watch">
      <PanelCheckbox
        label="Remote is listed as an input device"
        isChecked={keysState.hasInputDevice}
        onChange={(hasInputDevice) => remoteKeys.store.setState({ hasInputDevice })}
      />
      <label>
        Phone volume <output>{keysState.volume}</output>
      </label>
      <button className="panel-button" onClick={() => remoteKeys.pressVolumeKey()}>
        Press remote button
      </button>
      <PanelSelect
        label="Watch connection"
        options={['connected', 'unreachable', 'notInstalled', 'noWatch'] as const}
        value={bridgeState.connection}
        onChange={(connection) => watchBridge.store.setState({ connection })}
      />
      <PanelSelect
        label="Watch messages"
        options={['normal', 'delayed', 'dropped', 'duplicated'] as const}
        value={bridgeState.deliveryMode}
        onChange={(deliveryMode) => watchBridge.store.setState({ deliveryMode })}
      />
      <WatchFace watch={watchBridge.watch} />
    </PanelSection>
  );
}
