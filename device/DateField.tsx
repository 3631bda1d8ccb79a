import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import DatePill from '@/components/export/DatePill';
import Touchable from '@/components/ui/Touchable';
import tw from '@/components/ui/tw';
import { formatLongDate } from '@/lib/format/dateLabels';
import type { DateFieldProps } from '@/lib/services/nativeViews';

/** iOS has an inline field that opens its own calendar. Android has only a dialog. */
export default function DateField({ accessibilityLabel, value, onChange }: DateFieldProps): ReactNode {
  const pickerProps = {
    value,
    mode: 'date' as const,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  };

  if (Platform.OS === 'android') {
    return (
      <Touchable
        aria-label={`${accessibilityLabel}, ${formatLongDate(value)}`}
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      >
        <DatePill date={value} />
      </Touchable>
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={accessibilityLabel}
      display="compact"
      themeVariant="light"
      accentColor={tw.color('emerald-700')}
    />
  );
}
