import { parse } from "papaparse";
import type { UserMessage } from "../refusals";
import { foldText, groupDigits, trimText } from "../text";

const MAX_ROWS = 5000;
const MAX_BYTES = 2 * 1024 * 1024;
const DELIMITERS = [",", ";", "\t", "|"];
/** The number of leading rows in which the heading row is searched for. */
const HEADING_SEARCH_ROW_COUNT = 30;

/** Input that cannot be read as a table at all. `message` and `help` are for the user. */
export class TableError extends Error implements UserMessage {
  readonly help: string;

  constructor(message: string, help: string) {
    super(message);
    this.help = help;
  }
}

interface TableFormat<Column extends string> {
  /** The accepted headings of each column, the preferred one first. */
  headings: Record<Column, string[]>;
  /** The column that identifies an item, and the only one that a table must have. */
  keyColumn: Column;
  /** A column of lists. If it is the last one, its delimiters need no quotes. */
  listColumn?: Column;
}

export interface TableRow<Column extends string> {
  /** From 1, as a spreadsheet numbers it. */
  rowNumber: number;
  /** Trimmed. A column that the table lacks is empty. */
  cells: Record<Column, string>;
  /** Whether it has text beyond the last heading, which means that its cells have shifted. */
  hasExtraCells: boolean;
}

export interface Table<Column extends string> {
  rows: TableRow<Column>[];
  unusedHeadings: string[];
}

export function checkImportSize(byteCount: number): void {
  if (byteCount > MAX_BYTES) throw new TableError("This is larger than 2 MB", "Import it in smaller parts.");
}

const createEncodingError = () =>
  new TableError("This file is not CSV text in UTF-8", "Save it as CSV UTF-8, or paste the cells.");

export function decodeTable(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw createEncodingError();
  }
}

const normalizeCell = (cell: string) => trimText(cell).replace(/\s+/g, " ");

/** Drops letter case, punctuation and a remark in brackets, so that "E-mail ID (required)" equals "email id". */
const normalizeHeading = (heading: string) => foldText(heading).replace(/\([^()]*\)|[^\p{L}\p{N}]/gu, "");

/** The index of each column that `cells` has a heading for. */
function findColumnIndexes<Column extends string>(cells: string[], { headings }: TableFormat<Column>) {
  const normalizedCells = cells.map(normalizeHeading);
  const indexes = new Map<Column, number>();
  for (const column of Object.keys(headings) as Column[]) {
    const heading = headings[column].map(normalizeHeading).find((each) => normalizedCells.includes(each));
    if (heading) indexes.set(column, normalizedCells.indexOf(heading));
  }
  return indexes;
}

/** The row and delimiter that yield the most known headings. A title row would mislead papaparse's own guess. */
function findHeadingRow<Column extends string>(text: string, format: TableFormat<Column>) {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parse<string[]>(text, { delimiter, preview: HEADING_SEARCH_ROW_COUNT }).data.map((cells, rowIndex) => ({
      delimiter,
      rowIndex,
      headings: cells.map(normalizeCell),
      indexes: findColumnIndexes(cells, format),
    })),
  ).filter(({ indexes }) => indexes.has(format.keyColumn));

  if (candidates.length === 0) {
    throw new TableError(
      `No column is headed "${format.headings[format.keyColumn][0]}"`,
      "Include the row of headings, as in the template.",
    );
  }
  return candidates.reduce((best, candidate) => (candidate.indexes.size > best.indexes.size ? candidate : best));
}

function checkHeadingsAreUnique(headings: string[], usedIndexes: number[]): void {
  const normalized = headings.map(normalizeHeading);
  const index = usedIndexes.find((used) => normalized.lastIndexOf(normalized[used] ?? "") !== used);
  if (index !== undefined) throw new TableError(`Two columns are headed "${headings[index]}"`, "Remove one of them.");
}

/** The rows below `headingRowIndex` that hold any text. Stops parsing as soon as there are too many. */
function parseDataRows(text: string, delimiter: string, headingRowIndex: number) {
  const rows: { rowNumber: number; values: string[] }[] = [];
  let rowNumber = 0;
  parse<string[]>(text, {
    delimiter,
    step: ({ data, errors }) => {
      rowNumber += 1;
      if (errors.length > 0) {
        throw new TableError(`Row ${rowNumber} has an unmatched quotation mark`, "Remove it, and try again.");
      }
      const values = data.map(normalizeCell);
      if (rowNumber > headingRowIndex + 1 && values.some(Boolean)) rows.push({ rowNumber, values });
      if (rows.length > MAX_ROWS) {
        throw new TableError(`This has more than ${groupDigits(MAX_ROWS)} rows`, "Import it in smaller parts.");
      }
    },
  });
  return rows;
}

/** Reads CSV text or cells copied from a spreadsheet. Throws a `TableError` if it cannot. */
export function parseTable<Column extends string>(input: string, format: TableFormat<Column>): Table<Column> {
  checkImportSize(input.length);
  if (input.trim() === "") throw new TableError("This is empty", "Copy or save the cells with their headings.");
  // papaparse assumes one kind of line ending, and a file that was appended to can mix them.
  const text = input.replace(/\r\n?/g, "\n");
  const { delimiter, rowIndex, headings, indexes } = findHeadingRow(text, format);
  const usedIndexes = [...indexes.values()];
  checkHeadingsAreUnique(headings, usedIndexes);

  const lastIndex = headings.length - 1;
  const endsWithList = format.listColumn !== undefined && indexes.get(format.listColumn) === lastIndex;
  const columns = Object.keys(format.headings) as Column[];

  const rows = parseDataRows(text, delimiter, rowIndex).map(({ rowNumber, values: parsedValues }) => {
    const values = endsWithList
      ? [...parsedValues.slice(0, lastIndex), parsedValues.slice(lastIndex).filter(Boolean).join(", ")]
      : parsedValues;
    const cells = Object.fromEntries(columns.map((column) => [column, values[indexes.get(column) ?? -1] ?? ""]));
    return {
      rowNumber,
      cells: cells as Record<Column, string>,
      hasExtraCells: values.slice(headings.length).some(Boolean),
    };
  });
  if (rows.length === 0) throw new TableError("There are no rows below the headings", "Add some, and try again.");

  return { rows, unusedHeadings: headings.filter((heading, index) => heading && !usedIndexes.includes(index)) };
}
