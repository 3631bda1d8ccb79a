cmake_minimum_required(VERSION 3.22)
project(EyeringFrameSampler)

set(CMAKE_CXX_STANDARD 20)

add_library(EyeringFrameSampler SHARED
  src/main/cpp/OnLoad.cpp
  ../cpp/HybridFrameSampler.cpp
  ../cpp/ResamplePlane.cpp
  ../cpp/SampleRegion.cpp
)
include(${CMAKE_SOURCE_DIR}/../nitrogen/generated/android/EyeringFrameSampler+autolinking.cmake)

target_include_directories(EyeringFrameSampler PRIVATE ../cpp)
# The pixel loops depend on auto-vectorization, in debug builds too.
target_compile_options(EyeringFrameSampler PRIVATE -O3)
