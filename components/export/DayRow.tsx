import dayjs from 'dayjs';
import type { ReactNode } from 'react';

import RowContent from '@/components/ui/RowContent';
import { useRuntime } from '@/hooks/useRuntime';
import { formatLocalDay } from '@/lib/format/timestamp';

/** Days are `YYYY-MM-DD`. */
type DayRowProps = { title: string; day: string; onChange: (day: string) => void };

export default function DayRow({ title, day, onChange }: DayRowProps): ReactNode {
  const { DateField } = useRuntime().services.views;
  return (
    <RowContent title={title}>
      <DateField
        accessibilityLabel={`${title} date`}
        value={dayjs(day).toDate()}
        onChange={(date) => onChange(formatLocalDay(date))}
      />
    </RowContent>
  );
}
