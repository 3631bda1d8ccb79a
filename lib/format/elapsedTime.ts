/** Formats a duration as "45 s", "42 min" or "2 h 5 min", rounded down. */
export function formatElapsedTime(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const totalMinutes = Math.floor(totalSeconds / 60);
  if (totalMinutes === 0) return `${totalSeconds} s`;
  if (totalMinutes < 60) return `${totalMinutes} min`;
  return `${Math.floor(totalMinutes / 60)} h ${totalMinutes % 60} min`;
}
