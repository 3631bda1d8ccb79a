import type { CameraOrientation, Frame, FramePlane } from 'react-native-vision-camera';

import { addRotations, invertRotation, rotateRect, rotateSize, type Rotation } from '@/lib/geometry/rotation';
import type { CameraFrame } from '@/lib/services/cameraFrame';
import type { FrameSampler, YuvImage, YuvPlane } from '@/modules/frame-sampler';

/** Turns a buffer of each `Frame.orientation` into the portrait frame. */
const BUFFER_ROTATIONS: Record<CameraOrientation, Rotation> = { up: 0, left: 90, down: 180, right: 270 };

function readPlane(plane: FramePlane, pixelStride: number): YuvPlane {
  'worklet';
  return { buffer: plane.getPixelBuffer(), byteOffset: 0, rowStride: plane.bytesPerRow, pixelStride };
}

function readYuvImage(frame: Frame): YuvImage {
  'worklet';
  const { width, height } = frame;
  const planes = frame.getPlanes();
  const yPlane = readPlane(planes[0], 1);
  // iOS interleaves U and V in one plane.
  if (planes.length === 2) {
    const uPlane = readPlane(planes[1], 2);
    return { width, height, yPlane, uPlane, vPlane: { ...uPlane, byteOffset: 1 } };
  }
  // Android reports a plane's width as its row stride divided by its pixel stride.
  const pixelStride = Math.round(planes[1].bytesPerRow / planes[1].width);
  const uPlane = readPlane(planes[1], pixelStride);
  return { width, height, yPlane, uPlane, vPlane: readPlane(planes[2], pixelStride) };
}

/** The result reads the frame's memory without a copy, so it must not be used after `frame.dispose()`. */
export function wrapNativeFrame(frame: Frame, sampler: FrameSampler, timestampUnitMs: number): CameraFrame {
  'worklet';
  const image = readYuvImage(frame);
  const bufferRotation = BUFFER_ROTATIONS[frame.orientation];
  return {
    size: rotateSize({ width: image.width, height: image.height }, bufferRotation),
    timestampMs: frame.timestamp * timestampUnitMs,
    sampleRegion(region, outputSize, pixelFormat, rotation) {
      const bufferRegion = rotateRect(region, invertRotation(bufferRotation));
      const totalRotation = addRotations(bufferRotation, rotation);
      return new Uint8Array(sampler.sampleRegion(image, bufferRegion, outputSize, pixelFormat, totalRotation));
    },
  };
}
