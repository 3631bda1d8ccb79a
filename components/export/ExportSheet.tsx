import type { ReactNode } from 'react';

import Sheet from '@/components/ui/Sheet';
import type { GroupKey } from '@/lib/captures/captureKey';

import ExportForm from './ExportForm';

type ExportSheetProps = { isOpen: boolean; selection?: GroupKey[]; onClose: () => void };

export default function ExportSheet({ isOpen, selection = [], onClose }: ExportSheetProps): ReactNode {
  return (
    <Sheet title="Export records" isOpen={isOpen} onClose={onClose}>
      <ExportForm selection={selection} onExported={onClose} />
    </Sheet>
  );
}
