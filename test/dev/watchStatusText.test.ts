import { readFileSync } from 'node:fs';

import { WATCH_STATUS_TEXT } from '@/dev/panel/watchStatusText';

// tsc keeps WATCH_STATUS_TEXT complete, so a status that is added to the protocol fails here until both watches have it.
const EXPECTED_LABELS = Object.entries(WATCH_STATUS_TEXT).map(([status, { label }]) => [status, label]);

it.each([
  ['targets/watchos/WatchStatus.swift', /case \.(\w+): return "(.+)"/g],
  ['targets/wear/src/main/java/app/eyering/wear/WatchStatus.kt', /\("(\w+)", "(.+)",/g],
])('%s labels every status of the protocol', (filePath, labelPattern) => {
  const labels = [...readFileSync(filePath, 'utf8').matchAll(labelPattern)].map(([, status, label]) => [status, label]);

  expect(labels).toEqual(EXPECTED_LABELS);
});
