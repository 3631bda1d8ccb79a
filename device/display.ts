import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

import type { Display } from '@/lib/services/display';

/** Some Android phones turn the panel off at 0. */
const DIMMED_BRIGHTNESS = 0.01;

export function createDisplay(): Display {
  const runSerially = pLimit(1);
  let userBrightness: number | null = null;

  async function dimDisplay(): Promise<void> {
    userBrightness ??= await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(DIMMED_BRIGHTNESS);
  }

  async function restoreBrightness(): Promise<void> {
    if (userBrightness === null) return;
    // Android overrides the brightness for this window only, whereas iOS changes the system value.
    if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
    else await Brightness.setBrightnessAsync(userBrightness);
    userBrightness = null;
  }

  return {
    setKeepAwake: (isKeptAwake) => (isKeptAwake ? activateKeepAwakeAsync() : deactivateKeepAwake()),
    setDimmed: (isDimmed) => runSerially(isDimmed ? dimDisplay : restoreBrightness),
  };
}
