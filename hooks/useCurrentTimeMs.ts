import { useEffect, useState } from 'react';

/** Returns the epoch time, and renders the calling component again every `intervalMs`. */
export function useCurrentTimeMs(intervalMs: number): number {
  const [currentTimeMs, setCurrentTimeMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setCurrentTimeMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return currentTimeMs;
}
