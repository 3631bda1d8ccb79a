import { computePercentile } from '@/scripts/benchmarks/support';

import { runSamplerProgram } from './cppProgram';

export type SampleRegionTiming = { label: string; medianMs: number; p95Ms: number };

/** Builds the C++ sampler at the phone's optimization level, and returns its CPU time for typical requests. */
export function measureSampleRegion(): SampleRegionTiming[] {
  return runSamplerProgram('test/SampleRegionBenchmark.cpp', ['-O3'])
    .split('\n')
    .map((line) => {
      const { label, durationsMs }: { label: string; durationsMs: number[] } = JSON.parse(line);
      return { label, medianMs: computePercentile(durationsMs, 50), p95Ms: computePercentile(durationsMs, 95) };
    });
}
