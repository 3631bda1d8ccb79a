import { useState, type ReactNode } from 'react';

import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Sheet from '@/components/ui/Sheet';
import tw from '@/components/ui/tw';
import { useRuntime } from '@/hooks/useRuntime';
import type { CaptureKey } from '@/lib/captures/captureKey';

export type DeleteOption = { label: string; keys: CaptureKey[]; onConfirm?: () => void };

type DeleteSheetProps = {
  isOpen: boolean;
  title: string;
  /** Completes "This removes … from Eyering". */
  subject?: string;
  options: DeleteOption[];
  onClose: () => void;
};

/** Asks which of `options` to delete. Deleting can unmount this component, so it starts once the sheet is hidden. */
export default function DeleteSheet(props: DeleteSheetProps): ReactNode {
  const { isOpen, title, subject = 'the files and records', options, onClose } = props;
  const { captures, freeSpace, notifier } = useRuntime();
  const [confirmedOption, setConfirmedOption] = useState<DeleteOption | null>(null);

  function confirmOption(option: DeleteOption): void {
    setConfirmedOption(option);
    onClose();
  }

  function deleteConfirmedOption(): void {
    if (confirmedOption === null) return;
    setConfirmedOption(null);
    captures
      .deleteCaptures(confirmedOption.keys)
      .then(freeSpace.refreshFreeSpace)
      .catch((error) => notifier.showError('Could not finish deleting. Try again, or restart Eyering.', error));
    confirmedOption.onConfirm?.();
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose} onHidden={deleteConfirmedOption}>
      <AppText style={tw`px-1.5 pb-2 text-gray-600`}>
        This removes {subject} from Eyering, and cannot be undone. Any copies in your photo library remain.
      </AppText>
      {options.map((option, index) => (
        <Button
          key={option.label}
          label={option.label}
          variant={index === 0 ? 'destructive' : 'destructiveSecondary'}
          onPress={() => confirmOption(option)}
        />
      ))}
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
