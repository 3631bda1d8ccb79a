import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Creates `directory` for the duration of `operation`. */
export async function runInTemporaryDirectory(operation: (directory: string) => void | Promise<void>): Promise<void> {
  const directory = mkdtempSync(path.join(tmpdir(), 'eyering-'));
  try {
    await operation(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
