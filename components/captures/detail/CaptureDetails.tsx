import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import CameraActivityBar from '@/components/navigation/CameraActivityBar';
import { AppearanceContext } from '@/components/ui/appearance';
import Banner from '@/components/ui/Banner';
import Group from '@/components/ui/Group';
import Screen from '@/components/ui/Screen';
import tw from '@/components/ui/tw';

import type { CaptureView } from './captureView';
import DetailHeader from './DetailHeader';
import ExposureCard from './ExposureCard';
import Filmstrip from './Filmstrip';
import KeepPhotoAction from './KeepPhotoAction';
import LibraryStatus from './LibraryStatus';
import LocationRow from './LocationRow';
import MediaPreview from './MediaPreview';
import NoteRow from './NoteRow';

/** Shares of the screen height. A burst needs room for its filmstrip and one more action. */
const PREVIEW_HEIGHT_RATIO = { single: 0.52, burst: 0.4 };

type CaptureDetailsProps = { view: CaptureView; onExpand: () => void };

export default function CaptureDetails({ view, onExpand }: CaptureDetailsProps): ReactNode {
  const { entry, entries } = view;
  const insets = useSafeAreaInsets();
  const isBurst = entries.length > 1;
  const previewHeight = Math.round(useSafeAreaFrame().height * PREVIEW_HEIGHT_RATIO[isBurst ? 'burst' : 'single']);

  return (
    <Screen>
      <DetailHeader view={view} />
      <CameraActivityBar />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ paddingBottom: insets.bottom + 12 }}>
        <AppearanceContext value="dark">
          <View style={[tw`bg-gray-900`, { height: previewHeight }]}>
            <MediaPreview view={view} onExpand={onExpand} />
          </View>
        </AppearanceContext>
        {isBurst && <Filmstrip view={view} />}
        <View style={tw`gap-2.5 px-4 ${isBurst ? 'pt-2' : 'pt-4'}`}>
          {entry.isRecordReadable ? (
            <>
              <Group>
                <NoteRow entry={entry} isBurst={isBurst} />
                <LocationRow entry={entry} isBurst={isBurst} />
              </Group>
              <ExposureCard capture={entry.capture} />
            </>
          ) : (
            <Banner
              icon="alert-circle"
              message="This capture’s note and details could not be read. They are left as they are, and you can still share or delete it."
            />
          )}
          {isBurst && entry.hasMediaFile && <KeepPhotoAction view={view} />}
          {entry.isRecordReadable && entry.hasMediaFile && <LibraryStatus entry={entry} />}
        </View>
      </ScrollView>
    </Screen>
  );
}
