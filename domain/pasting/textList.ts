import { MAX_LINES } from "../limits";
import { getNameFromLink, removeSharePhrases, splitShareText } from "../links";
import { trimText } from "../text";
import { isTotalLabel } from "./figures";
import { parseItemText } from "./itemText";
import type { PastedLine, PastedList } from "./model";

/** A row of the text, or the rows that describe one item. */
interface Entry {
  words: string;
  link: string | null;
  /** Whether it starts with a bullet or a list number. */
  hasMarker: boolean;
}

// Neither the "1." of "1.5 m cable" nor the "-" of "-5V regulator".
const LIST_MARKER =
  /^(?:(?:[•▪●○◦·‣☐☑✅✔➡]|👉|🔹)\ufe0f?|[-*–—](?![\d*-])|\(?\d{1,3}\)|\d{1,3}\.\)?(?!\d)|\d\ufe0f?\u20e3|\(?[a-z]\))\s*/;
// WhatsApp's time and sender: "[09/01, 10:15 am] Asha Rao: " when copied, "09/01/27, 10:15 - Asha Rao: " when exported.
const CHAT_PREFIX = /^(?:\[\d[\d/.,: apm]{6,26}\]|[\d/]{6,10}, [\d: apm]{4,11} -) [^:]{1,60}:(?!\/\/)/i;
const CHAT_BOLD = /(?<=^| )\*{1,2}([^* ](?:[^*]{0,200}[^* ])?)\*{1,2}(?=$|[ ,:])/g;
const FIGURE = String.raw`(?:(?:(?:qty|quantity|price) ?[.:=-]? ?|(?:[₹@]|rs\.?|inr) ?){1,3}[\d,.]+(?:\/-| each| nos| pcs)?|\d+ ?nos\.?)`;
const FIGURES_ROW = new RegExp(`^${FIGURE}(?:,? ${FIGURE})?$`, "i");
const LISTING_DETAIL = /^(?:by |M\.?R\.?P\b)/;
const LINK_AND_SPACE = /(?<![=/])https:\/\/\S+ /gi;

export const removeListMarker = (row: string) => row.replace(LIST_MARKER, "");

/** Splits `row` after each link but its last. */
function splitAfterLinks(row: string): string[] {
  const linkEnds = Array.from(`${row} `.matchAll(LINK_AND_SPACE), (match) => match.index + match[0].length);
  const starts = [0, ...linkEnds.slice(0, -1)];
  return starts.map((start, index) => row.slice(start, starts[index + 1]).replace(/[,;]? $/, ""));
}

/** Splits "Pens x10, Stapler x2", but not "Pens, blue x10". */
function splitAtItems(row: string): string[] {
  const parts = row.split(/[,;] (?:and )?| and /, MAX_LINES + 1);
  const isItem = (part: string) => {
    const { description, quantity } = parseItemText(part, false);
    return description !== "" && quantity !== null;
  };
  return parts.length <= MAX_LINES && parts.every(isItem) ? parts : [row];
}

function parseRow(row: string): Entry[] {
  const content = removeListMarker(row);
  return splitAfterLinks(content)
    .flatMap(splitAtItems)
    .map((text) => {
      const { words, link } = splitShareText(text) ?? { words: text, link: null };
      return { words: removeSharePhrases(words), link, hasMarker: content !== row };
    });
}

/** Whether `entry` is a link, a name or figures that belong to the item in `previous`. */
function continuesEntry(previous: Entry, entry: Entry, areLinksFirst: boolean): boolean {
  if (entry.hasMarker) return false;
  if (entry.link) return !areLinksFirst && !previous.link && entry.words === "";
  return FIGURES_ROW.test(entry.words) || LISTING_DETAIL.test(entry.words) || (areLinksFirst && previous.words === "");
}

function groupEntries(rowEntries: Entry[]): Entry[] {
  const areLinksFirst = rowEntries[0]?.words === "" && !rowEntries.at(-1)?.link;
  const entries: Entry[] = [];
  for (const entry of rowEntries) {
    const previous = entries.at(-1);
    if (previous && continuesEntry(previous, entry, areLinksFirst)) {
      previous.words = [previous.words, entry.words].filter(Boolean).join(", ");
      previous.link ??= entry.link;
    } else {
      entries.push({ ...entry });
    }
  }
  return entries;
}

function toLine({ words, link, hasMarker }: Entry): PastedLine {
  const item = parseItemText(link ? words.replace(/ ?[:–—-]$/, "") : words, link !== null && !hasMarker);
  return { ...item, description: item.description || getNameFromLink(link ?? ""), itemUrl: link };
}

/** Reads share text, links and chat messages: an item a row, with its link or its figures perhaps on the next. */
export function parseTextList(text: string): PastedList {
  const rows = text.split("\n").map((row) => trimText(row).replace(/\s+/g, " "));
  const chatPrefixes = rows.flatMap((row) => CHAT_PREFIX.exec(row) ?? []);
  const rowEntries = rows
    .flatMap((row) => parseRow(row.replace(CHAT_PREFIX, "").trim().replace(CHAT_BOLD, "$1")))
    .filter(({ words, link }) => words !== "" || link !== null);
  const entries = groupEntries(rowEntries);
  const isMarkedList = entries.filter(({ hasMarker }) => hasMarker).length > 1;

  const list: PastedList = { lines: [], skippedRows: chatPrefixes };
  for (const entry of entries) {
    const line = toLine(entry);
    const isPlainText = !entry.hasMarker && !line.itemUrl && !line.quantity && !line.unitEstimatePaise;
    const isProse = isPlainText && (isMarkedList || entry.words.endsWith(":"));
    const hasNoItem = !line.itemUrl && (line.description === "" || isTotalLabel(entry.words));
    if (isProse || hasNoItem) list.skippedRows.push(entry.words);
    else list.lines.push(line);
  }
  return list;
}
