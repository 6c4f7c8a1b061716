import * as z from "zod";
import type { AttemptStorage, StoredAttempt } from "../commands/attemptManager";
import type { Intent } from "../commands/intent";
import { forgetCopies } from "./copies";
import { format1FormSchema, format1SheetSchema, migrateForm, migrateSheet } from "./format1";
import { createJsonStore, type JsonStore } from "./jsonStore";

const callSchema = z.object({
  opId: z.string(),
  target: z.object({ id: z.string(), version: z.number() }),
  // Only ever compared with a new intent, never sent.
  intent: z.custom<Intent | null>(),
  input: z.unknown(),
  success: z.string(),
  subject: z.string().optional(),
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
    put: (key, attempt) => put(key, attempt).catch(() => forgetCopies().then(() => put(key, attempt))),
    remove,
  };
}

/** An old value is removed only once its replacement is stored. If that fails, the next launch migrates it again. */
async function migrateStore<T>(
  oldStore: JsonStore<T>,
  migrate: (value: T, name: string) => StoredAttempt,
  attempts: Map<string, StoredAttempt>,
  storage: AttemptStorage,
) {
  for (const [name, value] of await oldStore.entries()) {
    const migrated = migrate(value, name);
    const attempt = attempts.get(migrated.key) ?? migrated;
    attempts.set(attempt.key, attempt);
    await Promise.allSettled([storage.put(attempt.key, attempt).then(() => oldStore.remove(name))]);
  }
}

/** The user's stored attempts, including the forms and sheets that format 1 stored. */
export async function loadAttempts(userId: string): Promise<StoredAttempt[]> {
  const storage = createAttemptStorage(userId);
  const attempts = new Map(await getAttemptStore(userId).entries());
  await migrateStore(createJsonStore(`mohar/form/${userId}/`, format1FormSchema), migrateForm, attempts, storage);
  await migrateStore(createJsonStore(`mohar/sheet/${userId}/`, format1SheetSchema), migrateSheet, attempts, storage);
  return [...attempts.values()];
}
