import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppNavigation } from '@/hooks/useAppNavigation';

import AppText from './AppText';
import IconButton from './IconButton';
import Screen from './Screen';
import tw from './tw';

type StackScreenProps = { title: string; children: ReactNode };

/** A screen pushed over the tabs: a Back button, a centred title and a scrolling column of groups. */
export default function StackScreen({ title, children }: StackScreenProps): ReactNode {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <View style={tw`min-h-14 flex-row items-center px-3.5`}>
        <IconButton label="Back" icon="chevron-back" onPress={navigation.goBack} />
        <AppText role="heading" style={tw`mr-12 flex-1 text-center text-lg font-bold`}>
          {title}
        </AppText>
      </View>
      <ScrollView contentContainerStyle={[tw`gap-5 px-4 pt-3`, { paddingBottom: insets.bottom + 24 }]}>
        {children}
      </ScrollView>
    </Screen>
  );
}
