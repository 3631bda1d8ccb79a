import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import SectionLabel from '@/components/ui/SectionLabel';
import tw from '@/components/ui/tw';
import { useToday } from '@/hooks/useToday';
import { getKeyDay, type GroupKey } from '@/lib/captures/captureKey';
import { formatDayLabel } from '@/lib/format/dateLabels';

import CaptureRow from './CaptureRow';

type ListItem = { groupKey: GroupKey; isFirstOfDay: boolean; isLastOfDay: boolean };

function createListItems(groupKeys: GroupKey[]): ListItem[] {
  const days = groupKeys.map(getKeyDay);
  return groupKeys.map((groupKey, index) => ({
    groupKey,
    isFirstOfDay: days[index] !== days[index - 1],
    isLastOfDay: days[index] !== days[index + 1],
  }));
}

type CaptureListProps = {
  groupKeys: GroupKey[];
  /** `null` outside selection mode. */
  selection: GroupKey[] | null;
  onToggle: (groupKey: GroupKey) => void;
  onEndReached: () => void;
};

/** Draws the rows of each day as one card under the day's label. */
export default function CaptureList({ groupKeys, selection, onToggle, onEndReached }: CaptureListProps): ReactNode {
  const today = useToday();

  function renderCardSegment({ groupKey, isFirstOfDay, isLastOfDay }: ListItem): ReactNode {
    return (
      <View
        style={tw.style(
          'bg-white',
          isFirstOfDay ? 'rounded-t-2xl' : 'border-t border-gray-100',
          isLastOfDay && 'mb-5 rounded-b-2xl',
        )}
      >
        <CaptureRow
          groupKey={groupKey}
          isSelecting={selection !== null}
          isSelected={selection?.includes(groupKey) ?? false}
          onToggle={onToggle}
        />
      </View>
    );
  }

  return (
    <FlashList
      data={createListItems(groupKeys)}
      keyExtractor={(item) => item.groupKey}
      renderItem={({ item }) => (
        <>
          {item.isFirstOfDay && <SectionLabel>{formatDayLabel(getKeyDay(item.groupKey), today)}</SectionLabel>}
          {renderCardSegment(item)}
        </>
      )}
      // By default the list would hold its position and hide a new capture above the top edge.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      onEndReachedThreshold={3}
      contentContainerStyle={tw`px-4 pt-2`}
    />
  );
}
