import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import EmptyState from '@/components/ui/EmptyState';
import { useRuntime } from '@/hooks/useRuntime';

export default function CameraAccessMessage(): ReactNode {
  const { permissions } = useRuntime();
  const isDenied = useStore(permissions.store, (state) => state.camera === 'denied');
  return (
    <EmptyState
      icon="camera-outline"
      title="Eyering needs the camera"
      message={
        isDenied
          ? 'Turn on camera access in your phone’s settings to see through your scope.'
          : 'Allow camera access to see through your scope.'
      }
      action={
        isDenied
          ? { label: 'Open Settings', onPress: permissions.openSystemSettings }
          : { label: 'Allow camera', onPress: () => permissions.requestPermission('camera') }
      }
    />
  );
}
