import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { NativePreviewView } from 'react-native-vision-camera';

import type { CameraPlatform } from './cameraPlatform';

export function createCameraPreview({ previewOutput, setPreviewVisible }: CameraPlatform): ComponentType {
  return function CameraPreview(): ReactNode {
    const isFocused = useIsFocused();

    useEffect(() => {
      if (!isFocused) return;
      setPreviewVisible?.(true);
      return () => setPreviewVisible?.(false);
    }, [isFocused]);

    return (
      <NativePreviewView
        style={StyleSheet.absoluteFill}
        previewOutput={previewOutput}
        resizeMode="cover"
        // On Android this is a TextureView, which is clipped and layered like any other view.
        implementationMode="compatible"
      />
    );
  };
}
