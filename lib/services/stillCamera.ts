import type { Size } from '@/lib/geometry/rect';

import type { Exposure } from './exposureControl';
import type { FilePath } from './fileSystem';

/** `size` is the upright size. `exposure` is `null` when the camera does not report it. */
export type StillPhoto = { size: Size; exposure: Exposure | null };

/** Available in the `photo` profile. */
export type StillCamera = {
  /** Writes one full-resolution JPEG, oriented for the way the phone is mounted, with no flash and no location. */
  takePhoto: (path: FilePath) => Promise<StillPhoto>;
};
