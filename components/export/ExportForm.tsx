import { useState, type ReactNode } from 'react';

import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import Group from '@/components/ui/Group';
import ToggleRow from '@/components/ui/ToggleRow';
import { useFullDayRange, useKeysInScope } from '@/hooks/useCaptureQueries';
import { useExport } from '@/hooks/useExport';
import { useToday } from '@/hooks/useToday';
import type { DayRange } from '@/lib/captures/captureIndex';
import type { GroupKey } from '@/lib/captures/captureKey';
import type { ExportScope } from '@/lib/export/exportController';
import type { ExportFormat } from '@/lib/export/exportFormats';
import { formatCount } from '@/lib/format/quantities';

import DayRow from './DayRow';
import LabelledSegments from './LabelledSegments';

const FORMAT_SEGMENTS = [
  { value: 'csv', label: 'CSV' },
  { value: 'json', label: 'JSON' },
] as const;

function getButtonLabel(recordCount: number | undefined, progress: number | null, hasCaptures: boolean): string {
  if (progress !== null) return `Exporting… ${Math.round(progress * 100)}%`;
  if (!hasCaptures) return 'No captures to export yet';
  if (recordCount === undefined) return 'Export';
  return recordCount === 0 ? 'No records in these dates' : `Export ${formatCount(recordCount, 'record')}`;
}

type ExportFormProps = { selection: GroupKey[]; onExported: () => void };

export default function ExportForm({ selection, onExported }: ExportFormProps): ReactNode {
  const hasSelection = selection.length > 0;
  const [format, setFormat] = useState<ExportFormat>('csv');
  const [scopeType, setScopeType] = useState<ExportScope['type']>(hasSelection ? 'selection' : 'range');
  const [chosenRange, setChosenRange] = useState<DayRange | null>(null);
  const [includeFileNames, setIncludeFileNames] = useState(true);
  const { progress, hasFailed, startExport } = useExport(onExported);

  const today = useToday();
  const { data: fullRange } = useFullDayRange();
  const range = chosenRange ?? fullRange ?? { from: today, to: today };
  const scope: ExportScope =
    scopeType === 'range' ? { type: 'range', range } : { type: 'selection', groupKeys: selection };
  const { data: keys, isError: hasCountFailed, refetch } = useKeysInScope(scope);

  // Moving one end past the other moves both, so the range is never inverted.
  const setFromDay = (from: string): void => setChosenRange({ from, to: from > range.to ? from : range.to });
  const setToDay = (to: string): void => setChosenRange({ from: to < range.from ? to : range.from, to });

  return (
    <>
      <LabelledSegments label="Format" segments={FORMAT_SEGMENTS} value={format} onChange={setFormat} />
      <LabelledSegments
        label="Captures"
        segments={[
          { value: 'selection', label: 'Selection', isDisabled: !hasSelection },
          { value: 'range', label: 'Date range' },
        ]}
        value={scopeType}
        onChange={setScopeType}
      />
      <Group footnote="Dates, notes and locations. Photos and clips stay on your phone.">
        {scopeType === 'range' && <DayRow title="From" day={range.from} onChange={setFromDay} />}
        {scopeType === 'range' && <DayRow title="To" day={range.to} onChange={setToDay} />}
        <ToggleRow title="Include file names" isOn={includeFileNames} onChange={setIncludeFileNames} />
      </Group>
      {hasCountFailed && (
        <Banner
          icon="alert-circle"
          message="Your records could not be read."
          action={{ label: 'Try again', onPress: refetch }}
        />
      )}
      {hasFailed && (
        <Banner
          icon="alert-circle"
          message="The export failed. Your records are safe: free some storage and try again."
        />
      )}
      <Button
        label={getButtonLabel(keys?.length, progress, fullRange !== null)}
        icon="share-outline"
        isDisabled={!keys?.length}
        isBusy={progress !== null}
        onPress={() => startExport({ scope, format, includeFileNames })}
      />
    </>
  );
}
