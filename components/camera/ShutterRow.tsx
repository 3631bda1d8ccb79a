import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';

import LastCaptureButton from '@/components/captures/LastCaptureButton';
import tw from '@/components/ui/tw';
import { useClipStartMs } from '@/hooks/useClipStartMs';
import { useRuntime } from '@/hooks/useRuntime';

import CameraButton from './CameraButton';
import ShutterButton from './ShutterButton';
import UprightView from './UprightView';

export default function ShutterRow(): ReactNode {
  const { shutter } = useRuntime();
  const isTimerEnabled = useStore(shutter.store, (state) => state.isTimerEnabled);
  const isRecording = useClipStartMs() !== null;
  const isSaving = useStore(shutter.store, (state) => state.pendingSaveCount > 0);

  return (
    <View style={tw`flex-row items-center justify-between px-7 pb-2`}>
      <UprightView>
        <LastCaptureButton />
        {isSaving && !isRecording && (
          <View style={tw`pointer-events-none absolute inset-0 justify-center rounded-xl bg-black/60`}>
            <ActivityIndicator aria-label="Saving" color="white" />
          </View>
        )}
      </UprightView>
      <ShutterButton />
      <View style={tw`w-13`}>
        <CameraButton
          label="2 second timer"
          face={isTimerEnabled ? { text: '2 s' } : { icon: 'timer-outline' }}
          isOn={isTimerEnabled}
          isDisabled={isRecording}
          onPress={() => shutter.setTimerEnabled(!isTimerEnabled)}
        />
      </View>
    </View>
  );
}
