import { getDay, getYear } from "../../../domain/days";
import { MAX_NEW_RECORDS_PER_DAY } from "../../../domain/limits";
import type { Instant, Kind } from "../../../domain/model";
import { Refusal } from "../../../domain/refusals";
import type { CommandContext } from "../commandContext";

export const getCounterId = (kind: Kind, now: Instant) => `${kind.toUpperCase()}-${getYear(now)}`;

export const formatRecordNumber = (prefix: string, serial: number) => `${prefix}-${String(serial).padStart(5, "0")}`;

/** The counter moves in the record's own commit, so a refused or failed call leaves no gap. */
export async function allocateNumber(kind: Kind, { store, now }: CommandContext): Promise<string> {
  const id = getCounterId(kind, now);
  const next = (await store.get("counters", id))?.next ?? 1;
  await store.put("counters", { id, next: next + 1 });
  return formatRecordNumber(id, next);
}

/** Counts a new record against the actor's limit for the day, and refuses it past that limit. */
export async function consumeDailyQuota({ store, actor, now }: CommandContext) {
  const day = getDay(now);
  const quota = await store.get("dailyQuotas", actor.id);
  const recordCount = quota?.day === day ? quota.recordCount : 0;
  if (recordCount >= MAX_NEW_RECORDS_PER_DAY) throw new Refusal("too-many-records");
  await store.put("dailyQuotas", { id: actor.id, day, recordCount: recordCount + 1 });
}
