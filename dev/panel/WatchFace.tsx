import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import AppText from '@/components/ui/AppText';
import Touchable from '@/components/ui/Touchable';
import tw from '@/components/ui/tw';
import type { FakeWatch } from '@/dev/fakes/fakeWatch';

import { WATCH_STATUS_TEXT } from './watchStatusText';

type WatchFaceProps = { watch: FakeWatch };

export default function WatchFace({ watch }: WatchFaceProps): ReactNode {
  const { status, isRecording } = useStore(watch.store);
  const { label, color } = WATCH_STATUS_TEXT[isRecording && status === 'ready' ? 'recording' : status];
  return (
    <View style={tw`mx-auto mt-2 h-56 w-48 items-center justify-center gap-3.5 rounded-[44px] bg-black`}>
      <AppText role="status" aria-label="Watch status" style={tw`text-sm font-semibold text-${color}`}>
        {label}
      </AppText>
      <Touchable
        aria-label="Tap watch shutter"
        onPress={() => watch.sendCommand('shutter')}
        style={tw`h-18 w-18 rounded-full border-4 border-emerald-400 p-1`}
      >
        <View style={tw`flex-1 rounded-full bg-white`} />
      </Touchable>
      <Touchable
        aria-label={isRecording ? 'Tap watch stop' : 'Tap watch record'}
        onPress={() => watch.sendCommand(isRecording ? 'stop' : 'record')}
        style={tw`w-31 flex-row items-center gap-2 rounded-full bg-gray-800`}
      >
        <View style={tw`h-2.5 w-2.5 bg-red-500 ${isRecording ? 'rounded-sm' : 'rounded-full'}`} />
        <AppText style={tw`text-sm font-semibold text-white`}>{isRecording ? 'Stop' : 'Record'}</AppText>
      </Touchable>
    </View>
  );
}
