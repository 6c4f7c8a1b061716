import { splitIntoChunks } from "../../domain/chunk";
import { getItemFacts } from "../../domain/decisionFacts";
import { getHeldLines } from "../../domain/derivedFields";
import { getItemQueryKeys, isSameItem } from "../../domain/items";
import { getApprovedItemsLookup, getRecentItemsLookup } from "../../domain/lookups/itemHistory";
import type { Lookup } from "../../domain/lookups/lookup";
import type { AnyRecord, Instant, Line, PurchaseRequest } from "../../domain/model";

/** The few requests of the department that determine `getItemFacts` for `record`. */
export interface ItemHistory {
  record: Pick<AnyRecord, "id" | "departmentId" | "lines">;
  requests: PurchaseRequest[];
  /** One of `requests` has lost its approval or an item, so an older request that was not read may now count. */
  isIncomplete?: boolean;
}

// A line has up to 3 keys, each key makes a branch of 4 filters, and Firestore allows a query 100 filters and sorts.
export const MAX_LINES_PER_QUERY = 8;
const PARALLEL_QUERY_COUNT = 4;

const holdsItem = (request: PurchaseRequest, line: Line) =>
  getHeldLines(request).some((heldLine) => isSameItem(line, heldLine));

/**
 * Finds the first request that holds each of `lines`. A query reads one document and settles at least one line, so
 * the cost is at most one read a line, and one in all for lines that are new or were last bought together.
 */
async function findFirstHolders(
  lines: Line[],
  readFirstHolder: (lines: Line[]) => Promise<PurchaseRequest | undefined>,
  chunkSize = MAX_LINES_PER_QUERY,
): Promise<PurchaseRequest[]> {
  async function searchChunk(chunk: Line[]): Promise<PurchaseRequest[]> {
    const request = await readFirstHolder(chunk);
    if (!request) return [];
    const remainingLines = chunk.filter((line) => !holdsItem(request, line));
    if (remainingLines.length === 0) return [request];
    if (remainingLines.length === chunk.length) throw new Error(`itemKeys of ${request.id} do not match its lines`);
    const nextChunkSize = Math.ceil(remainingLines.length / PARALLEL_QUERY_COUNT);
    return [request, ...(await findFirstHolders(remainingLines, readFirstHolder, nextChunkSize))];
  }

  return (await Promise.all(splitIntoChunks(lines, chunkSize).map(searchChunk))).flat();
}

export async function readItemHistory(
  record: ItemHistory["record"],
  now: Instant,
  readFirst: (lookup: Lookup<PurchaseRequest>) => Promise<PurchaseRequest | undefined>,
): Promise<ItemHistory> {
  // A description of punctuation alone has no key, and matches nothing.
  const keyedLines = record.lines.filter((line) => getItemQueryKeys(line).length > 0);
  const approved = await findFirstHolders(keyedLines, (lines) => readFirst(getApprovedItemsLookup(record, lines, now)));
  const { duplicates } = getItemFacts(record, approved, now);
  const uncheckedLines = keyedLines.filter((line) => !duplicates.some((duplicate) => duplicate.line === line));
  const recent = await findFirstHolders(uncheckedLines, (lines) => readFirst(getRecentItemsLookup(record, lines, now)));
  return { record, requests: [...new Map([...approved, ...recent].map((request) => [request.id, request])).values()] };
}

const hasLostApprovalOrItem = (before: PurchaseRequest, after: PurchaseRequest) =>
  (before.approvedAt !== null && after.approvedAt === null) ||
  before.itemKeys.some((key) => !after.itemKeys.includes(key));

/** `history` after `request` was written. */
export function updateItemHistory(history: ItemHistory, request: PurchaseRequest): ItemHistory {
  const { record, requests } = history;
  if (request.id === record.id || request.departmentId !== record.departmentId) return history;

  const knownVersion = requests.find(({ id }) => id === request.id);
  if (!knownVersion) {
    const isRelevant = record.lines.some((line) => holdsItem(request, line));
    return isRelevant ? { ...history, requests: [...requests, request] } : history;
  }
  if (request.lastSeq <= knownVersion.lastSeq) return history;
  return {
    record,
    requests: requests.map((known) => (known === knownVersion ? request : known)),
    isIncomplete: history.isIncomplete || hasLostApprovalOrItem(knownVersion, request),
  };
}
