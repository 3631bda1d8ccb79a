import type { ReactNode } from 'react';

import AppText from './AppText';
import Button from './Button';
import Sheet from './Sheet';
import tw from './tw';

type ConfirmSheetProps = {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
};

/** Asks before a destructive action. */
export default function ConfirmSheet(props: ConfirmSheetProps): ReactNode {
  const { isOpen, title, message, confirmLabel, isBusy, onConfirm, onClose } = props;
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <AppText style={tw`px-1.5 pb-2 text-gray-600`}>{message}</AppText>
      <Button label={confirmLabel} variant="destructive" isBusy={isBusy} onPress={onConfirm} />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
