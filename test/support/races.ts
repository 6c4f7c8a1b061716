export const times = <T>(count: number, make: (index: number) => T) =>
  Array.from({ length: count }, (_, index) => make(index));

/** How many of the calls were done, and how many failed with each message. */
export async function countOutcomes(calls: Promise<unknown>[]) {
  const counts: Record<string, number> = {};
  for (const result of await Promise.allSettled(calls)) {
    const outcome = result.status === "fulfilled" ? "done" : result.reason.message;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
