import { CustomSource, Input, MP4, QTFF, type InputVideoTrack } from 'mediabunny';

import type { FilePath, FileSystem } from '@/lib/services/fileSystem';

export type ClipInput = { input: Input; videoTrack: InputVideoTrack; sizeBytes: number };

/** Opens the clip at `path` for the duration of `readClip`. Only the bytes that `readClip` requests are loaded. */
export async function withClipInput<Result>(
  fileSystem: Pick<FileSystem, 'getFileInfo' | 'openFile'>,
  path: FilePath,
  readClip: (clip: ClipInput) => Promise<Result>,
): Promise<Result> {
  const fileInfo = await fileSystem.getFileInfo(path);
  if (fileInfo === null) throw new Error(`path must be an existing file, received ${path}`);
  const { sizeBytes } = fileInfo;
  const handle = await fileSystem.openFile(path);
  const input = new Input({
    formats: [MP4, QTFF],
    source: new CustomSource({
      getSize: () => sizeBytes,
      read: (start, end) => handle.readBytes(start, end - start),
      // Each packet is read once, so a cache would only keep it in memory.
      maxCacheSize: 0,
    }),
  });
  try {
    const videoTrack = await input.getPrimaryVideoTrack();
    if (videoTrack === null) throw new Error(`${path} has no video track`);
    return await readClip({ input, videoTrack, sizeBytes });
  } finally {
    input.dispose();
    await handle.closeFile();
  }
}
