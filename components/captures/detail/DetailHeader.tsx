import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import DeleteSheet from '@/components/captures/DeleteSheet';
import AppText from '@/components/ui/AppText';
import IconButton from '@/components/ui/IconButton';
import tw from '@/components/ui/tw';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRuntime } from '@/hooks/useRuntime';
import { useToday } from '@/hooks/useToday';
import { describeCapture } from '@/lib/captures/captureLabels';
import { formatDayAndTime } from '@/lib/format/dateLabels';

import { getDisplayedPath, type CaptureView } from './captureView';

type DetailHeaderProps = { view: CaptureView };

export default function DetailHeader({ view }: DetailHeaderProps): ReactNode {
  const { entries, entry } = view;
  const { services, notifier } = useRuntime();
  const navigation = useAppNavigation();
  const today = useToday();
  const [isConfirming, setIsConfirming] = useState(false);
  const { kind, createdAt } = entry.capture;

  const groupOption = { keys: entries.map(({ key }) => key), onConfirm: navigation.goBack };
  const deleteOptions =
    entries.length === 1
      ? [{ label: `Delete ${kind}`, ...groupOption }]
      : [
          { label: 'Delete this photo', keys: [entry.key] },
          { label: `Delete all ${entries.length} photos`, ...groupOption },
        ];

  function shareFile(): void {
    services.shareSheet
      .shareFile(getDisplayedPath(view))
      .catch((error) => notifier.showError(`Could not share this ${kind}. Try again.`, error));
  }

  return (
    <View style={tw`min-h-14 flex-row items-center px-3 pb-1`}>
      <IconButton label="Back" icon="chevron-back" onPress={navigation.goBack} />
      <View style={tw`flex-1 pl-2.5 pr-1`}>
        <AppText role="heading" maxFontSizeMultiplier={1.3} style={tw`font-bold tabular-nums`}>
          {formatDayAndTime(createdAt, today)}
        </AppText>
        <AppText tone="secondary" maxFontSizeMultiplier={1.3} style={tw`text-xs`}>
          {describeCapture(entry.capture, entries.indexOf(entry), entries.length)}
        </AppText>
      </View>
      <IconButton label="Share" icon="share-outline" isDisabled={!entry.hasMediaFile} onPress={shareFile} />
      <IconButton
        label="Delete"
        icon="trash-outline"
        variant="destructiveSecondary"
        onPress={() => setIsConfirming(true)}
      />
      <DeleteSheet
        isOpen={isConfirming}
        title={entries.length === 1 ? `Delete this ${kind}?` : 'Delete from this burst?'}
        options={deleteOptions}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}
