import type { HybridObject } from 'react-native-nitro-modules';

/** Strides are in bytes. The last row may be shorter than `rowStride`. */
export interface YuvPlane {
  buffer: ArrayBuffer;
  byteOffset: number;
  rowStride: number;
  pixelStride: number;
}

/** Full-range 8-bit YUV 4:2:0, planar or semi-planar. */
export interface YuvImage {
  width: number;
  height: number;
  yPlane: YuvPlane;
  uPlane: YuvPlane;
  vPlane: YuvPlane;
}

/** Normalized 0-1 from the top left of the unrotated image. */
export interface ImageRegion {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface OutputSize {
  width: number;
  height: number;
}

export type OutputFormat = 'rgb' | 'luma';

export interface FrameSampler extends HybridObject<{ ios: 'c++'; android: 'c++' }> {
  /**
   * Crops `region`, rotates it clockwise by `rotation` degrees and scales it to `outputSize`. The planes are read only
   * during the call. Throws when an argument is out of range or a plane is too short.
   */
  sampleRegion(
    image: YuvImage,
    region: ImageRegion,
    outputSize: OutputSize,
    outputFormat: OutputFormat,
    rotation: number,
  ): ArrayBuffer;
}
