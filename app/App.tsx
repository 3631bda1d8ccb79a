import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { TrueSheetProvider } from '@lodev09/react-native-true-sheet';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import ErrorBoundary from '@/components/ui/ErrorBoundary';
import ToastHost from '@/components/ui/ToastHost';
import tw from '@/components/ui/tw';
import { RuntimeContext } from '@/hooks/useRuntime';
import type { Services } from '@/lib/services/services';
import type { Runtime } from '@/stores/createRuntime';
import { startRuntimeOnce } from '@/stores/startRuntimeOnce';

import RootNavigator from './RootNavigator';
import StartFailureScreen from './StartFailureScreen';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

/** Queries read local storage, so they must run while the phone is offline. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
  });
}

type AppProps = { services: Services };

/** The entry point supplies `services` and a safe-area provider. */
export default function App({ services }: AppProps): ReactNode {
  const { notifier, pendingRuntime } = startRuntimeOnce(services);
  const [queryClient] = useState(createQueryClient);
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [hasStartFailed, setHasStartFailed] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = (runtime !== null || hasStartFailed) && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    pendingRuntime.then(setRuntime, (error) => {
      console.warn('createRuntime failed', error);
      setHasStartFailed(true);
    });
  }, [pendingRuntime]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={tw`flex-1 bg-black`}>
      <QueryClientProvider client={queryClient}>
        <TrueSheetProvider>
          {isReady && !runtime && <StartFailureScreen />}
          {isReady && runtime && (
            <RuntimeContext value={runtime}>
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
            </RuntimeContext>
          )}
          <ToastHost notifier={notifier} cameraScreen={runtime?.cameraScreen} />
        </TrueSheetProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
