import { usePreventRemove } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ResumableZoomRefType } from 'react-native-zoom-toolkit';

import IconButton from '@/components/ui/IconButton';
import Screen from '@/components/ui/Screen';
import tw from '@/components/ui/tw';

import type { CaptureView } from './captureView';
import Filmstrip from './Filmstrip';
import VersionToggle from './VersionToggle';
import ZoomablePhoto from './ZoomablePhoto';

const ZOOM_STEP = 2;

type PhotoViewerProps = { view: CaptureView; onClose: () => void };

/** The full-screen view of a photo, with pinch, double-tap and button zoom. */
export default function PhotoViewer({ view, onClose }: PhotoViewerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const zoomRef = useRef<ResumableZoomRefType>(null);

  // The system's back action closes the viewer, not the detail screen.
  usePreventRemove(true, onClose);

  function multiplyScale(factor: number): void {
    zoomRef.current?.zoom(zoomRef.current.getState().scale * factor);
  }

  return (
    <Screen appearance="dark">
      <ZoomablePhoto view={view} zoomRef={zoomRef} />
      {/* Keeps the status bar legible over a zoomed photo. */}
      <View style={[tw`absolute inset-x-0 top-0 bg-black/80`, { height: insets.top }]} />
      <View style={tw`flex-row px-3 pt-2`}>
        <IconButton label="Close full screen" icon="close" onPress={onClose} />
        <View style={tw`flex-1`} />
        <IconButton label="Zoom out" icon="remove" onPress={() => multiplyScale(1 / ZOOM_STEP)} />
        <IconButton label="Zoom in" icon="add" onPress={() => multiplyScale(ZOOM_STEP)} />
      </View>
      <View style={tw`mb-2 mt-auto self-center`}>
        <VersionToggle view={view} />
      </View>
      <View style={[view.entries.length > 1 && tw`bg-black/80`, { paddingBottom: insets.bottom + 8 }]}>
        {view.entries.length > 1 && <Filmstrip view={view} />}
      </View>
    </Screen>
  );
}
