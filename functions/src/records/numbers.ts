import { getYear } from "../../../domain/days";
import type { Instant, Kind } from "../../../domain/model";
import type { Actor, CommandContext } from "../work";

export const counterId = (kind: Kind, now: Instant) => `${kind.toUpperCase()}-${getYear(now)}`;

export const formatRecordNumber = (prefix: string, serial: number) => `${prefix}-${String(serial).padStart(5, "0")}`;

/** The counter moves in the record's own commit, so a refused or failed call leaves no gap. */
export async function takeNumber(kind: Kind, { store, now }: CommandContext<Actor>): Promise<string> {
  const id = counterId(kind, now);
  const next = (await store.get("counters", id))?.next ?? 1;
  await store.put("counters", { id, next: next + 1 });
  return formatRecordNumber(id, next);
}
