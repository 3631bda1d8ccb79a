import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import RowContent, { type RowContentProps } from './RowContent';
import Touchable from './Touchable';
import tw from './tw';

type RowProps = Omit<RowContentProps, 'children'> & { value?: string; onPress: () => void };

/** A row that opens another screen. */
export default function Row({ value, onPress, ...contentProps }: RowProps): ReactNode {
  return (
    <Touchable aria-label={value ? `${contentProps.title}, ${value}` : contentProps.title} onPress={() => onPress()}>
      <RowContent {...contentProps}>
        <View style={tw`-mr-1 flex-row items-center gap-0.5`}>
          {value !== undefined && <AppText tone="secondary">{value}</AppText>}
          <Icon name="chevron-forward" size={20} color="gray-400" />
        </View>
      </RowContent>
    </Touchable>
  );
}
