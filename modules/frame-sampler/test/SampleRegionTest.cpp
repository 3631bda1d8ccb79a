#include <cmath>
#include <random>

#include "TestFrame.hpp"
#include "TestRunner.hpp"

using namespace eyering;

constexpr Region kFullFrame{0, 0, 1, 1};
constexpr YuvColor kRed{76, 85, 255};
constexpr YuvColor kGreen{150, 44, 21};
constexpr YuvColor kBlue{29, 255, 107};

/** The luma of a pixel is its row and column as a two-digit number. */
YuvColor getIndexedColor(int x, int y) { return {10 * y + x}; }

YuvColor getQuadrantColor(int x, int y) {
  if (y < 2) return x < 2 ? kRed : kGreen;
  return x < 2 ? kBlue : YuvColor{200};
}

std::vector<uint8_t> sampleLuma(const TestFrame& source, Region region, PixelSize outputSize, int rotation = 0) {
  return sampleRegion(source.frame, region, outputSize, PixelFormat::luma, rotation);
}

void expectQuadrantColors(Layout layout, int rowPadding) {
  const TestFrame source({4, 4}, getQuadrantColor, layout, rowPadding);
  expectBytes(sampleRegion(source.frame, kFullFrame, {2, 2}, PixelFormat::rgb, 0),
              {255, 0, 0, 0, 255, 0, 0, 0, 255, 200, 200, 200}, 2);
}

/** Samples the pixels {21, 22, 23; 31, 32, 33}. */
void expectRotatedCrop(int rotation, PixelSize outputSize, const std::vector<int>& expected) {
  const TestFrame source({8, 8}, getIndexedColor);
  expectBytes(sampleLuma(source, {1 / 8.0, 2 / 8.0, 3 / 8.0, 2 / 8.0}, outputSize, rotation), expected);
}

void expectRejectedFrame(const std::string& expectedMessage, const std::function<void(YuvFrame&)>& modifyFrame) {
  TestFrame source({4, 4}, getIndexedColor, Layout::planar);
  modifyFrame(source.frame);
  expectInvalidArgument(expectedMessage, [&] { sampleLuma(source, kFullFrame, {2, 2}); });
}

void expectRejectedRequest(const std::string& expectedMessage, Region region, PixelSize outputSize, int rotation = 0) {
  const TestFrame source({4, 4}, getIndexedColor);
  expectInvalidArgument(expectedMessage, [&] { sampleLuma(source, region, outputSize, rotation); });
}

void testChromaRotation() {
  const TestFrame source({4, 4}, getQuadrantColor);
  expectBytes(sampleRegion(source.frame, kFullFrame, {2, 2}, PixelFormat::rgb, 90),
              {0, 0, 255, 255, 0, 0, 200, 200, 200, 0, 255, 0}, 2);
}

void testDetectorInput() {
  const TestFrame source({600, 600}, [](int x, int y) { return getQuadrantColor(x / 150, y / 150); });
  const auto rgb = sampleRegion(source.frame, kFullFrame, {300, 300}, PixelFormat::rgb, 90);
  const auto getCenterPair = [&](int y) { return std::vector(&rgb[(y * 300 + 149) * 3], &rgb[(y * 300 + 151) * 3]); };
  expectBytes(getCenterPair(149), {0, 0, 255, 255, 0, 0}, 2);
  expectBytes(getCenterPair(150), {200, 200, 200, 0, 255, 0}, 2);
}

void testReduction() {
  const TestFrame source({60, 60}, [](int x, int y) { return YuvColor{x % 3 == 0 && y % 3 == 0 ? 180 : 0}; });
  expectBytes(sampleLuma(source, kFullFrame, {10, 10}), std::vector(100, 20));
}

void testLargeReduction() {
  const TestFrame source({2, 240}, [](int, int y) { return YuvColor{y}; });
  expectBytes(sampleLuma(source, kFullFrame, {1, 3}), {40, 120, 200}, 1);
}

void testEnlargement() {
  const TestFrame source({2, 2}, [](int x, int) { return YuvColor{100 * x}; });
  expectBytes(sampleLuma(source, kFullFrame, {4, 1}), {0, 25, 75, 100});
}

void testSubpixelOffset() {
  const TestFrame source({4, 2}, [](int x, int) { return YuvColor{40 * x}; });
  expectBytes(sampleLuma(source, {1.25 / 4, 0, 0.5, 1}, {2, 1}), {50, 90});
}

