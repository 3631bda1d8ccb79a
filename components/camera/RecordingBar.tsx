import type { ReactNode } from 'react';

import CameraLinkBar from '@/components/navigation/CameraLinkBar';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { formatDuration } from '@/lib/format/quantities';

type RecordingBarProps = { startedAtMs: number };

export default function RecordingBar({ startedAtMs }: RecordingBarProps): ReactNode {
  const durationText = formatDuration(useCurrentTimeMs(250) - startedAtMs);
  return (
    <CameraLinkBar
      icon="videocam"
      iconColor="red-500"
      title="Recording"
      detail={durationText}
      actionLabel="Back to the camera"
    />
  );
}
