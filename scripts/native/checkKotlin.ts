import { execFileSync } from 'node:child_process';

import { listSourceFiles, PROJECT_ROOT } from './project';

/** Requires ktlint on PATH. Finds syntax and style errors only: type checking requires the Android SDK. */
export function checkKotlin(): void {
  execFileSync('ktlint', ['--relative', ...listSourceFiles('*.kt')], { cwd: PROJECT_ROOT, stdio: 'inherit' });
}
