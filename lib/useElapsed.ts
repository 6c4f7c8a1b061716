import { useEffect, useState } from "react";

/** Turns true `ms` after mounting, and starts again whenever `since` changes. */
export function useElapsed(ms: number, since: string | number = 0): boolean {
  const [elapsedSince, setElapsedSince] = useState<string | number | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setElapsedSince(since), ms);
    return () => clearTimeout(timer);
  }, [ms, since]);
  return elapsedSince === since;
}
