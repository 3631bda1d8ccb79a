import type { ComponentType, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { NativePreviewView, type CameraPreviewOutput } from 'react-native-vision-camera';

export function createCameraPreview(previewOutput: CameraPreviewOutput): ComponentType {
  return function CameraPreview(): ReactNode {
    return (
      <NativePreviewView
        style={StyleSheet.absoluteFill}
        previewOutput={previewOutput}
        resizeMode="cover"
        // On Android this is a TextureView, which keeps its surface while another tab hides it.
        implementationMode="compatible"
      />
    );
  };
}
