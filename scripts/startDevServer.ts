import { spawn } from 'node:child_process';
import { cpSync } from 'node:fs';

// The browser fetches the WebAssembly builds of Skia and LiteRT at run time, so they are served as static files.
cpSync('node_modules/canvaskit-wasm/bin/full', 'dev/public/canvaskit', { recursive: true });
cpSync('node_modules/@litertjs/core/wasm', 'dev/public/litert', { recursive: true });

const server = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', 'dev', '--localhost', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Skips the download of React Native DevTools.
      EXPO_UNSTABLE_HEADLESS: '1',
      // Lazy bundles cannot be served from outside dev/.
      EXPO_NO_METRO_LAZY: '1',
    },
  },
);

for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => server.kill(signal));
server.on('exit', (exitCode) => process.exit(exitCode ?? 1));
