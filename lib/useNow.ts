import { useEffect, useState } from "react";
import type { Instant } from "../domain/model";

const TICK_MS = 30_000;

/** The time, often enough for "waiting 5 min" to stay true on an open screen. */
export function useNow(): Instant {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
