// Every key belongs to the signed-in user, and is removed at sign-out.
import * as z from "zod";
import { DAY_MS } from "../../domain/days";
import type { AnyRecord, Instant } from "../../domain/model";
import { createJsonStore } from "../storage/jsonStore";

/** An older event is never announced, so nothing about it has to be stored. */
export const MAX_EVENT_AGE_MS = 7 * DAY_MS;

const preferenceSchema = z.enum(["offered", "on", "off"]);
export type AlertPreference = z.infer<typeof preferenceSchema>;

const preferenceStore = createJsonStore("mohar/alerts/preference", preferenceSchema);
const checkpointStore = createJsonStore("mohar/alerts/checkpoint", z.number());
const handledStore = createJsonStore("mohar/alerts/handled/", z.object({ seq: z.number(), storedAt: z.number() }));

/** Null until the user's first submission or decision, or their first use of the switch. */
export const loadPreference = () => preferenceStore.get("");
export const savePreference = (preference: AlertPreference) => preferenceStore.put("", preference);

/** The time of the newest event that a check has read. */
export const loadCheckpoint = async () => (await checkpointStore.get("")) ?? 0;
export const saveCheckpoint = (time: Instant) => checkpointStore.put("", time);

/** The `seq` through which a record's events have been announced or shown on this phone. */
export const loadHandledSeq = async (recordId: string) => (await handledStore.get(recordId))?.seq ?? 0;
export const saveHandledSeq = ({ id, lastSeq }: Pick<AnyRecord, "id" | "lastSeq">) =>
  handledStore.put(id, { seq: lastSeq, storedAt: Date.now() });

export async function pruneHandledSeqs(): Promise<void> {
  const expiredEntries = (await handledStore.entries()).filter(
    ([, { storedAt }]) => storedAt < Date.now() - MAX_EVENT_AGE_MS,
  );
  await Promise.all(expiredEntries.map(([recordId]) => handledStore.remove(recordId)));
}

export async function clearAlertStorage(): Promise<void> {
  await Promise.all([preferenceStore.clear(), checkpointStore.clear(), handledStore.clear()]);
}
