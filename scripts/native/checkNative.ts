import { runScript } from '@/scripts/runScript';

import { checkAutolinking } from './checkAutolinking';
import { checkBundles } from './checkBundles';
import { checkCpp } from './checkCpp';
import { checkKotlin } from './checkKotlin';
import { checkPhonePrebuild, checkWatchPrebuild } from './checkPrebuild';
import { checkSwift } from './checkSwift';

const CHECKS: Record<string, () => void | Promise<void>> = {
  cpp: checkCpp,
  swift: checkSwift,
  kotlin: checkKotlin,
  autolinking: checkAutolinking,
  prebuild: checkPhonePrebuild,
  'prebuild-watch': checkWatchPrebuild,
  bundles: checkBundles,
};

async function main(): Promise<void> {
  const checkNames = Object.keys(CHECKS);
  const requestedNames = process.argv.slice(2);
  if (!requestedNames.every((name) => checkNames.includes(name))) {
    throw new Error(`Usage: npm run test:native -- [${checkNames.join('|')}]...`);
  }
  for (const name of requestedNames.length > 0 ? requestedNames : checkNames) {
    console.log(`Checking ${name}`);
    await CHECKS[name]();
  }
  console.log('Native checks passed');
}

runScript(main);
