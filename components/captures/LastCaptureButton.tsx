import type { ReactNode } from 'react';

import Touchable from '@/components/ui/Touchable';
import tw from '@/components/ui/tw';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCaptureGroup, useGroupKeys } from '@/hooks/useCaptureQueries';
import { getCoverEntry } from '@/lib/captures/readGroup';

import Thumbnail from './Thumbnail';

type LastCaptureButtonProps = { trapSessionId?: string };

export default function LastCaptureButton({ trapSessionId }: LastCaptureButtonProps): ReactNode {
  const navigation = useAppNavigation();
  const { data: groupKeys } = useGroupKeys({ limit: 1, trapSessionId });
  const { data: entries = [] } = useCaptureGroup(groupKeys?.[0]);
  const cover = getCoverEntry(entries);
  return (
    <Touchable
      aria-label="Last capture"
      disabled={cover === undefined}
      onPress={cover && (() => navigation.navigate('CaptureDetail', { captureKey: cover.key }))}
    >
      <Thumbnail entry={cover} style={tw.style('h-13 w-13 rounded-xl', cover && 'border-2 border-white')} />
    </Touchable>
  );
}
