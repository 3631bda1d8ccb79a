import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import Button from '@/components/ui/Button';
import tw from '@/components/ui/tw';
import type { CaptureKey } from '@/lib/captures/captureKey';
import { formatCount } from '@/lib/format/quantities';

import DeleteSheet from './DeleteSheet';

type SelectionBarProps = { keys: CaptureKey[]; onExport: () => void; onDelete: () => void };

export default function SelectionBar({ keys, onExport, onDelete }: SelectionBarProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const isEmpty = keys.length === 0;
  const countText = formatCount(keys.length, 'capture');
  return (
    <View style={tw`border-t border-gray-100 bg-white px-4 py-2`}>
      <View style={tw`flex-row gap-3`}>
        <Button
          label="Delete"
          icon="trash-outline"
          variant="destructiveSecondary"
          isDisabled={isEmpty}
          onPress={() => setIsConfirming(true)}
          style={tw`flex-1`}
        />
        <Button label="Export" icon="share-outline" isDisabled={isEmpty} onPress={onExport} style={tw`flex-1`} />
      </View>
      <DeleteSheet
        isOpen={isConfirming}
        title={`Delete ${countText}?`}
        options={[{ label: `Delete ${countText}`, keys, onConfirm: onDelete }]}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}
