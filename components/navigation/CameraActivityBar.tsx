import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import RecordingBar from '@/components/camera/RecordingBar';
import TrapWatchingBar from '@/components/trap/TrapWatchingBar';
import { useRuntime } from '@/hooks/useRuntime';
import { selectUserRecording } from '@/lib/shutter/shutterState';

/** Shows the running recording or Trap session on the other screens, and leads back to the camera. */
export default function CameraActivityBar(): ReactNode {
  const recording = useStore(useRuntime().shutter.store, selectUserRecording);
  return recording ? <RecordingBar startedAtMs={recording.startedAtMs} /> : <TrapWatchingBar />;
}
