import { pipeline } from 'node:stream/promises';

import { loadNodeDetector } from '@/dev/detection/loadNodeDetector';

import { parseReplayArguments } from './replay/parseReplayArguments';
import { replayVideo, type ReplayRecord } from './replay/replayVideo';
import { runScript } from './runScript';

function roundNumber(key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(key === 'timestampMs' ? 1 : 5)) : value;
}

async function* formatRecords(records: AsyncIterable<ReplayRecord>): AsyncGenerator<string> {
  for await (const record of records) yield `${JSON.stringify(record, roundNumber)}\n`;
}

async function main(): Promise<void> {
  const { videoPath, circle, zone } = parseReplayArguments(process.argv.slice(2));
  const records = replayVideo(videoPath, { detector: await loadNodeDetector(), circle, zone });
  await pipeline(formatRecords(records), process.stdout, { end: false });
}

runScript(main);
