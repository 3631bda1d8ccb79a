import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import Row from '@/components/ui/Row';
import Touchable from '@/components/ui/Touchable';
import tw from '@/components/ui/tw';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCaptureGroup } from '@/hooks/useCaptureQueries';
import type { GroupKey } from '@/lib/captures/captureKey';
import { describeGroup, formatClipLength } from '@/lib/captures/captureLabels';
import { getCoverEntry } from '@/lib/captures/readGroup';
import { formatTimeOfDay } from '@/lib/format/dateLabels';

import RowSkeleton from './RowSkeleton';
import Thumbnail from './Thumbnail';
import ThumbnailBadge from './ThumbnailBadge';

const OPEN_ICON = { name: 'chevron-forward', size: 20, color: 'gray-400' } as const;
const SELECTED_ICON = { name: 'checkmark-circle', size: 26, color: 'emerald-700' } as const;
const UNSELECTED_ICON = { name: 'ellipse-outline', size: 26, color: 'gray-500' } as const;

type CaptureRowProps = {
  groupKey: GroupKey;
  isSelecting: boolean;
  isSelected: boolean;
  onToggle: (groupKey: GroupKey) => void;
};

/** One press: a photo, a clip or a whole burst. Each row reads its own records. */
export default function CaptureRow({ groupKey, isSelecting, isSelected, onToggle }: CaptureRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { data: entries = [], isError, refetch } = useCaptureGroup(groupKey);
  const cover = getCoverEntry(entries);
  if (cover === undefined) {
    return isError ? <Row title="Could not read this capture" value="Try again" onPress={refetch} /> : <RowSkeleton />;
  }

  const { createdAt, source, note, durationMs } = cover.capture;
  const time = formatTimeOfDay(createdAt);
  const description = cover.hasMediaFile ? describeGroup(cover.capture, entries.length) : 'File missing';
  const noteExcerpt = note.trim().replace(/\s+/g, ' ');
  const selectionIcon = isSelected ? SELECTED_ICON : UNSELECTED_ICON;

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-label={[time, description, source === 'trap' && 'Trap', noteExcerpt].filter(Boolean).join(', ')}
      aria-checked={isSelecting ? isSelected : undefined}
      onPress={() =>
        isSelecting ? onToggle(groupKey) : navigation.navigate('CaptureDetail', { captureKey: cover.key })
      }
      onLongPress={() => onToggle(groupKey)}
      style={tw`flex-row items-center gap-3 p-2.5`}
    >
      <Thumbnail entry={cover} style={tw`h-21 w-21 rounded-xl`}>
        {entries.length > 1 && <ThumbnailBadge icon="copy" label={String(entries.length)} />}
        {durationMs !== null && <ThumbnailBadge icon="play" label={formatClipLength(durationMs)} />}
      </Thumbnail>
      <View style={tw`flex-1`}>
        <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
          <AppText style={tw`font-semibold tabular-nums`}>{time}</AppText>
          {source === 'trap' && (
            <View style={tw`rounded-full bg-emerald-50 px-2 py-0.5`}>
              <AppText tone="accent" style={tw`text-xs font-semibold`}>
                Trap
              </AppText>
            </View>
          )}
        </View>
        <AppText tone="secondary" style={tw`text-sm`}>
          {description}
        </AppText>
        {noteExcerpt !== '' && (
          <AppText numberOfLines={1} style={tw`mt-0.5 text-sm text-gray-700`}>
            {noteExcerpt}
          </AppText>
        )}
      </View>
      <Icon {...(isSelecting ? selectionIcon : OPEN_ICON)} />
    </Touchable>
  );
}
