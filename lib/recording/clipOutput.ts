import { MovOutputFormat, Mp4OutputFormat, Output, StreamTarget, type StreamTargetChunk } from 'mediabunny';

import type { AppLifecycle } from '@/lib/services/appLifecycle';
import type { FileHandle, FilePath, FileSystem } from '@/lib/services/fileSystem';

/** Muxing and writing are synchronous, so the writer yields the JS thread each time it has written this much. */
const YIELD_INTERVAL_BYTES = 256 * 1024;

/** Without `appLifecycle`, writing pauses while an Android app is in the background. */
export type ClipStorage = {
  fileSystem: Pick<FileSystem, 'getFileInfo' | 'openFile' | 'moveFile' | 'deleteFile' | 'getFreeBytes'>;
  appLifecycle?: AppLifecycle;
};

/** A fragmented file stays readable when it is truncated. A plain one is what photo libraries and players expect. */
export type ClipTarget = { path: FilePath; isFragmented: boolean };

/** Android stops JS timers in the background, where there is also no UI to yield to. */
function yieldToEventLoop(appLifecycle: AppLifecycle | undefined): Promise<void> {
  if (appLifecycle?.isForeground() === false) return Promise.resolve();
  return new Promise((resolve) => {
    const timeoutId = setTimeout(resumeWriting, 0);
    const removeListener = appLifecycle?.addForegroundListener(resumeWriting);

    function resumeWriting(): void {
      clearTimeout(timeoutId);
      removeListener?.();
      resolve();
    }
  });
}

function createFileTarget(handle: FileHandle, appLifecycle: AppLifecycle | undefined): StreamTarget {
  let bytesSinceYield = 0;
  const stream = new WritableStream<StreamTargetChunk>({
    async write({ position, data }) {
      handle.writeBytes(position, data);
      bytesSinceYield += data.length;
      if (bytesSinceYield < YIELD_INTERVAL_BYTES) return;
      bytesSinceYield = 0;
      // The stream's backpressure suspends the muxer too.
      await yieldToEventLoop(appLifecycle);
    },
  });
  return new StreamTarget(stream);
}

/** Streams the tracks that `writeTracks` adds to a new file, in the container that the path's extension names. */
export async function withClipOutput<Result>(
  { fileSystem, appLifecycle }: ClipStorage,
  { path, isFragmented }: ClipTarget,
  writeTracks: (output: Output) => Promise<Result>,
): Promise<Result> {
  const OutputFormat = path.endsWith('.mov') ? MovOutputFormat : Mp4OutputFormat;
  const handle = await fileSystem.openFile(path);
  try {
    const output = new Output({
      // With no minimum duration, each key frame starts a fragment.
      format: new OutputFormat({ fastStart: isFragmented && 'fragmented', minimumFragmentDuration: 0 }),
      target: createFileTarget(handle, appLifecycle),
    });
    const result = await writeTracks(output);
    await output.finalize();
    return result;
  } finally {
    await handle.closeFile();
  }
}
