import type { Rect, Size } from '@/lib/geometry/rect';
import type { FilePath } from '@/lib/services/fileSystem';

import type { SkiaApi } from './images';

/** What the shared correction code needs from a platform. */
export type SkiaHost = {
  /** Calls the worklet `task` where it may block. Arguments and result may be copied; Skia objects are shared. */
  runTask: <Arguments extends unknown[], Result>(
    task: (skia: SkiaApi, ...taskArguments: Arguments) => Result,
    ...taskArguments: Arguments
  ) => Promise<Result>;
  /** Crops the upright photo to `region`, in pixels, scales it to `outputSize` and returns it as an encoded image. */
  createPreview: (path: FilePath, region: Rect, outputSize: Size) => Promise<Uint8Array>;
};
