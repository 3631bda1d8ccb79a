import { cpSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { BUILD_DIRECTORY, runCompiler, runSamplerProgram } from './cppProgram';
import { PROJECT_ROOT } from './project';

const NITRO_SOURCE_DIRECTORY = path.join(PROJECT_ROOT, 'node_modules/react-native-nitro-modules/cpp');
const JSI_DIRECTORY = path.join(PROJECT_ROOT, 'node_modules/react-native/ReactCommon/jsi');
const SANITIZER_FLAGS = ['-O1', '-fsanitize=address,undefined,float-cast-overflow', '-fno-sanitize-recover=all'];

/** CocoaPods and Prefab expose Nitro's headers as one flat `NitroModules` directory. */
function copyNitroHeaders(): void {
  const filePaths = readdirSync(NITRO_SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' });
  for (const headerPath of filePaths.filter((filePath) => filePath.endsWith('.hpp'))) {
    const targetPath = path.join(BUILD_DIRECTORY, 'NitroModules', path.basename(headerPath));
    cpSync(path.join(NITRO_SOURCE_DIRECTORY, headerPath), targetPath);
  }
}

/** Runs the sampler's tests under sanitizers, and type-checks its Nitro object. Throws on any failure. */
export function checkCpp(): void {
  console.log(runSamplerProgram('test/SampleRegionTest.cpp', [...SANITIZER_FLAGS, '-D_GLIBCXX_ASSERTIONS']));

  copyNitroHeaders();
  const headerDirectories = [BUILD_DIRECTORY, JSI_DIRECTORY, 'nitrogen/generated/shared/c++'];
  const includeFlags = headerDirectories.flatMap((directory) => ['-isystem', directory]);
  runCompiler(['-fsyntax-only', ...includeFlags, 'cpp/HybridFrameSampler.cpp']);
}
