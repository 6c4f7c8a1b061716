import equal from "fast-deep-equal";
import { canHoldAs, HOLDER_ROLES } from "../../../domain/holders";
import { getChangedUsersLookup } from "../../../domain/lookups/administered";
import { getDepartureMarkLookups, getDepartureTargetLookups } from "../../../domain/lookups/holders";
import type { AnyRecord } from "../../../domain/model";
import { recordCollections } from "../../../domain/stored";
import type { Context } from "../context";
import { refreshDepartures } from "../records/departures";
import { readPages, toQuery } from "../store/queries";
import { Reader } from "../store/reader";
import type { Store } from "../store/store";
import { transact } from "../store/transact";
import { syncAccount } from "./accounts";

const RECORDS_PER_COMMIT = 25;
const CONCURRENT_SYNC_COUNT = 10;
/** Two hourly runs, so that one may fail. */
const RESYNC_WINDOW_MS = 2 * 60 * 60 * 1000;

type RecordKey = Pick<AnyRecord, "kind" | "id">;

/** Leaves the record's version and timeline alone. */
async function updateDepartures({ kind, id }: RecordKey, store: Store) {
  const record = await store.get(recordCollections[kind], id);
  if (!record) return;
  const refreshedRecord = await refreshDepartures(record, store);
  if (!equal(refreshedRecord, record)) await store.put(recordCollections[kind], refreshedRecord);
}

/** Marks the records that the user holds in a role that they have left, and unmarks the others. */
async function syncDepartures(userId: string, context: Context): Promise<void> {
  const user = await new Reader(context.db).getUser(userId);
  // A user who has never been edited cannot have left a role.
  if (!user || user.version === 1) return;

  const absentRoles = HOLDER_ROLES.filter((role) => !canHoldAs(user, role));
  const lookups = [
    ...getDepartureMarkLookups(userId),
    ...absentRoles.flatMap((role) => getDepartureTargetLookups(userId, role)),
  ];
  await Promise.all(
    lookups.map(async (lookup) => {
      for await (const page of readPages(toQuery(context.db, lookup), RECORDS_PER_COMMIT)) {
        const keys = page.map((snapshot) => snapshot.data() as RecordKey);
        if (keys.length === 0) return;
        await transact(context, (store) => Promise.all(keys.map((key) => updateDepartures(key, store))));
      }
    }),
  );

  // A newer change's queries may have run before these commits, and so have missed their records.
  if ((await new Reader(context.db).getUser(userId))?.version !== user.version) await syncDepartures(userId, context);
}

/** Brings what follows from a user's document, outside its commit, into agreement with it. It is idempotent. */
export async function syncUser(userId: string, context: Context): Promise<void> {
  try {
    await syncAccount(userId, context);
  } finally {
    await syncDepartures(userId, context);
  }
}

/** Syncs each recently changed user again, because a call that fails after its commit may never be repeated. */
export async function resyncChangedUsers(context: Context): Promise<void> {
  const query = toQuery(context.db, getChangedUsersLookup(context.getNow() - RESYNC_WINDOW_MS));
  const resyncUser = (userId: string) =>
    syncUser(userId, context).catch((error: unknown) =>
      context.logger.error("Could not sync a user", error, { userId }),
    );
  for await (const page of readPages(query, CONCURRENT_SYNC_COUNT))
    await Promise.all(page.map(({ id }) => resyncUser(id)));
}
