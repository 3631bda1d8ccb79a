import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState, type ReactNode } from 'react';

import CaptureList from '@/components/captures/CaptureList';
import CaptureListPlaceholder from '@/components/captures/CaptureListPlaceholder';
import HeaderTextButton from '@/components/captures/HeaderTextButton';
import LibraryBanner from '@/components/captures/LibraryBanner';
import SelectionBar from '@/components/captures/SelectionBar';
import TrapFilterBar from '@/components/captures/TrapFilterBar';
import ExportSheet from '@/components/export/ExportSheet';
import IconButton from '@/components/ui/IconButton';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import tw from '@/components/ui/tw';
import type { TabRoutes } from '@/hooks/useAppNavigation';
import { useBackAction } from '@/hooks/useBackAction';
import { useGroupKeys, useKeysInScope } from '@/hooks/useCaptureQueries';
import type { GroupKey } from '@/lib/captures/captureKey';

const PAGE_ROW_COUNT = 200;

type CapturesScreenProps = BottomTabScreenProps<TabRoutes, 'Captures'>;

export default function CapturesScreen({ navigation, route }: CapturesScreenProps): ReactNode {
  const trapSessionId = route.params?.trapSessionId;
  const [rowLimit, setRowLimit] = useState(PAGE_ROW_COUNT);
  const [selection, setSelection] = useState<GroupKey[] | null>(null);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const { data: groupKeys = [], status, refetch } = useGroupKeys({ limit: rowLimit, trapSessionId });
  const { data: selectedKeys = [] } = useKeysInScope({ type: 'selection', groupKeys: selection ?? [] });
  const isSelecting = selection !== null;
  const isFiltered = trapSessionId !== undefined;
  const hasRows = groupKeys.length > 0;
  // A filtered list exports its whole session, including the rows beyond `rowLimit`.
  const { data: sessionGroupKeys } = useGroupKeys({ limit: isFiltered ? Infinity : 0, trapSessionId });

  // The user may return with another filter, which would hide selected rows that Delete still removes.
  useEffect(() => navigation.addListener('blur', () => setSelection(null)), [navigation]);
  useBackAction(isSelecting, () => setSelection(null));

  function toggleRow(groupKey: GroupKey): void {
    setSelection((current) =>
      current?.includes(groupKey) ? current.filter((other) => other !== groupKey) : [...(current ?? []), groupKey],
    );
  }

  return (
    <Screen>
      <ScreenHeader title={isSelecting ? `${selectedKeys.length} selected` : 'Captures'}>
        {isSelecting && <HeaderTextButton label="Done" onPress={() => setSelection(null)} />}
        {!isSelecting && hasRows && (
          <>
            <HeaderTextButton label="Select" onPress={() => setSelection([])} />
            <IconButton label="Export records" icon="share-outline" onPress={() => setIsExportOpen(true)} />
          </>
        )}
      </ScreenHeader>
      <LibraryBanner style={tw`mx-4 mb-2`} />
      {isFiltered && <TrapFilterBar onClear={() => navigation.setParams({ trapSessionId: undefined })} />}
      {hasRows ? (
        <CaptureList
          key={trapSessionId}
          groupKeys={groupKeys}
          selection={selection}
          onToggle={toggleRow}
          onEndReached={() => groupKeys.length === rowLimit && setRowLimit(rowLimit + PAGE_ROW_COUNT)}
        />
      ) : (
        <CaptureListPlaceholder status={status} isFiltered={isFiltered} onRetry={refetch} />
      )}
      {isSelecting && (
        <SelectionBar keys={selectedKeys} onExport={() => setIsExportOpen(true)} onDelete={() => setSelection(null)} />
      )}
      <ExportSheet
        isOpen={isExportOpen}
        selection={selection ?? sessionGroupKeys}
        onClose={() => setIsExportOpen(false)}
      />
    </Screen>
  );
}