/** A read of padding changes the colour, and a read past a plane stops the sanitizer. */
void testRandomRequests() {
  std::mt19937 generator(1);
  const auto drawInteger = [&](int min, int max) { return std::uniform_int_distribution(min, max)(generator); };
  for (int iteration = 0; iteration < 3000; iteration++) {
    const PixelSize frameSize{drawInteger(1, 70), drawInteger(1, 70)};
    const auto layout = static_cast<Layout>(iteration % 3);
    const TestFrame source(frameSize, [](int, int) { return YuvColor{90}; }, layout, drawInteger(0, 9));
    const int left = drawInteger(0, 6);
    const int top = drawInteger(0, 6);
    const Region region{left / 7.0, top / 7.0, drawInteger(1, 7 - left) / 7.0, drawInteger(1, 7 - top) / 7.0};
    const PixelSize outputSize{drawInteger(1, 20), drawInteger(1, 20)};

    expectBytes(sampleRegion(source.frame, region, outputSize, PixelFormat::rgb, 90 * drawInteger(0, 3)),
                std::vector(outputSize.width * outputSize.height * 3, 90));
  }
}

void testShortLumaPlane() {
  expectRejectedFrame("yPlane must have at least 16 bytes, received 15",
                      [](YuvFrame& frame) { frame.yPlane.bytes = frame.yPlane.bytes.first(15); });
}

void testEmptyChromaPlane() {
  expectRejectedFrame("vPlane must have at least 4 bytes, received 0",
                      [](YuvFrame& frame) { frame.vPlane.bytes = {}; });
}

void testOverflowingRowStride() {
  expectRejectedFrame("yPlane must have at least 4294967302 bytes",
                      [](YuvFrame& frame) { frame.yPlane.rowStride = 0x55555556; });
}

void testShortRowStride() {
  expectRejectedFrame("yPlane.rowStride must be at least 4", [](YuvFrame& frame) { frame.yPlane.rowStride = 3; });
}

void testZeroPixelStride() {
  expectRejectedFrame("uPlane.pixelStride must be 1-4", [](YuvFrame& frame) { frame.uPlane.pixelStride = 0; });
}

int main() {
  return runTests({
      {"converts planar YUV", [] { expectQuadrantColors(Layout::planar, 0); }},
      {"converts semi-planar YUV with U first", [] { expectQuadrantColors(Layout::nv12, 0); }},
      {"converts semi-planar YUV with V first", [] { expectQuadrantColors(Layout::nv21, 0); }},
      {"skips the row padding of planar YUV", [] { expectQuadrantColors(Layout::planar, 5); }},
      {"skips the row padding of semi-planar YUV", [] { expectQuadrantColors(Layout::nv12, 12); }},
      {"crops without rotation", [] { expectRotatedCrop(0, {3, 2}, {21, 22, 23, 31, 32, 33}); }},
      {"rotates by 90 degrees", [] { expectRotatedCrop(90, {2, 3}, {31, 21, 32, 22, 33, 23}); }},
      {"rotates by 180 degrees", [] { expectRotatedCrop(180, {3, 2}, {33, 32, 31, 23, 22, 21}); }},
      {"rotates by 270 degrees", [] { expectRotatedCrop(270, {2, 3}, {23, 33, 22, 32, 21, 31}); }},
      {"rotates chroma with luma", testChromaRotation},
      {"keeps colour edges in place in a 300 px output", testDetectorInput},
      {"averages when it reduces", testReduction},
      {"does not shift the image when it skips rows", testLargeReduction},
      {"interpolates when it enlarges", testEnlargement},
      {"samples between pixels", testSubpixelOffset},
      {"reads only pixels, for any size, layout and region", testRandomRequests},
      {"rejects a luma plane that is one byte short", testShortLumaPlane},
      {"rejects an empty chroma plane", testEmptyChromaPlane},
      {"rejects a rowStride that overflows 32 bits", testOverflowingRowStride},
      {"rejects a rowStride shorter than a row", testShortRowStride},
      {"rejects a pixelStride of 0", testZeroPixelStride},
      {"rejects a region past the frame", [] { expectRejectedRequest("region must", {0.5, 0, 0.6, 1}, {2, 2}); }},
      {"rejects an empty region", [] { expectRejectedRequest("region must", {0, 0, 1, 0}, {2, 2}); }},
      {"rejects a region with NaN", [] { expectRejectedRequest("region must", {NAN, 0, 1, 1}, {2, 2}); }},
      {"rejects an outputSize of 0", [] { expectRejectedRequest("outputSize must", kFullFrame, {0, 2}); }},
      {"rejects an outputSize over 2048", [] { expectRejectedRequest("outputSize must", kFullFrame, {2, 2049}); }},
      {"rejects a rotation of 45 degrees", [] { expectRejectedRequest("rotation must", kFullFrame, {2, 2}, 45); }},
  });
}
