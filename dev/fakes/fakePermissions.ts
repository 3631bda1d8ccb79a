import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionsState } from '@/lib/permissions/permissionsController';
import type { Permissions, PermissionStatus } from '@/lib/services/permissions';

export type FakePermissions = Permissions & { store: StoreApi<PermissionsState> };

/** A request grants an undetermined permission and, as on a phone, leaves a denied one denied. */
export function createFakePermissions(
  initialStatus: PermissionStatus,
  openSystemSettings: Permissions['openSystemSettings'],
): FakePermissions {
  const store = createStore<PermissionsState>(() => ({
    camera: initialStatus,
    microphone: initialStatus,
    photoLibrary: initialStatus,
    location: initialStatus,
  }));
  return {
    store,
    getStatus: async (name) => store.getState()[name],
    async requestPermission(name) {
      if (store.getState()[name] === 'undetermined') store.setState({ [name]: 'granted' });
      return store.getState()[name];
    },
    openSystemSettings,
  };
}
