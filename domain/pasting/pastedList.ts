import { lengths, MAX_LINES } from "../limits";
import type { PastedList } from "./model";
import { parseTable, splitTable } from "./table";
import { parseTextList } from "./textList";

/** What the most lines hold when each has the longest description and link. */
const MAX_PASTE_LENGTH = MAX_LINES * (lengths.description.max + lengths.link.max);
const MAX_PASTE_ROWS = 1000;

const LINE_BREAK = /\r\n?|[\v\u0085\u2028\u2029]/g;
// Not the joiners U+200C and U+200D, which shape Indian scripts.
const INVISIBLE_MARKS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const CODE_FENCE = /^```(?:csv|tsv|text|markdown)?|```$/gm;

/** Reads share text, links, spreadsheet cells, CSV or a chat message. Null if `pastedText` is too large to be a list. */
export function parsePastedList(pastedText: string): PastedList | null {
  // Copying whole columns of a spreadsheet appends all of its empty rows.
  const trimmedText = pastedText.trimEnd();
  if (trimmedText.length > MAX_PASTE_LENGTH) return null;
  const text = trimmedText.replace(LINE_BREAK, "\n").replace(INVISIBLE_MARKS, "").replace(CODE_FENCE, "");
  if (text.split("\n").length > MAX_PASTE_ROWS) return null;

  const rows = splitTable(text);
  return rows ? parseTable(rows) : parseTextList(text);
}
