import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Icon from '@/components/ui/Icon';
import tw from '@/components/ui/tw';
import { useCameraState } from '@/hooks/useCameraState';
import { useRuntime } from '@/hooks/useRuntime';

const PROBLEMS = {
  interrupted: {
    icon: 'pause-circle-outline',
    title: 'Camera paused',
    message: 'Your phone is using it for now. It resumes by itself.',
  },
  failed: {
    icon: 'alert-circle-outline',
    title: 'The camera is not working',
    message: 'Close any other app that is using it, then try again.',
  },
} as const;

/** Covers the preview while the camera is not running. */
export default function CameraStatusMessage(): ReactNode {
  const { camera } = useRuntime();
  const status = useCameraState((state) => state.status);
  if (status === 'running') return null;

  if (status === 'off' || status === 'starting') {
    return (
      <View style={tw`absolute inset-0 items-center justify-center gap-3 bg-black/80`}>
        <ActivityIndicator size="large" color={tw.color('emerald-400')} />
        <AppText tone="secondary">Starting the camera…</AppText>
      </View>
    );
  }

  const { icon, title, message } = PROBLEMS[status];
  return (
    <View role="alert" style={tw`absolute inset-0 items-center justify-center gap-1.5 bg-black px-6`}>
      <Icon name={icon} size={36} color="gray-300" />
      <AppText role="heading" style={tw`text-center text-lg font-bold`}>
        {title}
      </AppText>
      <AppText tone="secondary" style={tw`max-w-64 text-center text-sm`}>
        {message}
      </AppText>
      <Button label="Retry" onPress={camera.restartSession} style={tw`mt-1.5 px-10`} />
    </View>
  );
}
