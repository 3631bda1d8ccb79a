#include "SampleRegion.hpp"

#include <algorithm>
#include <cstddef>
#include <sstream>
#include <stdexcept>

namespace eyering {
namespace {

constexpr int kMaxOutputSide = 2048;
constexpr int kMaxFrameSide = 16384;
constexpr int kMaxPixelStride = 4;

// Admits the rounding error of a region that was computed to end on the frame's edge.
constexpr double kRegionTolerance = 1e-6;

// An output this large takes one chroma sample for each 2 x 2 pixels, as a JPEG does, to save time.
constexpr int kMinSubsampledSide = 256;

// Full-range BT.601 coefficients, in fixed point.
constexpr int kCoefficientBits = 8;
constexpr int kVToRed = 359;
constexpr int kUToGreen = -88;
constexpr int kVToGreen = -183;
constexpr int kUToBlue = 454;

template <typename... Parts>
void requireArgument(bool isValid, const Parts&... messageParts) {
  if (isValid) return;
  std::ostringstream message;
  (message << ... << messageParts);
  throw std::invalid_argument(message.str());
}

void validateSize(const char* name, PixelSize size, int maxSide) {
  requireArgument(size.width >= 1 && size.width <= maxSide && size.height >= 1 && size.height <= maxSide, name,
                  " must be 1-", maxSide, " px a side, received ", size.width, " x ", size.height);
}

bool isUnitInterval(double start, double length) {
  return start >= -kRegionTolerance && length > 0 && start + length <= 1 + kRegionTolerance;
}

void validatePlane(const char* name, const Plane& plane, PixelSize size) {
  requireArgument(plane.pixelStride >= 1 && plane.pixelStride <= kMaxPixelStride, name, ".pixelStride must be 1-",
                  kMaxPixelStride, ", received ", plane.pixelStride);
  const int rowLength = (size.width - 1) * plane.pixelStride + 1;
  requireArgument(plane.rowStride >= rowLength, name, ".rowStride must be at least ", rowLength, ", received ",
                  plane.rowStride);
  const uint64_t byteCount = static_cast<uint64_t>(size.height - 1) * plane.rowStride + rowLength;
  requireArgument(plane.bytes.size() >= byteCount, name, " must have at least ", byteCount, " bytes, received ",
                  plane.bytes.size());
}

PixelSize getChromaSize(const YuvFrame& frame) { return {(frame.size.width + 1) / 2, (frame.size.height + 1) / 2}; }

Region scaleRegion(const Region& region, double width, double height) {
  return {region.x * width, region.y * height, region.width * width, region.height * height};
}

int roundFixedPoint(int value) { return (value + (1 << (kCoefficientBits - 1))) >> kCoefficientBits; }

template <int kBlockSide>
void convertRow(const uint8_t* yRow, const uint8_t* uRow, const uint8_t* vRow, int blockCount, uint8_t* rgbRow) {
  for (int blockIndex = 0; blockIndex < blockCount; blockIndex++) {
    const int u = uRow[blockIndex] - 128;
    const int v = vRow[blockIndex] - 128;
    const int redOffset = roundFixedPoint(kVToRed * v);
    const int greenOffset = roundFixedPoint(kUToGreen * u + kVToGreen * v);
    const int blueOffset = roundFixedPoint(kUToBlue * u);
    for (int x = blockIndex * kBlockSide; x < (blockIndex + 1) * kBlockSide; x++) {
      const int luma = yRow[x];
      rgbRow[x * 3] = std::clamp(luma + redOffset, 0, 255);
      rgbRow[x * 3 + 1] = std::clamp(luma + greenOffset, 0, 255);
      rgbRow[x * 3 + 2] = std::clamp(luma + blueOffset, 0, 255);
    }
  }
}

bool isSubsampledSide(int side) { return side >= kMinSubsampledSide && side % 2 == 0; }

/** Each chroma sample covers `kBlockSide` x `kBlockSide` pixels. */
template <int kBlockSide>
std::vector<uint8_t> sampleRgb(const YuvFrame& frame, const Region& lumaRegion, PixelSize outputSize, int rotation) {
  const Region chromaRegion = scaleRegion(lumaRegion, 0.5, 0.5);
  const PixelSize chromaSize = getChromaSize(frame);
  const PixelSize blockCount{outputSize.width / kBlockSide, outputSize.height / kBlockSide};
  const auto ySamples = resamplePlane(frame.yPlane, frame.size, lumaRegion, outputSize, rotation);
  const auto uSamples = resamplePlane(frame.uPlane, chromaSize, chromaRegion, blockCount, rotation);
  const auto vSamples = resamplePlane(frame.vPlane, chromaSize, chromaRegion, blockCount, rotation);
  std::vector<uint8_t> rgb(ySamples.size() * 3);

  for (int y = 0; y < outputSize.height; y++) {
    const int pixelIndex = y * outputSize.width;
    const int blockIndex = y / kBlockSide * blockCount.width;
    convertRow<kBlockSide>(&ySamples[pixelIndex], &uSamples[blockIndex], &vSamples[blockIndex], blockCount.width,
                           &rgb[pixelIndex * 3]);
  }
  return rgb;
}

}  // namespace

std::vector<uint8_t> sampleRegion(const YuvFrame& frame, const Region& region, PixelSize outputSize,
                                  PixelFormat pixelFormat, int rotation) {
  validateSize("frame size", frame.size, kMaxFrameSide);
  validateSize("outputSize", outputSize, kMaxOutputSide);
  requireArgument(rotation >= 0 && rotation <= 270 && rotation % 90 == 0,
                  "rotation must be 0, 90, 180 or 270, received ", rotation);
  requireArgument(isUnitInterval(region.x, region.width) && isUnitInterval(region.y, region.height),
                  "region must lie inside the frame, received x ", region.x, ", y ", region.y, ", width ", region.width,
                  ", height ", region.height);
  validatePlane("yPlane", frame.yPlane, frame.size);
  validatePlane("uPlane", frame.uPlane, getChromaSize(frame));
  validatePlane("vPlane", frame.vPlane, getChromaSize(frame));

  const Region lumaRegion = scaleRegion(region, frame.size.width, frame.size.height);
  if (pixelFormat == PixelFormat::luma) {
    return resamplePlane(frame.yPlane, frame.size, lumaRegion, outputSize, rotation);
  }
  return isSubsampledSide(outputSize.width) && isSubsampledSide(outputSize.height)
             ? sampleRgb<2>(frame, lumaRegion, outputSize, rotation)
             : sampleRgb<1>(frame, lumaRegion, outputSize, rotation);
}

}  // namespace eyering
