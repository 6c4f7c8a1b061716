import { useEffect, useEffectEvent, useState } from "react";

/** What `load` finds on the phone, or undefined for the moment that it takes. */
export function useFromStorage<T>(load: () => Promise<T>): T | undefined {
  const [found, setFound] = useState<T>();
  const start = useEffectEvent(() => void load().then(setFound));
  useEffect(() => start(), []);
  return found;
}
