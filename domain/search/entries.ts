import { getProductId } from "../items";
import type { AnyRecord, CostCentre, User } from "../model";
import { getPrefixes, getSearchableWords, joinParts, splitTokens } from "./words";

export const DIRECTORY_COLLECTIONS = ["users", "costCentres"] as const;
export type DirectoryCollection = (typeof DIRECTORY_COLLECTIONS)[number];

/** What makes one document findable. It is kept apart from that document, so that lists do not download it. */
export interface SearchEntry {
  /** Results are in the order of this ID. */
  id: string;
  collection: "nfas" | "purchaseRequests" | DirectoryCollection;
  documentId: string;
  /** A map rather than an array, because a Firestore query can require several map keys but only one array element. */
  terms: Record<string, true>;
}

type TermType = "word" | "number" | "requester" | "approver" | "department";

// Firestore allows a document 40,000 index entries and 1 MiB.
const MAX_WORD_COUNT = 5000;
const MAX_INSTANT = 9_999_999_999_999;

export const SUBMITTED_TERM = "submitted";

/** The type comes last, because `toStored` takes a key that ends in "At" for a time. */
export const toTerm = (type: TermType, value: string) => `${value}:${type}`;

const toWordTerms = (words: string[]) => words.map((word) => toTerm("word", word));

const toTermMap = (terms: string[]) => Object.fromEntries(terms.map((term) => [term, true as const]));

/** The values that a record's entry is built from. The entry changes only when they do. */
export function getRecordSearchSource(record: AnyRecord) {
  const { kind, id, number, createdAt, requesterId, approverIds, departmentId, everSubmitted } = record;
  const orders = record.kind === "pr" ? record.orders : [];
  const texts = [
    record.title,
    record.requesterName,
    record.budgetRef,
    ...orders.flatMap((order) => [order.marketplaceOrderId, order.sellerName, order.invoiceRef]),
    ...record.lines.map((line) => getProductId(line.itemUrl)),
    ...record.lines.map((line) => line.description),
  ].filter((text) => text !== null);
  return { kind, id, number, createdAt, requesterId, approverIds, departmentId, everSubmitted, texts };
}

/** "PR-2027-00042" is found by its serial, alone or with its kind and year, and by anything from "PR-2027" on. */
function getNumberTerms(number: string): string[] {
  const [kind = "", year = "", paddedSerial = ""] = number.toLowerCase().split("-");
  const serial = Number(paddedSerial);
  const forms = [`${serial}`, `${kind}-${serial}`, `${year}-${serial}`, `${kind}-${year}-${serial}`];
  const prefixes = ["", ...getPrefixes(paddedSerial)].map((digits) => `${kind}${year}${digits}`);
  return [...forms.map((form) => toTerm("number", form)), ...toWordTerms(prefixes)];
}

export function createRecordSearchEntry(source: ReturnType<typeof getRecordSearchSource>): SearchEntry {
  return {
    // Newest first.
    id: `${MAX_INSTANT - source.createdAt}-${source.kind}-${source.id}`,
    collection: source.kind === "nfa" ? "nfas" : "purchaseRequests",
    documentId: source.id,
    terms: toTermMap([
      toTerm("requester", source.requesterId),
      ...source.approverIds.map((userId) => toTerm("approver", userId)),
      ...(source.departmentId ? [toTerm("department", source.departmentId)] : []),
      ...(source.everSubmitted ? [SUBMITTED_TERM] : []),
      ...getNumberTerms(source.number),
      ...toWordTerms(getSearchableWords(source.texts, MAX_WORD_COUNT)),
    ]),
  };
}

export function createDirectorySearchEntry(item: User | CostCentre): SearchEntry {
  const [collection, name, detail] =
    "email" in item
      ? (["users", item.displayName, item.email] as const)
      : (["costCentres", item.code, item.name] as const);
  return {
    // By name.
    id: [collection, ...splitTokens(name).map(joinParts), item.id].join(" "),
    collection,
    documentId: item.id,
    terms: toTermMap([collection, ...toWordTerms(getSearchableWords([name, detail], MAX_WORD_COUNT))]),
  };
}
