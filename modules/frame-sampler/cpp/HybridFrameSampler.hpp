#pragma once

#include "HybridFrameSamplerSpec.hpp"

namespace margelo::nitro::framesampler {

class HybridFrameSampler final : public HybridFrameSamplerSpec {
 public:
  HybridFrameSampler() : HybridObject(TAG) {}

  std::shared_ptr<ArrayBuffer> sampleRegion(const YuvImage& image, const ImageRegion& region,
                                            const OutputSize& outputSize, OutputFormat outputFormat,
                                            double rotation) override;
};

}  // namespace margelo::nitro::framesampler
