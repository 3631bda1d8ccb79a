import { writeFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { createMemoryFileSystem } from '@/dev/fakes/memoryFileSystem';
import { probeClip } from '@/e2e/support/ffmpeg';
import { recoverClip } from '@/lib/recording/recoverClip';
import { AAC_FORMAT, PCM_FORMAT } from '@/test/fakes/encodedPackets';
import { truncateInFrame, writeTestClip } from '@/test/support/writeTestClip';

// The browser encodes Opus, so the phones' audio formats are checked on test packets.
const FORMATS = [
  { path: 'media/clip.mp4', audioFormat: AAC_FORMAT, codecs: ['h264', 'aac'] },
  { path: 'media/clip.mov', audioFormat: PCM_FORMAT, codecs: ['h264', 'pcm_s16le'] },
];

function probeFile(fileSystem, path) {
  const outputPath = test.info().outputPath('clip');
  writeFileSync(outputPath, fileSystem.files.get(path));
  return probeClip(outputPath);
}

for (const { path, audioFormat, codecs } of FORMATS) {
  test(`ffmpeg decodes a clip with ${audioFormat.codec} audio that starts inside the buffer`, async () => {
    const fileSystem = createMemoryFileSystem();

    await writeTestClip({ fileSystem }, { path, audioFormat, durationS: 10, startUs: 2e6 });

    expect(probeFile(fileSystem, path)).toEqual({ durationS: expect.closeTo(8, 1), codecs, decodeErrors: '' });
  });

  test(`ffmpeg decodes a clip with ${audioFormat.codec} audio that was recovered after a crash`, async () => {
    const fileSystem = createMemoryFileSystem();
    await writeTestClip({ fileSystem }, { path, audioFormat, durationS: 10, isFragmented: true });
    truncateInFrame(fileSystem, path, 186);

    await recoverClip(fileSystem, path);

    expect(probeFile(fileSystem, path)).toEqual({ durationS: expect.closeTo(6.2, 1), codecs, decodeErrors: '' });
  });
}
