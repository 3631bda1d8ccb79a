import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '@/lib/events/store';
import type { Notifier } from '@/lib/notices/notifier';
import type { AppLifecycle } from '@/lib/services/appLifecycle';
import {
  PERMISSION_NAMES,
  type PermissionName,
  type Permissions,
  type PermissionStatus,
} from '@/lib/services/permissions';

export type PermissionsState = Record<PermissionName, PermissionStatus>;

export type PermissionsController = {
  store: ReadonlyStore<PermissionsState>;
  refreshStatuses: () => Promise<void>;
  requestPermission: (name: PermissionName) => Promise<void>;
  openSystemSettings: () => void;
};

type Dependencies = { permissions: Permissions; appLifecycle: AppLifecycle; notifier: Notifier };

export function createPermissionsController({
  permissions,
  appLifecycle,
  notifier,
}: Dependencies): PermissionsController {
  const store = createStore<PermissionsState>(() => ({
    camera: 'undetermined',
    microphone: 'undetermined',
    photoLibrary: 'undetermined',
    location: 'undetermined',
  }));

  async function storeStatus(name: PermissionName, pendingStatus: Promise<PermissionStatus>): Promise<void> {
    try {
      store.setState({ [name]: await pendingStatus });
    } catch (error) {
      notifier.showError('Eyering could not check its access. Try again.', error);
    }
  }

  async function refreshStatuses(): Promise<void> {
    await Promise.all(PERMISSION_NAMES.map((name) => storeStatus(name, permissions.getStatus(name))));
  }

  // The user may have changed a permission in the system settings.
  appLifecycle.addForegroundListener((isForeground) => {
    if (isForeground) void refreshStatuses();
  });

  return {
    store,
    refreshStatuses,
    requestPermission: (name) => storeStatus(name, permissions.requestPermission(name)),
    openSystemSettings() {
      permissions
        .openSystemSettings()
        .catch((error) => notifier.showError('Open your phone’s settings and choose Eyering.', error));
    },
  };
}
