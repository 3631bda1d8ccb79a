import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Lists the files that match the git `pathspecs` and are not ignored, relative to `PROJECT_ROOT`. */
export function listSourceFiles(...pathspecs: string[]): string[] {
  const gitArguments = ['ls-files', '-z', '--cached', '--others', '--exclude-standard', '--', ...pathspecs];
  return execFileSync('git', gitArguments, { cwd: PROJECT_ROOT, encoding: 'utf8' })
    .split('\0')
    .filter((filePath) => filePath !== '' && existsSync(path.join(PROJECT_ROOT, filePath)));
}

export function runExpo(
  projectDirectory: string,
  expoArguments: string[],
  environment: Record<string, string> = {},
): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
