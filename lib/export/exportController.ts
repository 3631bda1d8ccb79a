import dayjs from 'dayjs';

import type { CaptureIndex, DayRange } from '@/lib/captures/captureIndex';
import type { CaptureKey, GroupKey } from '@/lib/captures/captureKey';
import type { CapturesController } from '@/lib/captures/capturesController';
import { formatLocalTimestamp } from '@/lib/format/timestamp';
import type { FilePath, FileSystem } from '@/lib/services/fileSystem';
import type { KeyValueStore } from '@/lib/services/keyValueStore';
import type { ShareSheet } from '@/lib/services/shareSheet';
import { encodeRecord } from '@/lib/storage/recordCodec';

import type { ExportFormat } from './exportFormats';
import { writeExportFile, type ExportOptions } from './writeExportFile';

const JOB_KEY_PREFIX = 'exportJob:';
const FILE_NAME_PREFIX = 'eyering-records-';

export type ExportScope = { type: 'range'; range: DayRange } | { type: 'selection'; groupKeys: GroupKey[] };

type ExportJob = {
  id: string;
  format: ExportFormat;
  range: DayRange | null;
  /** Empty for a date range, whose ids could exceed the size limit of a stored value. */
  captureIds: string[];
  createdAt: string;
  filePath: FilePath;
};

export type ExportResult = { unreadableCount: number };

export type ExportController = {
  /** Writes the file and opens the share sheet. It only reads captures, so a rejection loses nothing. */
  exportRecords: (scope: ExportScope, options: ExportOptions) => Promise<ExportResult>;
  /** Call at start-up, so that an export does not outlive a deleted capture or a removed location. Never rejects. */
  purgeExports: () => Promise<void>;
};

type Dependencies = {
  fileSystem: FileSystem;
  keyValueStore: KeyValueStore;
  shareSheet: ShareSheet;
  createUuid: () => string;
  captures: Pick<CapturesController, 'loadIndex' | 'readCaptures'>;
};

/** Oldest first. */
export function listKeysInScope(index: CaptureIndex, scope: ExportScope): CaptureKey[] {
  return scope.type === 'range'
    ? index.listKeysInRange(scope.range)
    : scope.groupKeys.flatMap(index.listKeysInGroup).sort();
}

export function createExportController(dependencies: Dependencies): ExportController {
  const { fileSystem, keyValueStore, shareSheet, createUuid, captures } = dependencies;

  async function exportRecords(scope: ExportScope, options: ExportOptions): Promise<ExportResult> {
    const keys = listKeysInScope(await captures.loadIndex(), scope);
    const filePath: FilePath = `cache/${FILE_NAME_PREFIX}${dayjs().format('YYYY-MM-DD-HHmmss')}.${options.format}`;
    const captureIds = await writeExportFile(dependencies, filePath, keys, options).catch(async (error) => {
      await fileSystem.deleteFile(filePath);
      throw error;
    });
    const job: ExportJob = {
      id: createUuid(),
      format: options.format,
      range: scope.type === 'range' ? scope.range : null,
      captureIds: scope.type === 'selection' ? captureIds : [],
      createdAt: formatLocalTimestamp(Date.now()),
      filePath,
    };
    await keyValueStore.setItem(JOB_KEY_PREFIX + job.id, encodeRecord(job));
    await shareSheet.shareFile(filePath);
    return { unreadableCount: keys.length - captureIds.length };
  }

  async function purgeExports(): Promise<void> {
    for (const fileName of await fileSystem.listFileNames('cache')) {
      if (fileName.startsWith(FILE_NAME_PREFIX)) await fileSystem.deleteFile(`cache/${fileName}`);
    }
    const jobKeys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(JOB_KEY_PREFIX));
    if (jobKeys.length > 0) await keyValueStore.multiRemove(jobKeys);
  }

  return {
    exportRecords,
    purgeExports: () => purgeExports().catch((error) => console.warn('purgeExports failed', error)),
  };
}
