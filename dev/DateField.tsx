import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import DatePill from '@/components/export/DatePill';
import tw from '@/components/ui/tw';
import { formatLocalDay } from '@/lib/format/timestamp';
import type { DateFieldProps } from '@/lib/services/nativeViews';

/** The browser's date input, transparent, over the pill that Android shows. */
export default function DateField({ accessibilityLabel, value, onChange }: DateFieldProps): ReactNode {
  return (
    <View style={tw`min-h-12 justify-center`}>
      <DatePill date={value} />
      <input
        type="date"
        aria-label={accessibilityLabel}
        value={formatLocalDay(value)}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={({ target }) => {
          if (target.value !== '') onChange(dayjs(target.value).toDate());
        }}
        style={{ position: 'absolute', inset: 0, width: '100%', opacity: 0, cursor: 'pointer' }}
      />
    </View>
  );
}
