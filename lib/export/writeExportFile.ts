import type { CaptureKey } from '@/lib/captures/captureKey';
import type { CapturesController } from '@/lib/captures/capturesController';
import type { FilePath, FileSystem } from '@/lib/services/fileSystem';

import { SERIALIZERS, type ExportFormat } from './exportFormats';

/** Bounds memory and the time between progress reports. AsyncStorage's `multiGet` is quadratic in the key count. */
const BATCH_SIZE = 250;

export type ExportOptions = {
  format: ExportFormat;
  includeFileNames: boolean;
  /** Receives the completed fraction, 0-1. */
  onProgress: (fraction: number) => void;
};

type Dependencies = { fileSystem: FileSystem; captures: Pick<CapturesController, 'readCaptures'> };

/** Writes the readable records among `keys` to a new file at `path`, and resolves with their ids. */
export async function writeExportFile(
  { fileSystem, captures }: Dependencies,
  path: FilePath,
  keys: CaptureKey[],
  { format, includeFileNames, onProgress }: ExportOptions,
): Promise<string[]> {
  const { header, separator, footer, serializeBatch } = SERIALIZERS[format];
  const captureIds: string[] = [];
  const encoder = new TextEncoder();
  await fileSystem.deleteFile(path);
  const file = await fileSystem.openFile(path);
  let offset = 0;

  function appendText(text: string): void {
    const bytes = encoder.encode(text);
    file.writeBytes(offset, bytes);
    offset += bytes.length;
  }

  try {
    appendText(header);
    for (let start = 0; start < keys.length; start += BATCH_SIZE) {
      const batchKeys = keys.slice(start, start + BATCH_SIZE);
      const batch = (await captures.readCaptures(batchKeys)).filter((capture) => capture !== null);
      if (batch.length > 0 && captureIds.length > 0) appendText(separator);
      if (batch.length > 0) appendText(serializeBatch(batch, includeFileNames));
      captureIds.push(...batch.map((capture) => capture.id));
      onProgress((start + batchKeys.length) / keys.length);
    }
    appendText(footer);
  } finally {
    await file.closeFile();
  }
  return captureIds;
}
