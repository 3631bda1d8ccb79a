import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import App from '@/app/App';
import { createDeviceServices } from '@/device/createDeviceServices';

const services = createDeviceServices();

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => createElement(SafeAreaProvider, null, createElement(App, { services })));
