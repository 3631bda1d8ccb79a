import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import AppText from './AppText';
import SectionLabel from './SectionLabel';
import tw from './tw';

type GroupProps = { title?: string; footnote?: string; children: ReactNode };

/** A white card with a separator between its children. */
export default function Group({ title, footnote, children }: GroupProps): ReactNode {
  return (
    <View>
      {title !== undefined && <SectionLabel>{title}</SectionLabel>}
      <View style={tw`overflow-hidden rounded-2xl bg-white`}>
        {Children.toArray(children).map((child, index) => (
          <View key={index} style={index > 0 && tw`border-t border-gray-100`}>
            {child}
          </View>
        ))}
      </View>
      {footnote !== undefined && (
        <AppText tone="secondary" style={tw`px-4 pt-2 text-caption`}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}
