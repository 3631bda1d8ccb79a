import type { Rotation } from '@/lib/geometry/rotation';
import type { EncodedStream } from '@/lib/recording/packetStream';
import type { CaptureTrigger } from '@/lib/shutter/capturePlan';
import type { StopSignal } from '@/lib/shutter/stopSignal';

export type PrerollRequest = {
  trigger: CaptureTrigger;
  stream: EncodedStream;
  stopSignal: StopSignal;
  /** The pre-roll in effect. The buffer may hold less. */
  prerollMs: number;
  /** Turns the portrait frame upright. */
  mountRotation: Rotation;
};
