import type { Firestore } from "firebase-admin/firestore";
import { canReadRecord, isAuditor } from "../../../domain/access";
import type { Lookup } from "../../../domain/lookups/lookup";
import { getDirectorySearchLookups, getRecordSearchLookups } from "../../../domain/lookups/search";
import type { AnyRecord, CostCentre, User } from "../../../domain/model";
import { Refusal } from "../../../domain/refusals";
import type { SearchEntry } from "../../../domain/search/entries";
import {
  directorySearchInput,
  parseRecordQuery,
  parseWords,
  recordSearchInput,
  type SearchPage,
} from "../../../domain/search/query";
import { checkCaller, checkInput } from "../checks";
import type { Handler } from "../context";
import { toQuery } from "../store/queries";
import { Reader } from "../store/reader";

const PAGE_SIZE = 25;

async function findEntries(db: Firestore, lookup: Lookup<SearchEntry>, cursor: string | null) {
  const firstPage = toQuery(db, lookup)
    .select("id", "collection", "documentId")
    .limit(PAGE_SIZE + 1);
  const { docs } = await (cursor ? firstPage.startAfter(cursor) : firstPage).get();
  return docs.map((snapshot) => snapshot.data() as Omit<SearchEntry, "terms">);
}

/** The documents of the first entries after `cursor` that any of `lookups` finds. */
async function readPage<T>(
  db: Firestore,
  lookups: Lookup<SearchEntry>[],
  cursor: string | null,
): Promise<SearchPage<T>> {
  const results = await Promise.all(lookups.map((lookup) => findEntries(db, lookup, cursor)));
  const entries = [...new Map(results.flat().map((entry) => [entry.id, entry])).values()];
  if (results.length > 1) entries.sort((a, b) => (a.id < b.id ? -1 : 1));

  const pageEntries = entries.slice(0, PAGE_SIZE);
  const reader = new Reader(db);
  const rows = await Promise.all(pageEntries.map(({ collection, documentId }) => reader.get(collection, documentId)));
  return { rows: rows as T[], nextCursor: entries.length > PAGE_SIZE ? (pageEntries.at(-1)?.id ?? null) : null };
}

export const searchRecords: Handler<SearchPage<AnyRecord>> = async (context, callerId, data) => {
  const { text, cursor } = checkInput(recordSearchInput, data);
  const caller = await checkCaller(new Reader(context.db), callerId, context.signIn);
  const page = await readPage<AnyRecord>(context.db, getRecordSearchLookups(parseRecordQuery(text), caller), cursor);
  // A draft can move to another department between the two reads.
  return { ...page, rows: page.rows.filter((record) => canReadRecord(caller, record)) };
};

export const searchDirectory: Handler<SearchPage<User | CostCentre>> = async (context, callerId, data) => {
  const { collection, text, cursor } = checkInput(directorySearchInput, data);
  const caller = await checkCaller(new Reader(context.db), callerId, context.signIn);
  if (!isAuditor(caller)) throw new Refusal("not-allowed");
  return readPage(context.db, getDirectorySearchLookups(collection, parseWords(text)), cursor);
};
