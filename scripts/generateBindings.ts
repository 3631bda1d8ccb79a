import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

const MODULES_DIRECTORY = path.join(__dirname, '../modules');
const NITROGEN_PATH = require.resolve('nitrogen');

for (const moduleName of readdirSync(MODULES_DIRECTORY)) {
  const moduleDirectory = path.join(MODULES_DIRECTORY, moduleName);
  if (!existsSync(path.join(moduleDirectory, 'nitro.json'))) continue;
  execFileSync(process.execPath, [NITROGEN_PATH, '--log-level', 'error'], { cwd: moduleDirectory, stdio: 'inherit' });
  console.log(`Generated the Nitro bindings of modules/${moduleName}`);
}
