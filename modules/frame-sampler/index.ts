import { NitroModules } from 'react-native-nitro-modules';

import type { FrameSampler } from './FrameSampler.nitro';

export type { FrameSampler, YuvImage, YuvPlane } from './FrameSampler.nitro';

export function createFrameSampler(): FrameSampler {
  return NitroModules.createHybridObject<FrameSampler>('FrameSampler');
}
