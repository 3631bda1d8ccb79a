import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useIsRemotePressed } from '@/hooks/useIsRemotePressed';
import { useRuntime } from '@/hooks/useRuntime';

import RemoteIllustration from './RemoteIllustration';
import StatusCard from './StatusCard';

/** Counts the remote's presses, and captures nothing, while it is mounted. */
export default function ButtonTest(): ReactNode {
  const { remote } = useRuntime();
  const totalPressCount = useStore(remote.store, (state) => state.pressCount);
  const [initialPressCount] = useState(totalPressCount);
  const isPressed = useIsRemotePressed();
  useEffect(() => remote.startButtonTest(), [remote]);

  const pressCount = totalPressCount - initialPressCount;
  const isWorking = pressCount > 0;
  return (
    <StatusCard
      illustration={<RemoteIllustration state={isPressed ? 'pressed' : 'on'} />}
      isWorking={isWorking}
      title={isWorking ? 'Your remote works' : 'Press your remote'}
      message={
        isWorking
          ? `Press ${pressCount} received. On the Camera screen, each press fires the shutter.`
          : 'The camera runs during this test, but nothing is captured.'
      }
    />
  );
}
