import type { ReactNode } from 'react';
import { View } from 'react-native';

import RemoteChip from '@/components/remote/RemoteChip';
import tw from '@/components/ui/tw';

import ExposureChip from './ExposureChip';
import PrerollChip from './PrerollChip';
import ThermalChip from './ThermalChip';

export default function StatusRow(): ReactNode {
  return (
    <View style={tw`min-h-12 flex-row flex-wrap items-center gap-x-1 px-3`}>
      <PrerollChip />
      <ThermalChip />
      <RemoteChip />
      <View style={tw`ml-auto`}>
        <ExposureChip />
      </View>
    </View>
  );
}
