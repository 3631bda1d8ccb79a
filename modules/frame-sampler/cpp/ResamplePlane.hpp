#pragma once

#include <cstdint>
#include <span>
#include <vector>

namespace eyering {

/** One 8-bit channel. Strides are in bytes, and the last row may be shorter than `rowStride`. */
struct Plane {
  std::span<const uint8_t> bytes;
  int rowStride;
  int pixelStride;
};

struct PixelSize {
  int width;
  int height;
};

struct Region {
  double x;
  double y;
  double width;
  double height;
};

/**
 * Crops `region`, which is in pixels of the plane, rotates it clockwise by `rotation` degrees and scales it to
 * `outputSize`. Reduction averages and enlargement is bilinear. The caller validates the arguments.
 */
std::vector<uint8_t> resamplePlane(const Plane& plane, PixelSize planeSize, const Region& region, PixelSize outputSize,
                                   int rotation);

}  // namespace eyering
