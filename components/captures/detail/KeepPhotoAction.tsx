import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import DeleteSheet from '@/components/captures/DeleteSheet';
import { formatCount } from '@/lib/format/quantities';

import ActionCard from './ActionCard';
import type { CaptureView } from './captureView';

type KeepPhotoActionProps = { view: CaptureView };

export default function KeepPhotoAction({ view }: KeepPhotoActionProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const otherKeys = view.entries.filter((entry) => entry !== view.entry).map((entry) => entry.key);
  return (
    <View>
      <ActionCard
        icon="checkmark-done"
        label={`Keep this photo, delete the other ${otherKeys.length === 1 ? 'one' : otherKeys.length}`}
        onPress={() => setIsConfirming(true)}
      />
      <DeleteSheet
        isOpen={isConfirming}
        title="Keep only this photo?"
        subject="the rest of this burst"
        options={[{ label: `Delete ${formatCount(otherKeys.length, 'other photo')}`, keys: otherKeys }]}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}
