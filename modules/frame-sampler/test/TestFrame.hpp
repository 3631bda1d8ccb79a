#pragma once

#include <functional>
#include <vector>

#include "SampleRegion.hpp"

enum class Layout { planar, nv12, nv21 };

struct YuvColor {
  int y;
  int u = 128;
  int v = 128;
};

/** Owns planes that end at their last pixel, as Android's do, so that AddressSanitizer reports any read past it. */
class TestFrame {
 public:
  eyering::YuvFrame frame;

  TestFrame(eyering::PixelSize size, const std::function<YuvColor(int x, int y)>& getColor,
            Layout layout = Layout::nv12, int rowPadding = 0) {
    const eyering::PixelSize chromaSize{(size.width + 1) / 2, (size.height + 1) / 2};
    const int chromaPixelStride = layout == Layout::planar ? 1 : 2;
    const int lumaRowStride = size.width + rowPadding;
    const int chromaRowStride = chromaSize.width * chromaPixelStride + rowPadding;
    lumaBytes.assign(lumaRowStride * size.height - rowPadding, kPaddingByte);
    firstChromaBytes.assign(chromaRowStride * chromaSize.height - rowPadding, kPaddingByte);
    secondChromaBytes = firstChromaBytes;

    std::span<uint8_t> uBytes = firstChromaBytes;
    std::span<uint8_t> vBytes = layout == Layout::planar ? secondChromaBytes : uBytes.subspan(1);
    if (layout == Layout::nv21) std::swap(uBytes, vBytes);

    for (int y = 0; y < size.height; y++) {
      for (int x = 0; x < size.width; x++) {
        const YuvColor color = getColor(x, y);
        const int chromaOffset = y / 2 * chromaRowStride + x / 2 * chromaPixelStride;
        lumaBytes[y * lumaRowStride + x] = color.y;
        uBytes[chromaOffset] = color.u;
        vBytes[chromaOffset] = color.v;
      }
    }
    frame = {size,
             {lumaBytes, lumaRowStride, 1},
             {uBytes, chromaRowStride, chromaPixelStride},
             {vBytes, chromaRowStride, chromaPixelStride}};
  }

  TestFrame(const TestFrame&) = delete;

 private:
  static constexpr uint8_t kPaddingByte = 0xEE;
  std::vector<uint8_t> lumaBytes;
  std::vector<uint8_t> firstChromaBytes;
  std::vector<uint8_t> secondChromaBytes;
};
