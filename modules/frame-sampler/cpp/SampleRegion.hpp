#pragma once

#include <cstdint>
#include <vector>

#include "ResamplePlane.hpp"

namespace eyering {

/** Full-range 8-bit YUV 4:2:0. In a semi-planar frame, `uPlane` and `vPlane` overlap and have a pixel stride of 2. */
struct YuvFrame {
  PixelSize size;
  Plane yPlane;
  Plane uPlane;
  Plane vPlane;
};

enum class PixelFormat { rgb, luma };

/**
 * Crops `region`, which is normalized to the frame, rotates it clockwise by `rotation` degrees and scales it to
 * `outputSize`. Throws `std::invalid_argument` when an argument is out of range or a plane is too short.
 */
std::vector<uint8_t> sampleRegion(const YuvFrame& frame, const Region& region, PixelSize outputSize,
                                  PixelFormat pixelFormat, int rotation);

}  // namespace eyering
