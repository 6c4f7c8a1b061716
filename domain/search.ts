import type { AnyRecord, Kind } from "./model";
import { normalizeOrderId } from "./orderIds";
import { foldText, normalizeDigits } from "./text";

const MAX_TERMS = 500;
const MAX_TERM_LENGTH = 24;
const MAX_QUERY_LENGTH = 200;
const RECORD_NUMBER = /^(pr|nfa)?(?: no\.?)?[\s#:/-]*(?:(20\d\d)[\s/-]+)?0*(\d{1,6})$/;
// A record number that is typed only up to its serial, such as "pr-2027-" or "pr-2027-000".
const RECORD_NUMBER_PREFIX = /^(pr|nfa)-(20\d\d)-0*$/;

/** Latin accents only, so that "nescafe" finds "Nescafé". The vowel signs of Indian scripts stay. */
const withoutAccents = (text: string) => text.normalize("NFD").replace(/[\u0300-\u036f]/g, "");

const wordsOf = (text: string) =>
  (withoutAccents(normalizeDigits(foldText(text))).match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).map((word) =>
    Array.from(word).slice(0, MAX_TERM_LENGTH).join(""),
  );

const prefixesOf = (word: string) => Array.from(word).map((_, last, letters) => letters.slice(0, last + 1).join(""));

const capped = (terms: string[]) => [...new Set(terms)].slice(0, MAX_TERMS);

/** Every line's first word, then every second word: when the terms run out, each line can still be found. */
function wordsByPlace(texts: string[]): string[] {
  const placed = texts.flatMap((text) => wordsOf(text).map((word, place) => ({ word, place })));
  return placed.sort((a, b) => a.place - b.place).map(({ word }) => word);
}

export const textTerms = (text: string) => capped(wordsOf(text).flatMap(prefixesOf));

export function recordTerms(record: AnyRecord): string[] {
  const [, year = "", padded = ""] = record.number.split("-");
  const serial = String(Number(padded));
  const orderIds = record.kind === "pr" ? record.orders.map((order) => order.marketplaceOrderId) : [];
  const words =
    record.kind === "nfa"
      ? wordsOf(record.title)
      : [
          ...wordsOf(`${orderIds.join(" ")} ${record.title}`),
          ...wordsByPlace(record.lines.map((line) => line.description)),
        ];
  // An order ID such as "2027-004512" is searched for as if it were a record number.
  const orderIdTerms = orderIds.flatMap((orderId) => recordSearch(orderId)?.terms ?? []);
  const numberTerms = [serial, padded, `#${serial}`, `#${year}-${serial}`, `#${year}-`];
  return capped([...numberTerms, ...orderIdTerms, ...words.flatMap(prefixesOf)]);
}

export interface Search {
  kind?: Kind;
  /** A match has all of them. Firestore can test only one, so the longest and rarest comes first. */
  terms: [string, ...string[]];
}

export function wordSearch(text: string): Search | null {
  const [longest, ...others] = wordsOf(text.slice(0, MAX_QUERY_LENGTH)).sort((a, b) => b.length - a.length);
  return longest ? { terms: [longest, ...others] } : null;
}

export function recordSearch(typed: string): Search | null {
  const text = normalizeDigits(foldText(normalizeOrderId(typed.slice(0, MAX_QUERY_LENGTH))));
  const prefixMatch = RECORD_NUMBER_PREFIX.exec(text);
  if (prefixMatch) return { kind: prefixMatch[1] as Kind, terms: [`#${prefixMatch[2]}-`] };

  const [, kind, year, serial] = RECORD_NUMBER.exec(text) ?? [];
  if (!serial || !(kind ?? year)) return wordSearch(text) ?? wordSearch(typed);
  return { kind: kind as Kind | undefined, terms: [year ? `#${year}-${serial}` : `#${serial}`] };
}
