#include "ResamplePlane.hpp"

#include <algorithm>
#include <cmath>
#include <cstddef>

namespace eyering {
namespace {

// Fixed point: weights and column sums fit int16_t, and a pixel sum fits int32_t.
constexpr int kRowWeightBits = 7;
constexpr int kColumnWeightBits = 14;
constexpr int kTotalWeightBits = kRowWeightBits + kColumnWeightBits;

// Bounds the cost of a large reduction, which then averages evenly spaced rows. No column is ever skipped.
constexpr int kMaxRowTapCount = 8;

// The number of int16_t values in one SSE or NEON register.
constexpr int kLaneCount = 8;

/** The source pixels of one output pixel along one axis. */
struct Window {
  double start;
  double end;
};

/** `tapCount` source indices and weights for each output pixel along one axis. */
struct Filter {
  int tapCount;
  std::vector<int> indices;
  std::vector<int16_t> weights;
};

/** For each output pixel, a byte offset into a row and `length` weights, one for each byte from there. */
struct Kernels {
  size_t length;
  std::vector<int> offsets;
  std::vector<int16_t> weights;
};

/** Where the pixels of the unrotated result go in the rotated output. */
struct OutputLayout {
  PixelSize unrotatedSize;
  int origin;
  int columnStep;
  int rowStep;
};

/** A box filter that is at least one source pixel wide, at which width it equals linear interpolation. */
Window computeWindow(double center, double scale, int sourceLength) {
  const double radius = std::max(scale, 1.0) / 2;
  return {std::clamp(center - radius, 0.0, sourceLength - 1.0), std::clamp(center + radius, 1.0, 1.0 * sourceLength)};
}

Filter createFilter(double start, double length, int sourceLength, int outputLength, int weightBits, int maxTapCount) {
  const double scale = length / outputLength;
  const int spannedCount = std::min(static_cast<int>(std::ceil(scale)) + 1, sourceLength);
  const int tapSpacing = (spannedCount + maxTapCount - 1) / maxTapCount;
  Filter filter{(spannedCount + tapSpacing - 1) / tapSpacing, {}, {}};

  for (int outputIndex = 0; outputIndex < outputLength; outputIndex++) {
    const Window window = computeWindow(start + (outputIndex + 0.5) * scale, scale, sourceLength);
    const int firstIndex = std::min(static_cast<int>(window.start), sourceLength - spannedCount);
    // Rounding the running total, not each weight, makes the weights sum to exactly 1.
    int previousTotal = 0;
    for (int tapIndex = 0; tapIndex < filter.tapCount; tapIndex++) {
      const int tapStart = firstIndex + tapIndex * tapSpacing;
      const double coverage = (tapStart + tapSpacing - window.start) / (window.end - window.start);
      const int total = static_cast<int>(std::clamp(coverage, 0.0, 1.0) * (1 << weightBits) + 0.5);
      // A tap is the middle pixel of its group. An even group has two, which alternate so as not to shift the image.
      filter.indices.push_back(std::min(tapStart + (tapSpacing - tapIndex % 2) / 2, sourceLength - 1));
      filter.weights.push_back(total - previousTotal);
      previousTotal = total;
    }
  }
  return filter;
}

OutputLayout computeOutputLayout(PixelSize outputSize, int rotation) {
  const auto [width, height] = outputSize;
  switch (rotation) {
    case 90:
      return {{height, width}, width - 1, width, -1};
    case 180:
      return {{width, height}, width * height - 1, -1, -width};
    case 270:
      return {{height, width}, width * (height - 1), -width, 1};
    default:
      return {{width, height}, 0, 1, width};
  }
}

/** Bytes of another channel, and those that pad a kernel to whole registers, have a weight of 0. */
Kernels createKernels(const Filter& filter, int pixelStride) {
  const size_t length = (filter.tapCount * pixelStride + kLaneCount - 1) / kLaneCount * kLaneCount;
  const size_t kernelCount = filter.weights.size() / filter.tapCount;
  Kernels kernels{length, std::vector<int>(kernelCount), std::vector<int16_t>(kernelCount * length)};
  for (size_t index = 0; index < kernelCount; index++) {
    kernels.offsets[index] = (filter.indices[index * filter.tapCount] - filter.indices.front()) * pixelStride;
    for (int tapIndex = 0; tapIndex < filter.tapCount; tapIndex++) {
      kernels.weights[index * length + tapIndex * pixelStride] = filter.weights[index * filter.tapCount + tapIndex];
    }
  }
  return kernels;
}

void addWeightedRow(std::span<const uint8_t> row, int16_t weight, int16_t* columnSums) {
  for (size_t index = 0; index < row.size(); index++) columnSums[index] += row[index] * weight;
}

int32_t computeDotProduct(const int16_t* first, const int16_t* second) {
  int32_t sum = 0;
  // Unrolling would hide the dot product from the vectorizer.
#pragma GCC unroll 1
  for (int lane = 0; lane < kLaneCount; lane++) sum += first[lane] * second[lane];
  return sum;
}

void applyKernels(const Kernels& kernels, const int16_t* columnSums, uint8_t* output, int outputIndex, int outputStep) {
  const size_t length = kernels.length;
  const int16_t* weights = kernels.weights.data();
  for (const int offset : kernels.offsets) {
    int32_t sum = 1 << (kTotalWeightBits - 1);
    for (size_t index = 0; index < length; index += kLaneCount) {
      sum += computeDotProduct(columnSums + offset + index, weights + index);
    }
    output[outputIndex] = sum >> kTotalWeightBits;
    outputIndex += outputStep;
    weights += length;
  }
}

}  // namespace

std::vector<uint8_t> resamplePlane(const Plane& plane, PixelSize planeSize, const Region& region, PixelSize outputSize,
                                   int rotation) {
  const OutputLayout layout = computeOutputLayout(outputSize, rotation);
  const auto [width, height] = layout.unrotatedSize;
  const Filter rows = createFilter(region.y, region.height, planeSize.height, height, kRowWeightBits, kMaxRowTapCount);
  const Filter columns =
      createFilter(region.x, region.width, planeSize.width, width, kColumnWeightBits, planeSize.width);

  // Both passes run over contiguous bytes, whatever the pixel stride, so that they vectorize.
  const int pixelStride = plane.pixelStride;
  const int firstColumn = columns.indices.front();
  const int rowLength = (columns.indices.back() - firstColumn) * pixelStride + 1;
  const Kernels kernels = createKernels(columns, pixelStride);
  std::vector<int16_t> columnSums(rowLength + kernels.length);
  std::vector<uint8_t> output(width * height);

  for (int y = 0; y < height; y++) {
    std::fill(columnSums.begin(), columnSums.end(), 0);
    for (int tapIndex = y * rows.tapCount; tapIndex < (y + 1) * rows.tapCount; tapIndex++) {
      if (rows.weights[tapIndex] == 0) continue;
      const size_t rowOffset = static_cast<size_t>(rows.indices[tapIndex]) * plane.rowStride;
      const auto row = plane.bytes.subspan(rowOffset + firstColumn * pixelStride, rowLength);
      addWeightedRow(row, rows.weights[tapIndex], columnSums.data());
    }
    applyKernels(kernels, columnSums.data(), output.data(), layout.origin + y * layout.rowStep, layout.columnStep);
  }
  return output;
}

}  // namespace eyering
