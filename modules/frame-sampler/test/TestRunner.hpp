#pragma once

#include <cstdint>
#include <cstdlib>
#include <functional>
#include <iostream>
#include <stdexcept>
#include <string>
#include <vector>

struct TestCase {
  std::string name;
  std::function<void()> body;
};

inline void expectBytes(const std::vector<uint8_t>& actual, const std::vector<int>& expected, int tolerance = 0) {
  if (actual.size() != expected.size()) {
    throw std::runtime_error("expected " + std::to_string(expected.size()) + " bytes, received " +
                             std::to_string(actual.size()));
  }
  for (size_t index = 0; index < actual.size(); index++) {
    if (std::abs(actual[index] - expected[index]) <= tolerance) continue;
    throw std::runtime_error("expected " + std::to_string(expected[index]) + " at index " + std::to_string(index) +
                             ", received " + std::to_string(actual[index]));
  }
}

inline void expectInvalidArgument(const std::string& expectedPrefix, const std::function<void()>& operation) {
  std::string message = "no exception";
  try {
    operation();
  } catch (const std::invalid_argument& error) {
    message = error.what();
  }
  if (!message.starts_with(expectedPrefix)) throw std::runtime_error("expected " + expectedPrefix + ", got " + message);
}

/** Returns the process exit code. */
inline int runTests(const std::vector<TestCase>& testCases) {
  size_t passedCount = 0;
  for (const TestCase& testCase : testCases) {
    try {
      testCase.body();
      passedCount++;
    } catch (const std::exception& error) {
      std::cerr << "FAILED " << testCase.name << ": " << error.what() << "\n";
    }
  }
  std::cout << passedCount << " of " << testCases.size() << " C++ tests passed\n";
  return passedCount == testCases.size() ? EXIT_SUCCESS : EXIT_FAILURE;
}
