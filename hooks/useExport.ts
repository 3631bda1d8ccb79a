import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { ExportScope } from '@/lib/export/exportController';
import type { ExportOptions } from '@/lib/export/writeExportFile';
import { formatCount } from '@/lib/format/quantities';

import { useRuntime } from './useRuntime';

type ExportRequest = Omit<ExportOptions, 'onProgress'> & { scope: ExportScope };

type ExportTask = {
  /** The completed fraction, or `null` while no export runs. */
  progress: number | null;
  hasFailed: boolean;
  startExport: (request: ExportRequest) => void;
};

export function useExport(onExported: () => void): ExportTask {
  const { exporter, notifier } = useRuntime();
  const [progress, setProgress] = useState(0);
  const { mutate, isPending, isError } = useMutation({
    mutationFn: ({ scope, ...options }: ExportRequest) =>
      exporter.exportRecords(scope, { ...options, onProgress: setProgress }),
    onMutate: () => setProgress(0),
    onSuccess({ unreadableCount }) {
      if (unreadableCount === 0) return;
      notifier.showNotice('warning', `The export leaves out ${formatCount(unreadableCount, 'unreadable record')}.`);
    },
    onError: (error) => console.warn('exportRecords failed', error),
  });
  return {
    progress: isPending ? progress : null,
    hasFailed: isError,
    startExport: (request) => mutate(request, { onSuccess: onExported }),
  };
}
