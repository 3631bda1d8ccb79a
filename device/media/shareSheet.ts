import { shareAsync } from 'expo-sharing';

import type { FileSystem } from '@/lib/services/fileSystem';
import type { ShareSheet } from '@/lib/services/shareSheet';

/** Both platforms derive the content type from the file extension. */
export function createDeviceShareSheet(fileSystem: FileSystem): ShareSheet {
  return { shareFile: (path) => shareAsync(fileSystem.getUri(path)) };
}
