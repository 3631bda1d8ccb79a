import { createCenteredRect, FULL_FRAME, intersectRects } from '@/lib/geometry/rect';
import { clampValue } from '@/lib/geometry/scalar';
import type { FocusControl } from '@/lib/services/focusControl';

import type { InteropSession } from './interopSession';

/** In frame space. Small enough to exclude the background of a small bird. */
const FOCUS_REGION_SIZE = { width: 0.12, height: 0.09 };

/** Avoids VisionCamera's `focusTo`, because an AF-only request resets the exposure and white balance regions. */
export function createAndroidFocusControl(session: InteropSession): FocusControl {
  const { maxFocusDiopters, supportsAutofocus, supportsFocusRegion } = session.characteristics;

  return {
    focusAtPoint(point) {
      const region = intersectRects(createCenteredRect(point, FOCUS_REGION_SIZE), FULL_FRAME);
      const focusRegion = supportsFocusRegion ? session.mapRegionToSensor(region) : undefined;
      return session.updateControls({ focusRegion, focusDiopters: undefined, isAutofocusPaused: false });
    },
    holdFocus() {
      const focusDiopters = maxFocusDiopters === undefined ? undefined : session.getCaptureState().focusDiopters;
      return session.updateControls({ focusDiopters, isAutofocusPaused: supportsAutofocus });
    },
    async setLensPosition(lensPosition) {
      if (maxFocusDiopters === undefined) throw new Error('setLensPosition requires supportsManualFocus');
      await session.updateControls({ focusDiopters: (1 - lensPosition) * maxFocusDiopters });
    },
    getLensPosition() {
      const { focusDiopters } = session.getCaptureState();
      if (maxFocusDiopters === undefined || focusDiopters === undefined) return null;
      return clampValue(1 - focusDiopters / maxFocusDiopters, 0, 1);
    },
  };
}
