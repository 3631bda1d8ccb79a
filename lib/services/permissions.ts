export const PERMISSION_NAMES = ['camera', 'microphone', 'photoLibrary', 'location'] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

/** `photoLibrary` is add-only access, and `location` is foreground-only. */
export type Permissions = {
  getStatus: (name: PermissionName) => Promise<PermissionStatus>;
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
  openSystemSettings: () => Promise<void>;
};
