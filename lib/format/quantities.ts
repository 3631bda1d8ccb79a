/** Formats 74,900 ms as "1:14". */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Uses decimal units, as the phones' storage settings do, and rounds down. */
export function formatBytes(byteCount: number): string {
  if (byteCount >= 10e9) return `${Math.floor(byteCount / 1e9)} GB`;
  if (byteCount >= 1e9) return `${Math.floor(byteCount / 1e8) / 10} GB`;
  return `${Math.floor(byteCount / 1e6)} MB`;
}

/** Formats (1, "photo") as "1 photo", and (2000, "photo") as "2,000 photos". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count.toLocaleString('en-GB')} ${singularNoun}${count === 1 ? '' : 's'}`;
}
