import type { ReactNode } from 'react';
import { View } from 'react-native';

import tw from '@/components/ui/tw';

/** Has the size of a `CaptureRow`, so the list does not move when the record arrives. */
export default function RowSkeleton(): ReactNode {
  return (
    <View style={tw`flex-row items-center gap-3 p-2.5`}>
      <View style={tw`h-21 w-21 rounded-xl bg-gray-200`} />
      <View style={tw`gap-2.5`}>
        <View style={tw`h-3.5 w-20 rounded-full bg-gray-200`} />
        <View style={tw`h-3 w-36 rounded-full bg-gray-100`} />
      </View>
    </View>
  );
}
