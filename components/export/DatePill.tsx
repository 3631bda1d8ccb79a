import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/ui/AppText';
import tw from '@/components/ui/tw';
import { formatLongDate } from '@/lib/format/dateLabels';

type DatePillProps = { date: Date };

/** The face of a date field whose picker opens in a dialog. */
export default function DatePill({ date }: DatePillProps): ReactNode {
  return (
    <View style={tw`rounded-xl bg-emerald-50 px-3 py-1.5`}>
      <AppText tone="accent" style={tw`font-semibold tabular-nums`}>
        {formatLongDate(date)}
      </AppText>
    </View>
  );
}
