import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import pLimit from 'p-limit';
import { AppState, Platform } from 'react-native';

import type { Display } from '@/lib/services/display';

/** Some Android phones turn the panel off at 0. */
const DIMMED_BRIGHTNESS = 0.01;

async function setKeepAwake(isKeptAwake: boolean): Promise<void> {
  // Android cannot release the lock of a destroyed activity, and ignores an activation while that lock is held.
  await deactivateKeepAwake();
  if (isKeptAwake) await activateKeepAwakeAsync();
}

/** Android overrides the brightness for this window only. */
function setWindowDimmed(isDimmed: boolean): Promise<void> {
  return isDimmed ? Brightness.setBrightnessAsync(DIMMED_BRIGHTNESS) : Brightness.restoreSystemBrightnessAsync();
}

/** iOS changes the brightness for every app, so it is restored as soon as this one stops being active. */
function createSystemDimmer(): Display['setDimmed'] {
  const runSerially = pLimit(1);
  let isDimmingRequested = false;
  let userBrightness: number | null = null;

  async function applyBrightness(): Promise<void> {
    if (isDimmingRequested && AppState.currentState === 'active') {
      userBrightness ??= await Brightness.getBrightnessAsync();
      await Brightness.setBrightnessAsync(DIMMED_BRIGHTNESS);
    } else if (userBrightness !== null) {
      await Brightness.setBrightnessAsync(userBrightness);
      // iOS may ignore a change from the background, so the value is kept until it has been set while active.
      if (AppState.currentState === 'active') userBrightness = null;
    }
  }

  AppState.addEventListener('change', () => {
    runSerially(applyBrightness).catch((error) => console.warn('applyBrightness failed', error));
  });

  return (isDimmed) => {
    isDimmingRequested = isDimmed;
    return runSerially(applyBrightness);
  };
}

export function createDisplay(): Display {
  return { setKeepAwake, setDimmed: Platform.OS === 'android' ? setWindowDimmed : createSystemDimmer() };
}
