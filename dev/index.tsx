import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

async function startDevApp(): Promise<void> {
  // react-native-skia reads global.CanvasKit when it is imported, so the app is imported after CanvasKit has loaded.
  await LoadSkiaWeb({ locateFile: (fileName: string) => `/canvaskit/${fileName}` });
  const { createSimulatedPhone } = await import('./simulatedPhone');
  const { default: DevApp } = await import('./DevApp');

  const phone = await createSimulatedPhone();
  // Playwright and the browser console reach the control panel's stores through `window.phone`.
  Object.assign(window, { phone });
  registerRootComponent(() => <DevApp phone={phone} />);
}

void startDevApp();
