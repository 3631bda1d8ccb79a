import type { FileSystem } from '@/lib/services/fileSystem';
import type { ImageProcessor } from '@/lib/services/imageProcessor';

import type { ImagingRequest } from './imagingWorker';

/** The dev server bundles any entry file on request. */
const WORKER_URL = '/imaging/imagingWorker.ts.bundle?platform=web';

/** A web worker stands in for the phone's imaging runtime. Ending it after each photo frees CanvasKit's heap. */
export function createBrowserImageProcessor(fileSystem: Pick<FileSystem, 'getUri'>): ImageProcessor {
  return {
    removeFringes(path, jpegBytes) {
      const worker = new Worker(WORKER_URL);
      return new Promise<Uint8Array | null>((resolve, reject) => {
        worker.onmessage = ({ data }) => resolve(data);
        worker.onerror = (event) => {
          event.preventDefault();
          reject(new Error(`The imaging worker failed: ${event.message}`));
        };
        worker.postMessage({ path, uri: fileSystem.getUri(path), jpegBytes } satisfies ImagingRequest);
      }).finally(() => worker.terminate());
    },
  };
}
