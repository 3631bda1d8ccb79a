import Papa from 'papaparse';

import type { Capture } from '@/lib/captures/capture';

export type ExportFormat = 'csv' | 'json';

/** A file is `header`, then the serialized batches joined by `separator`, then `footer`. */
type Serializer = {
  header: string;
  separator: string;
  footer: string;
  serializeBatch: (captures: Capture[], includeFileNames: boolean) => string;
};

const BYTE_ORDER_MARK = '\uFEFF';
const CRLF = '\r\n';
const CSV_COLUMNS = ['id', 'createdAt', 'kind', 'source', 'note', 'lat', 'lon', 'precisionM', 'file'];

const CSV_OPTIONS = {
  newline: CRLF,
  quotes: CSV_COLUMNS.map((column) => column === 'note'),
  // Applies to strings only. The library's default pattern misses a formula that contains a line break.
  escapeFormulae: /^[=+\-@\t\r]/,
};

function serializeCsvBatch(captures: Capture[], includeFileNames: boolean): string {
  const rows = captures.map(({ id, createdAt, kind, source, note, lat, lon, precisionM, mediaPath }) => {
    return [id, createdAt, kind, source, note, lat, lon, precisionM, includeFileNames ? mediaPath : null];
  });
  return Papa.unparse(rows, CSV_OPTIONS);
}

function serializeJsonBatch(captures: Capture[], includeFileNames: boolean): string {
  return captures
    .map((capture) => (includeFileNames ? capture : { ...capture, mediaPath: undefined, originalPath: undefined }))
    .map((record) => JSON.stringify(record))
    .join(',\n');
}

export const SERIALIZERS: Record<ExportFormat, Serializer> = {
  csv: {
    header: BYTE_ORDER_MARK + CSV_COLUMNS.join(',') + CRLF,
    separator: CRLF,
    footer: CRLF,
    serializeBatch: serializeCsvBatch,
  },
  json: { header: '[\n', separator: ',\n', footer: '\n]\n', serializeBatch: serializeJsonBatch },
};
