import { parse } from "papaparse";
import { getNameFromLink, splitShareText } from "../links";
import { trimText } from "../text";
import { hasConsistentTotal, inferColumns, isNumeric, parseHeadings, type Columns, type Row } from "./columns";
import { isTotalLabel, parsePrice, parseQuantity } from "./figures";
import type { PastedLine, PastedList } from "./model";
import { removeListMarker } from "./textList";

// "₹12,500" and "Monitor 12,500", whose comma separates no cells.
const GROUPED_AMOUNT = /(?:[₹@]|rs\.?|[^,] )\d{1,3}(?:,\d\d){0,5},\d{3}\b/i;
// An empty cell as people mark it, and the rule under a Markdown table's headings.
const PLACEHOLDER = /^[:–—-]+$/;

const normalizeCell = (cell: string) => trimText(cell).replace(/\s+/g, " ").replace(PLACEHOLDER, "");

function splitRows(text: string, delimiter: string): Row[] {
  const quoted = parse<Row>(text, { delimiter, newline: "\n" });
  // A spreadsheet copies the cell `"Camlin" markers` with its quotes unescaped. `fastMode` reads quotes as text.
  const { data } = quoted.errors.length > 0 ? parse<Row>(text, { delimiter, newline: "\n", fastMode: true }) : quoted;
  return data.map((row) => row.map(normalizeCell)).filter((row) => row.some(Boolean));
}

/** Prose has commas too, so CSV without headings needs a quantity and a price at the same index in every row. */
function hasFigureColumns(rows: Row[]): boolean {
  if (rows.some((row) => row.length < 3 || row.length !== rows[0]?.length)) return false;
  const { quantity, price } = inferColumns(rows);
  return quantity !== undefined && price !== undefined;
}

/** The non-empty rows of `text`, or null if it is neither spreadsheet cells, CSV nor columns aligned with spaces. */
export function splitTable(text: string): Row[] | null {
  const tabRows = splitRows(text, "\t");
  const commaRows = splitRows(text, ",");
  const otherTables = [splitRows(text, "|"), splitRows(text, ";"), splitRows(text.replace(/ {2,}/g, "\t"), "\t")];
  const tableWithHeadings = [tabRows, commaRows, ...otherTables].find((rows) => rows.some(parseHeadings));
  if (tableWithHeadings) return tableWithHeadings;

  // A word processor puts a tab after each bullet.
  if (text.split("\n").some((row) => removeListMarker(row.trim()).includes("\t"))) return tabRows;
  const candidates = GROUPED_AMOUNT.test(text) ? otherTables : [commaRows, ...otherTables];
  return candidates.find(hasFigureColumns) ?? null;
}

function parseRow(row: Row, columns: Columns, headings: Row): PastedLine {
  const quantity = parseQuantity(row[columns.quantity ?? -1] ?? "");
  const unitEstimatePaise = parsePrice(row[columns.price ?? -1] ?? "");
  const linkIndex = row.findIndex((cell) => splitShareText(cell) !== null);
  const linkCell = splitShareText(row[linkIndex] ?? "");
  const cells = row.map((cell, index) => (linkCell && index === linkIndex ? linkCell.words : cell));

  const nameIndex = columns.name ?? cells.findIndex((cell) => /\p{L}/u.test(cell) && !isNumeric(cell));
  const readIndexes = [
    nameIndex,
    /^\d+[.)]?$/.test(row[columns.serial ?? -1] ?? "") && columns.serial,
    quantity !== null && columns.quantity,
    unitEstimatePaise !== null && columns.price,
    hasConsistentTotal(row, columns) && columns.total,
  ];
  const details = cells.flatMap((cell, index) => {
    if (cell === "" || readIndexes.includes(index)) return [];
    return headings[index] ? `${headings[index]}: ${cell}` : cell;
  });
  const description = [cells[nameIndex], ...details].filter(Boolean).join(", ");

  const itemUrl = linkCell?.link ?? null;
  return { description: description || getNameFromLink(itemUrl ?? ""), itemUrl, quantity, unitEstimatePaise };
}

const formatRow = (row: Row) => row.filter(Boolean).join(" · ");

/** `headings` is empty for a table without any. */
function parseSection(headings: Row, body: Row[]): PastedList {
  const columns = parseHeadings(headings) ?? inferColumns(body.filter((row) => !row.some(isTotalLabel)));
  const totalIndex = body.findIndex((row) => row.some(isTotalLabel));

  const list: PastedList = { lines: [], skippedRows: headings.length > 0 ? [formatRow(headings)] : [] };
  body.forEach((row, index) => {
    // An unquoted delimiter in a cell moves the cells after it, so the headings do not apply to such a row.
    const isMisaligned = headings.length > 0 && row.slice(headings.length).some(Boolean);
    const line = isMisaligned ? parseRow(row, {}, []) : parseRow(row, columns, headings);
    const isFootnote = totalIndex >= 0 && index > totalIndex && !line.quantity && !line.unitEstimatePaise;
    const hasItem = line.description !== "" || line.itemUrl !== null;
    if (hasItem && !isFootnote && !row.some(isTotalLabel)) list.lines.push(line);
    else list.skippedRows.push(formatRow(row));
  });
  return list;
}

export function parseTable(rows: Row[]): PastedList {
  const headingIndexes = rows.flatMap((row, index) => (parseHeadings(row) ? [index] : []));
  const firstMultiCellIndex = rows.findIndex((row) => row.filter(Boolean).length > 1);
  const titleRowCount = headingIndexes[0] ?? Math.max(0, firstMultiCellIndex);

  const sections = headingIndexes.map((start, index) =>
    parseSection(rows[start] ?? [], rows.slice(start + 1, headingIndexes[index + 1])),
  );
  if (sections.length === 0) sections.push(parseSection([], rows.slice(titleRowCount)));

  return {
    lines: sections.flatMap(({ lines }) => lines),
    skippedRows: [
      ...rows.slice(0, titleRowCount).map(formatRow),
      ...sections.flatMap(({ skippedRows }) => skippedRows),
    ],
  };
}
