import type { FileSystem } from '@/lib/services/fileSystem';
import type { ShareSheet } from '@/lib/services/shareSheet';

/** Downloads the file. */
export function createBrowserShareSheet(fileSystem: FileSystem): ShareSheet {
  return {
    async shareFile(path) {
      const link = document.createElement('a');
      link.href = fileSystem.getUri(path);
      link.download = path.split('/')[1];
      link.click();
    },
  };
}
