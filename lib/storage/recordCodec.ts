import type { ZodType } from 'zod';

const SCHEMA_VERSION = 1;

/** Serializes a stored value as `{ schemaVersion, data }`. */
export function encodeRecord(data: unknown): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, data });
}

/** Returns `null` when `text` is absent, is not JSON, has another `schemaVersion` or does not match `schema`. */
export function decodeRecord<Data>(text: string | null, schema: ZodType<Data>): Data | null {
  if (text === null) return null;
  try {
    const { schemaVersion, data } = JSON.parse(text);
    return schemaVersion === SCHEMA_VERSION ? schema.parse(data) : null;
  } catch {
    return null;
  }
}
