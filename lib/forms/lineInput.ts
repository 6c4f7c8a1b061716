import { parseShareText, sortShareText } from "../../domain/links";
import type { PastedList } from "../../domain/pasting/model";
import { parsePastedList } from "../../domain/pasting/pastedList";
import { foldText } from "../../domain/text";
import type { TypedLine } from "./typedLines";

// An input reports a paste as an ordinary change. No keystroke adds as much as the start of a link.
const MIN_PASTE_LENGTH = "https://".length;

/** Whether the change from `previousText` to `text` inserted more than a keystroke does, perhaps over a selection. */
export function isPaste(previousText: string, text: string): boolean {
  const maxCommonLength = Math.min(previousText.length, text.length);
  let prefixLength = 0;
  while (prefixLength < maxCommonLength && previousText[prefixLength] === text[prefixLength]) prefixLength++;
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxCommonLength &&
    previousText.at(-suffixLength - 1) === text.at(-suffixLength - 1)
  )
    suffixLength++;
  return text.length - prefixLength - suffixLength >= MIN_PASTE_LENGTH;
}

/** The list in a description's or a link's `text`. Null if it is only one product's name or link. */
export function findListInField(text: string): PastedList | null {
  // Dictation also inserts many characters at once, but no tab, line break or link.
  const list = /[\t\n]|https:/i.test(text.trim()) ? parsePastedList(text) : null;
  const [firstLine, secondLine] = list?.lines ?? [];
  return secondLine || firstLine?.quantity || firstLine?.unitEstimatePaise ? list : null;
}

/** Sorts share text into the fields of `line`. `otherName` is a pasted name that did not replace its description. */
export function applyShareText(line: TypedLine): { line: TypedLine; otherName: string | null } {
  const sortedLine = { ...line, ...sortShareText(line) };
  const pastedName = parseShareText(line.itemUrl)?.description;
  const isOtherName = pastedName && foldText(pastedName) !== foldText(sortedLine.description);
  return { line: sortedLine, otherName: isOtherName ? pastedName : null };
}
