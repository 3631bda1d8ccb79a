import type { ReactNode } from 'react';

import CameraLinkBar from '@/components/navigation/CameraLinkBar';
import { useTrapState } from '@/hooks/useTrapState';
import { formatCount } from '@/lib/format/quantities';

import { selectTrapStatus } from './trapStatus';

/** Renders nothing while no session runs. */
export default function TrapWatchingBar(): ReactNode {
  const triggerCount = useTrapState((state) => state.session?.triggerCount);
  const { title, icon, color } = useTrapState(selectTrapStatus);

  if (triggerCount === undefined) return null;
  const countText = formatCount(triggerCount, 'trigger');
  return <CameraLinkBar icon={icon} iconColor={color} title={title} detail={countText} actionLabel="Back to Trap" />;
}
