import { FieldPath } from "firebase-admin/firestore";
import type * as z from "zod";
import { canReadRecord, isAuditor } from "../../../domain/access";
import type { AuditEvent } from "../../../domain/events";
import { MAX_EXPORT_ROWS } from "../../../domain/limits";
import { getTimelineLookup } from "../../../domain/lookups/events";
import { getNfaRequestLookups } from "../../../domain/lookups/records";
import { getEventRangeLookup } from "../../../domain/lookups/reports";
import type { AnyRecord, User } from "../../../domain/model";
import { Refusal } from "../../../domain/refusals";
import type { TrailPage, TrailRow } from "../../../domain/reports/model";
import { MAX_PAGE_SIZE, purchaseTrailQuery, rangeTrailQuery } from "../../../domain/schemas/reports";
import { fromStored, recordCollections } from "../../../domain/stored";
import { checkCaller, checkInput } from "../checks";
import type { Context, Handler } from "../context";
import { toQuery } from "../store/queries";
import { Reader } from "../store/reader";
import { checkExportSize, checkReportCaller } from "./checks";
import { readCurrentName } from "./names";

async function buildTrailRow(reader: Reader, event: AuditEvent, record: AnyRecord | null): Promise<TrailRow> {
  if (!record) return { event, nfaNumber: null, departmentName: null };
  return {
    event,
    nfaNumber: record.kind === "nfa" ? record.number : record.nfaNumber,
    departmentName: record.departmentId && (await readCurrentName(reader, "departments", record.departmentId)),
  };
}

/** Null for an admin's event. */
const readEventRecord = async (reader: Reader, { entityType, entityId }: AuditEvent) =>
  entityType === "nfa" || entityType === "pr" ? reader.get(recordCollections[entityType], entityId) : null;

/** Events do not name their department, so each page is read whole and then filtered by its records. */
async function readRangeTrail({ db, signIn }: Context, callerId: string, input: z.output<typeof rangeTrailQuery>) {
  const { cursor, departmentId, ...range } = input;
  const reader = new Reader(db);
  const caller = await checkReportCaller(reader, callerId, signIn);
  const query = toQuery(db, getEventRangeLookup(range)).orderBy(FieldPath.documentId());
  if (!cursor) {
    const countQuery = query.limit(MAX_EXPORT_ROWS + 1).count();
    checkExportSize((await countQuery.get()).data().count);
  }

  const { docs } = await (cursor ? query.startAfter(new Date(cursor.at), cursor.id) : query).limit(MAX_PAGE_SIZE).get();
  const events = docs.map((snapshot) => fromStored<AuditEvent>(snapshot.data()));
  const rows = await Promise.all(
    events.map(async (event) => {
      const record = await readEventRecord(reader, event);
      const isReadable = record ? canReadRecord(caller, record) : isAuditor(caller);
      const isInDepartment = departmentId === null || record?.departmentId === departmentId;
      return isReadable && isInDepartment ? [await buildTrailRow(reader, event, record)] : [];
    }),
  );
  const lastOfFullPage = events[MAX_PAGE_SIZE - 1];
  return { rows: rows.flat(), nextCursor: lastOfFullPage ? { at: lastOfFullPage.at, id: lastOfFullPage.id } : null };
}

/** A request's NFA, or those of an NFA's requests that `caller` sees under it. */
async function readRelatedRecords(reader: Reader, caller: User, record: AnyRecord): Promise<AnyRecord[]> {
  if (record.kind === "pr") {
    const nfa = await reader.get("nfas", record.nfaId);
    return nfa && canReadRecord(caller, nfa) ? [nfa] : [];
  }
  const lookups = getNfaRequestLookups(record.id, caller);
  const requests = (await Promise.all(lookups.map((lookup) => reader.find(lookup, MAX_EXPORT_ROWS)))).flat();
  return [...new Map(requests.map((request) => [request.id, request])).values()];
}

async function readPurchaseTrail(
  { db, signIn }: Context,
  callerId: string,
  input: z.output<typeof purchaseTrailQuery>,
) {
  const reader = new Reader(db);
  const [caller, record] = await Promise.all([
    checkCaller(reader, callerId, signIn),
    reader.get(recordCollections[input.entityType], input.id),
  ]);
  if (!record || !canReadRecord(caller, record)) throw new Refusal("not-found");

  const records = [record, ...(await readRelatedRecords(reader, caller, record))];
  checkExportSize(records.reduce((eventCount, { lastSeq }) => eventCount + lastSeq, 0));
  const rows = await Promise.all(
    records.map(async (each) => {
      const events = await reader.find(getTimelineLookup(each.kind, each.id), MAX_EXPORT_ROWS);
      return Promise.all(events.map((event) => buildTrailRow(reader, event, each)));
    }),
  );
  return { rows: rows.flat(), nextCursor: null };
}

const compareRows = ({ event: a }: TrailRow, { event: b }: TrailRow) =>
  a.at - b.at || a.subject.localeCompare(b.subject) || a.seq - b.seq;

/** The events of one purchase if the input has `entityType`, otherwise those of a date range. Oldest first. */
export const getAuditTrail: Handler<TrailPage> = async (context, callerId, data) => {
  const { rows, nextCursor } =
    typeof data === "object" && data !== null && "entityType" in data
      ? await readPurchaseTrail(context, callerId, checkInput(purchaseTrailQuery, data))
      : await readRangeTrail(context, callerId, checkInput(rangeTrailQuery, data));
  return { rows: rows.sort(compareRows), nextCursor };
};
