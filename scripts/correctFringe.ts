import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { correctJpegBytes } from '@/dev/imaging/correctJpegBytes';

import { runScript } from './runScript';

/** OUTPUT gets what the photo library would get: the corrected photo, or an exact copy of a skipped one. */
async function main(): Promise<void> {
  const [inputPath, outputPath] = process.argv.slice(2);
  if (!inputPath || !outputPath) throw new Error('Usage: npm run correct-fringe -- INPUT OUTPUT');
  if (path.resolve(inputPath) === path.resolve(outputPath)) {
    throw new Error(`OUTPUT must differ from INPUT so that the original is kept, received ${outputPath}`);
  }
  const inputBytes = await readFile(inputPath);
  const correctedBytes = await correctJpegBytes(inputBytes);
  await writeFile(outputPath, correctedBytes ?? inputBytes);
  console.log(correctedBytes ? 'applied' : 'skipped');
}

runScript(main);
