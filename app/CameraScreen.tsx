import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import CameraAccessMessage from '@/components/camera/CameraAccessMessage';
import CameraControls from '@/components/camera/CameraControls';
import Viewfinder from '@/components/camera/Viewfinder';
import Screen from '@/components/ui/Screen';
import { useRuntime } from '@/hooks/useRuntime';

export default function CameraScreen(): ReactNode {
  const { camera, permissions, remote } = useRuntime();
  const isFocused = useIsFocused();
  const hasCameraAccess = useStore(permissions.store, (state) => state.camera === 'granted');

  useEffect(() => {
    if (!isFocused) return;
    const releaseLease = camera.acquireLease();
    remote.setCameraScreenActive(true);
    return () => {
      remote.setCameraScreenActive(false);
      releaseLease();
    };
  }, [isFocused, camera, remote]);

  return (
    <Screen appearance="dark">
      {hasCameraAccess ? (
        <>
          <Viewfinder />
          <CameraControls />
        </>
      ) : (
        <CameraAccessMessage />
      )}
    </Screen>
  );
}
