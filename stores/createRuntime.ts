import { createCameraController, type CameraController } from '@/lib/camera/cameraController';
import { createCapturesController, type CapturesController } from '@/lib/captures/capturesController';
import { subscribeToValue } from '@/lib/events/store';
import { createExportController, type ExportController } from '@/lib/export/exportController';
import { createExposureController, type ExposureController } from '@/lib/exposure/exposureController';
import { createEyepieceController, type EyepieceController } from '@/lib/eyepiece/eyepieceController';
import { createFocusController, type FocusController } from '@/lib/focus/focusController';
import { createFramePipeline } from '@/lib/frames/framePipeline';
import type { Notifier } from '@/lib/notices/notifier';
import { createPeakingController, type PeakingController } from '@/lib/peaking/peakingController';
import { createPermissionsController, type PermissionsController } from '@/lib/permissions/permissionsController';
import { createRemoteController, type RemoteController } from '@/lib/remote/remoteController';
import { createWatchController, type WatchController } from '@/lib/remote/watchController';
import type { Services } from '@/lib/services/services';
import { createSettingsController, type SettingsController } from '@/lib/settings/settingsController';
import { createShutterController, type ShutterController } from '@/lib/shutter/shutterController';
import { createFreeSpaceController, type FreeSpaceController } from '@/lib/storage/freeSpaceController';
import { createThermalController, type ThermalController } from '@/lib/thermal/thermalController';
import { createTrackingController, type TrackingController } from '@/lib/tracking/trackingController';
import { createTrapController, type TrapController } from '@/lib/trap/trapController';

import { createCameraScreenStore, type CameraScreenStore } from './cameraScreenStore';

/** Every store and controller. They live as long as the app and do not depend on React. */
export type Runtime = {
  services: Services;
  notifier: Notifier;
  settings: SettingsController;
  permissions: PermissionsController;
  camera: CameraController;
  eyepiece: EyepieceController;
  exposure: ExposureController;
  peaking: PeakingController;
  tracking: TrackingController;
  focus: FocusController;
  thermal: ThermalController;
  freeSpace: FreeSpaceController;
  captures: CapturesController;
  exporter: ExportController;
  shutter: ShutterController;
  trap: TrapController;
  remote: RemoteController;
  watch: WatchController;
  cameraScreen: CameraScreenStore;
};

/** Resolves once settings and permissions are known. Start-up recovery continues in the background. */
export async function createRuntime(services: Services, notifier: Notifier): Promise<Runtime> {
  const settings = createSettingsController({ ...services, notifier });
  const permissions = createPermissionsController({ ...services, notifier });
  await Promise.all([settings.loadSettings(), permissions.refreshStatuses()]);

  // Created before the camera, so that a system-pressure interruption is reported as heat and not as a camera error.
  const thermal = createThermalController({ ...services, notifier, settings });
  const camera = createCameraController({ ...services, notifier, settings, permissions });
  const frames = createFramePipeline(services.frameSource, notifier);
  const common = { ...services, notifier, settings, permissions, camera, frames };

  // Controllers receive each frame in the order of their creation, so Trap sees that frame's track.
  const eyepiece = createEyepieceController(common);
  const exposure = createExposureController({ ...common, eyepiece });
  const peaking = createPeakingController({ ...common, eyepiece });
  const tracking = createTrackingController({ ...common, eyepiece });
  const focus = createFocusController({ ...common, tracking });
  const freeSpace = createFreeSpaceController(common);
  const captures = createCapturesController(common);
  const exporter = createExportController({ ...common, captures });
  const shutter = createShutterController({ ...common, eyepiece, tracking, focus, thermal, freeSpace, captures });
  const trap = createTrapController({ ...common, eyepiece, tracking, focus, shutter });
  const remote = createRemoteController({ ...common, shutter });
  const watch = createWatchController({ ...common, shutter });

  const cameraScreen = createCameraScreenStore(services.appLifecycle);
  subscribeToValue(cameraScreen, (state) => state.mode === 'trap', trap.setSetupVisible);

  void captures.recoverCaptures();
  void trap.recoverSessions();
  void exporter.purgeExports();

  return {
    services,
    notifier,
    settings,
    permissions,
    camera,
    eyepiece,
    exposure,
    peaking,
    tracking,
    focus,
    thermal,
    freeSpace,
    captures,
    exporter,
    shutter,
    trap,
    remote,
    watch,
    cameraScreen,
  };
}
