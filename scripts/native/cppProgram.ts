import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from './project';

export const BUILD_DIRECTORY = path.join(PROJECT_ROOT, 'node_modules/.cache/frame-sampler');

const PORTABLE_SOURCES = ['cpp/ResamplePlane.cpp', 'cpp/SampleRegion.cpp'];

/** Relative paths in `compilerArguments` are resolved from modules/frame-sampler. */
export function runCompiler(compilerArguments: string[]): void {
  execFileSync('g++', ['-std=c++20', '-Wall', '-Wextra', '-Icpp', ...compilerArguments], {
    cwd: path.join(PROJECT_ROOT, 'modules/frame-sampler'),
    stdio: 'inherit',
  });
}

/** Links `sourcePath` with the portable sampler, runs the program and returns its standard output. */
export function runSamplerProgram(sourcePath: string, compilerFlags: string[]): string {
  const programPath = path.join(BUILD_DIRECTORY, path.basename(sourcePath, '.cpp'));
  mkdirSync(BUILD_DIRECTORY, { recursive: true });
  runCompiler([...compilerFlags, sourcePath, ...PORTABLE_SOURCES, '-o', programPath]);
  return execFileSync(programPath, { encoding: 'utf8' }).trim();
}
