import type { ReactNode } from 'react';

import AppText from './AppText';
import tw from './tw';

type SectionLabelProps = { children: string };

export default function SectionLabel({ children }: SectionLabelProps): ReactNode {
  return (
    <AppText role="heading" tone="secondary" style={tw`px-4 pb-2 text-xs font-medium uppercase tracking-wide`}>
      {children}
    </AppText>
  );
}
