import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import tw from '@/components/ui/tw';
import { useRuntime } from '@/hooks/useRuntime';
import { useTrapState } from '@/hooks/useTrapState';

type ClipPlayerProps = { uri: string; onEnd: () => void; onError: () => void };

/** Plays from the moment it mounts. Playback takes the audio session on iOS, so Trap pauses until it unmounts. */
export default function ClipPlayer({ uri, onEnd, onError }: ClipPlayerProps): ReactNode {
  const { trap } = useRuntime();
  const player = useVideoPlayer(uri);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const isTrapArmed = useTrapState((state) => state.session !== null);
  // Android's full-screen player is another activity. It would put the app in the background, which stops Trap.
  const allowsFullScreen = Platform.OS !== 'android' || !isTrapArmed;

  useEffect(() => {
    const resumeTrap = trap.pauseForPlayback();
    player.play();
    return resumeTrap;
  }, [trap, player]);

  useEventListener(player, 'playToEnd', () => {
    if (!isFullScreen) onEnd();
  });
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });

  return (
    <VideoView
      accessibilityLabel="Clip player"
      player={player}
      nativeControls
      contentFit="contain"
      fullscreenOptions={{ enable: allowsFullScreen }}
      onFullscreenEnter={() => setIsFullScreen(true)}
      onFullscreenExit={() => setIsFullScreen(false)}
      style={tw`h-full w-full bg-black`}
    />
  );
}
