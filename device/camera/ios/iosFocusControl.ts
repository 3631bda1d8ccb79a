import type { CameraController, FocusOptions, MeteringPoint } from 'react-native-vision-camera';

import type { FocusControl } from '@/lib/services/focusControl';

import { CONTINUOUS_METERING, createMeteringPoint } from './meteringPoint';

const CONTINUOUS_AUTOFOCUS: FocusOptions = { ...CONTINUOUS_METERING, modes: ['AF'] };

export function createIosFocusControl(controller: CameraController): FocusControl {
  const { supportsFocusMetering, supportsFocusLocking } = controller.device;
  let autofocusPoint: MeteringPoint | null = null;

  /**
   * Locking the lens does not cancel a pending `focusTo`, which restores continuous autofocus when it completes. This
   * replaces it with a request that ends in the locked mode.
   */
  function cancelAutofocus(): void {
    if (autofocusPoint === null) return;
    // The replacement times out when the lens does not move, so its outcome is ignored.
    void Promise.allSettled([controller.focusTo(autofocusPoint, { ...CONTINUOUS_AUTOFOCUS, adaptiveness: 'locked' })]);
    autofocusPoint = null;
  }

  return {
    async focusAtPoint(point) {
      if (!supportsFocusMetering) return;
      autofocusPoint = createMeteringPoint(point);
      await controller.focusTo(autofocusPoint, CONTINUOUS_AUTOFOCUS);
    },
    async holdFocus() {
      if (!supportsFocusLocking) return;
      cancelAutofocus();
      await controller.lockCurrentFocus();
    },
    async setLensPosition(lensPosition) {
      // VisionCamera does not check this, and AVFoundation would terminate the app.
      if (!supportsFocusLocking) throw new Error('setLensPosition requires supportsManualFocus');
      cancelAutofocus();
      await controller.setFocusLocked(lensPosition);
    },
    getLensPosition: () => (supportsFocusLocking ? controller.lensPosition : null),
  };
}
