import { FieldPath, type Firestore } from "firebase-admin/firestore";
import type { Lookup } from "../../../domain/lookups/lookup";
import { getRegisterLookups } from "../../../domain/lookups/reports";
import type { PurchaseRequest } from "../../../domain/model";
import { getEntryId, getSpend, type DatedEntry } from "../../../domain/reports/documents";
import type { RegisterPage, RegisterRow } from "../../../domain/reports/model";
import { listFlaggedRows, listRegisterRows } from "../../../domain/reports/registerRows";
import { MAX_PAGE_SIZE, registerQuery, type RegisterCursor } from "../../../domain/schemas/reports";
import { checkInput } from "../checks";
import type { Handler } from "../context";
import { toQuery } from "../store/queries";
import { Reader } from "../store/reader";
import { checkExportSize, checkReportCaller } from "./checks";
import { readCurrentName } from "./names";
import { addSubtotals, readSubtotals } from "./totals";

export async function readEntryRequest(reader: Reader, entry: DatedEntry): Promise<PurchaseRequest> {
  const [request, departmentName, costCentreName] = await Promise.all([
    reader.get("purchaseRequests", entry.requestId),
    readCurrentName(reader, "departments", entry.departmentId),
    readCurrentName(reader, "costCentres", entry.costCentreId),
  ]);
  if (!request) throw new Error(`Entry ${entry.id} refers to a request that does not exist`);
  return { ...request, departmentName, costCentreName };
}

/** The first `limit` entries after `cursor`, across `lookups`. An entry's ID starts with its date. */
async function readEntries(db: Firestore, lookups: Lookup<DatedEntry>[], cursor: RegisterCursor | null, limit: number) {
  const snapshots = await Promise.all(
    lookups.map((lookup) => {
      const query = toQuery(db, lookup).orderBy(FieldPath.documentId()).limit(limit);
      return (cursor ? query.startAfter(cursor.orderDate, getEntryId(cursor.orderDate, cursor.id)) : query).get();
    }),
  );
  return snapshots
    .flatMap(({ docs }) => docs.map((snapshot) => snapshot.data() as DatedEntry))
    .sort((a, b) => (a.id < b.id ? -1 : 1))
    .slice(0, limit);
}

/** Ends the page between entries: once it has `pageSize` rows, or before it would exceed `MAX_PAGE_SIZE`. */
function buildPage(groups: { entry: DatedEntry; rows: RegisterRow[] }[], pageSize: number) {
  const rows: RegisterRow[] = [];
  let lastCursor: RegisterCursor | null = null;
  for (const [index, group] of groups.entries()) {
    const isFull = index === pageSize || rows.length >= pageSize || rows.length + group.rows.length > MAX_PAGE_SIZE;
    if (isFull) return { rows, nextCursor: lastCursor };
    rows.push(...group.rows);
    lastCursor = { orderDate: group.entry.date, id: group.entry.requestId };
  }
  return { rows, nextCursor: null };
}

export const getRegister: Handler<RegisterPage> = async ({ db, signIn }, callerId, data) => {
  const { cursor, pageSize: requestedPageSize, ...filters } = checkInput(registerQuery, data);
  const pageSize = requestedPageSize ?? MAX_PAGE_SIZE;
  const reader = new Reader(db);
  const caller = await checkReportCaller(reader, callerId, signIn);

  const totals = cursor ? null : addSubtotals(await readSubtotals(db, caller, filters));
  if (totals && requestedPageSize === null) {
    checkExportSize((filters.flagged ? totals.flaggedCount : totals.registerRowCount) ?? 0);
  }

  const entries = await readEntries(db, getRegisterLookups(caller, filters), cursor, pageSize + 1);
  const groups = await Promise.all(
    entries.map(async (entry) => {
      const request = await readEntryRequest(reader, entry);
      return { entry, rows: filters.flagged ? listFlaggedRows(request) : listRegisterRows(request, entry.date) };
    }),
  );
  const totalSpendPaise = totals && getSpend(totals, filters.costCentreId).spendPaise;
  return { ...buildPage(groups, pageSize), totalSpendPaise };
};
