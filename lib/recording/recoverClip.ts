import type { FilePath, FileSystem } from '@/lib/services/fileSystem';

import { defragmentClip } from './defragmentClip';
import { readClipInfo, type ClipInfo } from './readClipInfo';

const BOX_HEADER_BYTES = 8;
const FRAGMENTED_FILE_BOX_TYPES = ['ftyp', 'moov', 'moof'];

async function isClipFragmented(fileSystem: FileSystem, path: FilePath): Promise<boolean> {
  if ((await fileSystem.getFileInfo(path)) === null) return false;
  const handle = await fileSystem.openFile(path);
  try {
    let offset = 0;
    for (const expectedType of FRAGMENTED_FILE_BOX_TYPES) {
      const header = await handle.readBytes(offset, BOX_HEADER_BYTES);
      if (String.fromCharCode(...header.subarray(4)) !== expectedType) return false;
      offset += new DataView(header.buffer, header.byteOffset).getUint32(0);
    }
    return true;
  } finally {
    await handle.closeFile();
  }
}

/** Completes a clip whose writing was interrupted. Rejects when the file holds no playable video. */
export async function recoverClip(fileSystem: FileSystem, path: FilePath): Promise<ClipInfo> {
  if (await isClipFragmented(fileSystem, path)) await defragmentClip({ fileSystem }, path);
  return readClipInfo(fileSystem, path);
}
