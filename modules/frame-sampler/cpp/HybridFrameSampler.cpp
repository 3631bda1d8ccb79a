#include "HybridFrameSampler.hpp"

#include <algorithm>
#include <climits>
#include <cmath>
#include <stdexcept>
#include <string>

#include "SampleRegion.hpp"

namespace margelo::nitro::framesampler {
namespace {

/** Casting NaN or an out-of-range number to `int` is undefined behaviour, so each is checked first. */
int convertInteger(const std::string& name, double value) {
  if (value >= 0 && value <= INT_MAX && value == std::floor(value)) return static_cast<int>(value);
  throw std::invalid_argument(name + " must be a non-negative integer, received " + std::to_string(value));
}

eyering::Plane convertPlane(const YuvPlane& plane) {
  const std::span<const uint8_t> bytes(plane.buffer->data(), plane.buffer->size());
  const size_t byteOffset = convertInteger("byteOffset", plane.byteOffset);
  return {bytes.subspan(std::min(byteOffset, bytes.size())), convertInteger("rowStride", plane.rowStride),
          convertInteger("pixelStride", plane.pixelStride)};
}

}  // namespace

std::shared_ptr<ArrayBuffer> HybridFrameSampler::sampleRegion(const YuvImage& image, const ImageRegion& region,
                                                              const OutputSize& outputSize, OutputFormat outputFormat,
                                                              double rotation) {
  const eyering::YuvFrame frame{
      {convertInteger("image.width", image.width), convertInteger("image.height", image.height)},
      convertPlane(image.yPlane),
      convertPlane(image.uPlane),
      convertPlane(image.vPlane),
  };
  const eyering::PixelSize size{convertInteger("outputSize.width", outputSize.width),
                                convertInteger("outputSize.height", outputSize.height)};
  const auto pixelFormat = outputFormat == OutputFormat::RGB ? eyering::PixelFormat::rgb : eyering::PixelFormat::luma;
  return ArrayBuffer::move(eyering::sampleRegion(frame, {region.x, region.y, region.width, region.height}, size,
                                                 pixelFormat, convertInteger("rotation", rotation)));
}

}  // namespace margelo::nitro::framesampler
