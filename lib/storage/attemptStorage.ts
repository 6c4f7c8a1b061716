import * as z from "zod";
import type { AttemptStorage, StoredAttempt } from "../commands/attemptManager";
import type { Intent } from "../commands/intent";
import { clearCopies } from "./copies";
import { format1FormSchema, format1SheetSchema, migrateForms, migrateSheets } from "./format1";
import { createJsonStore, type JsonStore } from "./jsonStore";

const callSchema = z.object({
  opId: z.string(),
  target: z.object({ id: z.string(), version: z.number() }),
  // Only ever compared with a new intent, never sent.
  intent: z.custom<Intent | null>(),
  input: z.unknown(),
  success: z.string(),
  subject: z.string().optional(),
  missCount: z.number(),
});

const attemptSchema = z.object({
  format: z.literal(2),
  key: z.string(),
  input: z.unknown(),
  editedAt: z.number(),
  calls: z.array(callSchema),
});

const getAttemptStore = (userId: string) => createJsonStore<StoredAttempt>(`mohar/attempt/${userId}/`, attemptSchema);

export function createAttemptStorage(userId: string): AttemptStorage {
  const { put, remove } = getAttemptStore(userId);
  return {
    // When storage is full, saved copies are evicted, since they can be loaded again.
    put: (key, attempt) => put(key, attempt).catch(() => clearCopies().then(() => put(key, attempt))),
    remove,
  };
}

/** Old values are removed only once their replacements are stored. If that fails, the next launch migrates again. */
async function migrateStore<T>(
  oldStore: JsonStore<T>,
  migrate: (entries: [string, T][]) => StoredAttempt[],
  currentAttempts: StoredAttempt[],
  storage: AttemptStorage,
): Promise<StoredAttempt[]> {
  const entries = await oldStore.entries();
  const attempts = migrate(entries).filter(({ key }) => !currentAttempts.some((current) => current.key === key));
  const writes = await Promise.allSettled(attempts.map((attempt) => storage.put(attempt.key, attempt)));
  if (writes.every(({ status }) => status === "fulfilled"))
    await Promise.allSettled(entries.map(([name]) => oldStore.remove(name)));
  return attempts;
}

/** The user's stored attempts, including the forms and sheets that format 1 stored. */
export async function loadAttempts(userId: string): Promise<StoredAttempt[]> {
  const storage = createAttemptStorage(userId);
  const formStore = createJsonStore(`mohar/form/${userId}/`, format1FormSchema);
  const sheetStore = createJsonStore(`mohar/sheet/${userId}/`, format1SheetSchema);
  const attempts = await getAttemptStore(userId).all();
  return [
    ...attempts,
    ...(await migrateStore(formStore, migrateForms, attempts, storage)),
    ...(await migrateStore(sheetStore, migrateSheets, attempts, storage)),
  ];
}
