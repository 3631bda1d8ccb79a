import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import CaptureDetails from '@/components/captures/detail/CaptureDetails';
import type { PhotoVersion } from '@/components/captures/detail/captureView';
import PhotoViewer from '@/components/captures/detail/PhotoViewer';
import EmptyState from '@/components/ui/EmptyState';
import StackScreen from '@/components/ui/StackScreen';
import tw from '@/components/ui/tw';
import type { StackRoutes } from '@/hooks/useAppNavigation';
import { useCaptureGroup } from '@/hooks/useCaptureQueries';
import { getGroupKey } from '@/lib/captures/captureKey';

type CaptureDetailScreenProps = NativeStackScreenProps<StackRoutes, 'CaptureDetail'>;

export default function CaptureDetailScreen({ navigation, route }: CaptureDetailScreenProps): ReactNode {
  const { captureKey } = route.params;
  const { data: entries = [], status, refetch } = useCaptureGroup(getGroupKey(captureKey));
  const [version, selectVersion] = useState<PhotoVersion>('corrected');
  const [isFullScreen, setIsFullScreen] = useState(false);
  // After one frame of a burst is deleted, the next one is shown.
  const entry = entries.find(({ key }) => key >= captureKey) ?? entries.at(-1);

  // From iOS 26 the swipe back starts anywhere on the screen, so it would take over the panning of a zoomed photo.
  useEffect(() => navigation.setOptions({ gestureEnabled: !isFullScreen }), [navigation, isFullScreen]);

  if (entry === undefined) {
    return (
      <StackScreen title="Capture">
        {status === 'pending' && <ActivityIndicator aria-label="Loading capture" style={tw`mt-24`} />}
        {status === 'success' && <EmptyState icon="trash-outline" title="This capture has been deleted" />}
        {status === 'error' && (
          <EmptyState
            icon="alert-circle-outline"
            title="This capture could not be read"
            message="Nothing has been deleted."
            action={{ label: 'Try again', onPress: refetch }}
          />
        )}
      </StackScreen>
    );
  }

  const selectEntry = (key: string): void => navigation.setParams({ captureKey: key });
  const view = { entries, entry, version, selectEntry, selectVersion };
  return isFullScreen ? (
    <PhotoViewer view={view} onClose={() => setIsFullScreen(false)} />
  ) : (
    <CaptureDetails view={view} onExpand={() => setIsFullScreen(true)} />
  );
}
