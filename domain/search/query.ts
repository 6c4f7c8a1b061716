import * as z from "zod";
import { getProductId } from "../items";
import { normalizeOrderId } from "../orderIds";
import { optionalText, orNull } from "../schemas/text";
import { foldText } from "../text";
import { DIRECTORY_COLLECTIONS } from "./entries";
import { joinParts, splitTokens } from "./words";

const MAX_TEXT_LENGTH = 500;
const MAX_CURSOR_LENGTH = 1000;
export const MAX_SEARCH_WORDS = 8;

const RECORD_NUMBER = /^(pr|nfa)?(?: no\.?)?[\s#:/-]*(?:(20\d\d)[\s/-]+)?0*(\d{1,6})$/;

export const recordSearchInput = z.object({
  text: optionalText({ min: 0, max: MAX_TEXT_LENGTH }),
  cursor: orNull(
    z
      .string()
      .max(MAX_CURSOR_LENGTH)
      .regex(/^[^/._][^/]*$/, "Pass the nextCursor of the previous page"),
  ),
});

export const directorySearchInput = recordSearchInput.extend({ collection: z.enum(DIRECTORY_COLLECTIONS) });

export interface SearchPage<T> {
  rows: T[];
  /** Null on the last page. */
  nextCursor: string | null;
}

/** A record matches if it has all of `words`, or has `number`. */
export interface RecordQuery {
  words: string[];
  /** Kind, year and serial, as far as they were typed: "42", "pr-42" or "pr-2027-42". */
  number: string | null;
}

/** The longest words of `text`, each without its punctuation. */
export function parseWords(text: string): string[] {
  const words = [...new Set(splitTokens(text).map(joinParts))];
  return words.sort((a, b) => b.length - a.length).slice(0, MAX_SEARCH_WORDS);
}

/** What to send for a search box's text, or null if it has no letter or digit. */
export function toSearchText(typedText: string): string | null {
  const text = Array.from(typedText.slice(0, 2 * MAX_TEXT_LENGTH))
    .slice(0, MAX_TEXT_LENGTH)
    .join("")
    .trim();
  return parseWords(text).length > 0 ? text : null;
}

export function parseRecordQuery(typedText: string): RecordQuery {
  // A label such as "Order #" is dropped, unless it is all there is.
  const text = foldText(getProductId(typedText) ?? (normalizeOrderId(typedText) || typedText));
  const [, kind, year, serial] = RECORD_NUMBER.exec(text) ?? [];
  return {
    // "pr 42" is one word, or it would also find "printer, 42 inch".
    words: parseWords(kind ? text.replaceAll(" ", "") : text),
    number: serial ? [kind, year, serial].filter(Boolean).join("-") : null,
  };
}
