import { QueryClient } from "@tanstack/react-query";

const GC_TIME_MS = 24 * 60 * 60 * 1000;

/** A `staleTime`. With 0, data that was loaded while the phone's clock was fast would count as fresh. */
export const ALWAYS_STALE = -Infinity;

/** For queries that the change feed keeps current. It limits how long a write made outside the app can go unseen. */
export const LIVE_STALE_TIME_MS = 10 * 60 * 1000;

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { retry: 1, staleTime: ALWAYS_STALE, gcTime: GC_TIME_MS },
      // By default a change made offline is sent when the connection returns, long after its user has moved on.
      mutations: { networkMode: "always" },
    },
  });
