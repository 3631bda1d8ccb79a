import type { Rect } from '@/lib/geometry/rect';

export type Exposure = { iso: number; shutterS: number };

/** Linear sensor gains. The adapter limits them to the device's range. */
export type WhiteBalanceGains = { red: number; green: number; blue: number };

export type ExposureControl = {
  /** Returns the values that the sensor last reported, or `null` when it reports none. */
  getExposure: () => Exposure | null;
  /** Turns automatic exposure off. Requires `sensorLimits`. */
  setExposure: (exposure: Exposure) => Promise<void>;
  /** Offsets the phone's automatic exposure, for a lens without `sensorLimits`. */
  setExposureBias: (biasEv: number) => Promise<void>;
  /** Restricts the phone's automatic exposure and white balance, where they are active, to `region` in frame space. */
  setMeteringRegion: (region: Rect) => Promise<void>;
  getWhiteBalanceGains: () => WhiteBalanceGains | null;
  /** Turns automatic white balance off. Requires `whiteBalanceControl: 'gains'`. */
  setWhiteBalanceGains: (gains: WhiteBalanceGains) => Promise<void>;
};
