import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import Group from '@/components/ui/Group';
import Row from '@/components/ui/Row';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRuntime } from '@/hooks/useRuntime';

import RemoteToggleRow from './RemoteToggleRow';
import { WATCH_CONNECTION_TEXT } from './watchConnectionText';

export default function RemoteSettingsGroup(): ReactNode {
  const navigation = useAppNavigation();
  const connection = useStore(useRuntime().watch.store, (state) => state.connection);
  return (
    <Group title="Remote">
      <RemoteToggleRow />
      <Row
        title="Pair and test a remote"
        icon={{ name: 'radio-button-on', color: 'teal-600' }}
        onPress={() => navigation.navigate('RemoteShutter')}
      />
      <Row
        title="Watch shutter"
        icon={{ name: 'watch', color: 'gray-700' }}
        value={WATCH_CONNECTION_TEXT[connection].title}
        onPress={() => navigation.navigate('WatchShutter')}
      />
    </Group>
  );
}
