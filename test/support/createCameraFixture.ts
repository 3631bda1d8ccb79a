import { createFakeAppLifecycle } from '@/dev/fakes/fakeAppLifecycle';
import { createFakePermissions } from '@/dev/fakes/fakePermissions';
import { createMemoryFileSystem } from '@/dev/fakes/memoryFileSystem';
import { createMemoryKeyValueStore } from '@/dev/fakes/memoryKeyValueStore';
import { createCameraController } from '@/lib/camera/cameraController';
import { waitForState } from '@/lib/events/store';
import { createFramePipeline } from '@/lib/frames/framePipeline';
import { createNotifier } from '@/lib/notices/notifier';
import { createPermissionsController } from '@/lib/permissions/permissionsController';
import { createSettingsController } from '@/lib/settings/settingsController';
import { createFakeCamera } from '@/test/fakes/fakeCamera';

/** A running `CameraController` on fakes. The result has the keys that other controllers take as dependencies. */
export async function createCameraFixture({ settings: initialSettings = {}, ...cameraOptions } = {}) {
  const notifier = createNotifier();
  const notices = [];
  notifier.addNoticeListener((notice) => notices.push(notice));

  const fileSystem = createMemoryFileSystem();
  const fakeCamera = createFakeCamera({ fileSystem, ...cameraOptions });
  const fakePermissions = createFakePermissions('granted', jest.fn());
  const services = {
    ...fakeCamera.services,
    fileSystem,
    keyValueStore: createMemoryKeyValueStore(),
    appLifecycle: createFakeAppLifecycle(),
    notifier,
  };

  const settings = createSettingsController(services);
  settings.updateSettings(initialSettings);
  const permissions = createPermissionsController({ ...services, permissions: fakePermissions });
  await permissions.refreshStatuses();
  const camera = createCameraController({ ...services, settings, permissions });
  const releaseLease = camera.acquireLease();
  await waitForState(camera.store, (state) => state.status === 'running');

  const frames = createFramePipeline(services.frameSource, notifier);
  return { ...services, settings, permissions, camera, frames, notices, fakeCamera, fakePermissions, releaseLease };
}
