import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import LibraryBanner from '@/components/captures/LibraryBanner';
import tw from '@/components/ui/tw';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';
import { isCorrectionDue } from '@/lib/captures/correctCapture';
import type { CaptureEntry } from '@/lib/captures/readGroup';

import ActionCard from './ActionCard';
import StatusLine from './StatusLine';

type LibraryStatusProps = { entry: CaptureEntry };

/** Reports fringe correction and the photo library copy, and offers to save a capture that has no copy. */
export default function LibraryStatus({ entry: { key, capture } }: LibraryStatusProps): ReactNode {
  const { captures, permissions, notifier } = useRuntime();
  const isQueued = useStore(captures.store, (state) => state.processingKeys.includes(key));
  const hasAccess = useStore(permissions.store, (state) => state.photoLibrary === 'granted');
  const needsCorrection = useSettings((settings) => isCorrectionDue(capture, settings));

  async function saveToLibrary(): Promise<void> {
    await permissions.requestPermission('photoLibrary');
    if (permissions.store.getState().photoLibrary !== 'granted') {
      notifier.showNotice('warning', 'Allow photo library access in your phone’s settings, then try again.');
      return;
    }
    await captures
      .saveToLibrary(key)
      .catch((error) => notifier.showError('Could not save to your photo library. Try again.', error));
  }

  function renderCopyStatus(): ReactNode {
    if (capture.savedToLibrary) return <StatusLine icon="checkmark-circle" text="Saved to your photo library" />;
    if (isQueued && hasAccess) {
      const text = needsCorrection ? 'This photo is still being corrected…' : 'Saving to your photo library…';
      return <StatusLine icon="time" text={text} />;
    }
    return (
      <View style={tw`gap-2.5`}>
        <ActionCard icon="download-outline" label="Save to photo library" onPress={saveToLibrary} />
        <LibraryBanner />
      </View>
    );
  }

  return (
    <View style={tw`gap-1`}>
      {renderCopyStatus()}
      {capture.correctionState === 'skipped' && (
        <StatusLine icon="color-filter" text="Left unchanged by colour-fringe correction" />
      )}
    </View>
  );
}
