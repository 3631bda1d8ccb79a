import { readJpegMetadata } from '@/lib/jpeg/readJpegMetadata';
import { recoverClip } from '@/lib/recording/recoverClip';
import type { FilePath, FileSystem } from '@/lib/services/fileSystem';

import type { Capture } from './capture';

export type MediaDetails = Pick<Capture, 'width' | 'height' | 'durationMs' | 'prerollSeconds' | 'iso' | 'shutterS'>;

/** Reads the details of a file whose capture did not finish. Rejects when it is not a readable photo or clip. */
export async function readMediaDetails(fileSystem: FileSystem, path: FilePath): Promise<MediaDetails> {
  if (path.endsWith('.jpg')) {
    const { size, iso, shutterS } = readJpegMetadata(await fileSystem.readFile(path));
    return { ...size, durationMs: null, prerollSeconds: 0, iso, shutterS };
  }
  const { size, durationMs } = await recoverClip(fileSystem, path);
  return { ...size, durationMs: Math.round(durationMs), prerollSeconds: 0, iso: null, shutterS: null };
}
