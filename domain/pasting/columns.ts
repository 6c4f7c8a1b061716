import { readPaise, readQuantity } from "../schemas/numbers";
import { parsePrice, parseQuantity } from "./figures";

export type Row = string[];

/** The index of each column that has a meaning of its own. Any other column is a part of the description. */
export interface Columns {
  serial?: number;
  name?: number;
  quantity?: number;
  price?: number;
  total?: number;
  link?: number;
}

const SERIAL_HEADING = /^(?:#|(?:s|sl|sr|si|serial)(?: ?(?:no|n|number))?|no)$/;
const TOTAL_HEADING = /\b(?:total|amount|amt|value)\b/;
const FOREIGN_CURRENCY = /[$€£]|\b(?:usd|eur|gbp|aed|lakhs?|paise)\b/i;
// Not the 18 of "Rate with 18% GST".
const FIGURE = /\d(?!\d?%)/;

// From the most specific to the least.
const NAME_HEADINGS = [
  /^(?:(?:item|product|material|article)s?(?: (?:name|description|details))?|particulars|name(?: of .*)?)$/,
  /^(?:description|desc|details)\b/,
];
const QUANTITY_HEADINGS = [/\b(?:qty|qnty|quantity|quantities)\b/, /^(?:nos|pcs|count|units|(?:no|number) of \w+)$/];
const PRICE_HEADINGS = [
  /\bunit ?(?:price|cost|rate|estimate|amount)\b|\b(?:each|(?:per|price|cost|rate) (?:unit|pc|piece|item))\b/,
  /^(?!.*\b(?:total|discount)\b)(?!(?:gst|tax)\b).*\b(?:rate|price|cost|estimate)\b/,
];

const normalizeHeading = (cell: string) =>
  cell
    .toLowerCase()
    .replace(/[^a-z\d#]+/g, " ")
    .trim();

export const isNumeric = (cell: string) =>
  typeof readPaise(cell) === "number" || typeof readQuantity(cell) === "number";

const findIndexes = <T>(items: T[], predicate: (item: T) => boolean) =>
  items.flatMap((item, index) => (predicate(item) ? [index] : []));

/** Undefined also when two headings match equally well, such as "Qty in stock" and "Qty needed". */
function findColumn(headings: string[], patterns: RegExp[]): number | undefined {
  const indexes = patterns
    .map((pattern) => findIndexes(headings, (heading) => pattern.test(heading)))
    .find((matches) => matches.length > 0);
  return indexes?.length === 1 ? indexes[0] : undefined;
}

/** The columns that `row` names, or null if it is not a row of headings. */
export function parseHeadings(row: Row): Columns | null {
  if (row.length < 2 || row.some(isNumeric)) return null;
  const headings = row.map((cell) => (FOREIGN_CURRENCY.test(cell) || FIGURE.test(cell) ? "" : normalizeHeading(cell)));
  const columns = {
    serial: findColumn(headings, [SERIAL_HEADING]),
    name: findColumn(headings, NAME_HEADINGS),
    quantity: findColumn(headings, QUANTITY_HEADINGS),
    price: findColumn(headings, PRICE_HEADINGS),
    total: findColumn(headings, [TOTAL_HEADING]),
    link: findColumn(headings, [/^(?:\w+ )?(?:link|url)$/]),
  };
  const indexes = new Set(Object.values(columns).filter((index) => index !== undefined));
  // "Rate" and "value" also occur in product names, so they alone do not make a row of headings.
  const namesItems = (columns.name ?? columns.quantity ?? columns.link) !== undefined;
  return namesItems && indexes.size >= 2 ? columns : null;
}

const getCells = (rows: Row[], index: number) => rows.map((row) => row[index] ?? "").filter(Boolean);

function isSerialColumn(cells: string[]): boolean {
  const numbers = cells.map((cell) => (/^\d+[.)]?$/.test(cell) ? parseInt(cell, 10) : NaN));
  return numbers.every((number, index) => number === (numbers[0] ?? NaN) + index);
}

/** Whether a cell has a currency or paise. "2.5" does not count, since it can be a length or a weight. */
const isPriceColumn = (cells: string[]) =>
  cells.some((cell) => parsePrice(cell) !== null && parseQuantity(cell) === null && !/^\d+\.\d$/.test(cell));

const isQuantityColumn = (cells: string[]) =>
  cells.some((cell) => parseQuantity(cell) !== null && parsePrice(cell) === null);

/** Whether the `total` cell of `row` is its quantity times its price. */
export function hasConsistentTotal(row: Row, { quantity = -1, price = -1, total = -1 }: Columns): boolean {
  const expectedPaise = (parseQuantity(row[quantity] ?? "") ?? NaN) * (parsePrice(row[price] ?? "") ?? NaN);
  return readPaise(row[total] ?? "") === expectedPaise;
}

function inferFigureColumns(rows: Row[], indexes: number[]): Columns {
  const [first, second, total] = indexes;
  if (first === undefined || indexes.length > 3) return {};
  const firstCells = getCells(rows, first);
  if (second === undefined) {
    if (isQuantityColumn(firstCells)) return { quantity: first };
    return isPriceColumn(firstCells) ? { price: first } : {};
  }

  // Bills and indents put the quantity before the rate, so that order holds unless the cells contradict it.
  const secondCells = getCells(rows, second);
  const isPriceFirst = isQuantityColumn(secondCells) || (isPriceColumn(firstCells) && !isPriceColumn(secondCells));
  const columns = isPriceFirst ? { quantity: second, price: first, total } : { quantity: first, price: second, total };
  return total === undefined || rows.some((row) => hasConsistentTotal(row, columns)) ? columns : {};
}

const MAX_INFERRED_COLUMNS = 12;

/** The columns of a table without headings, from what their cells hold. */
export function inferColumns(rows: Row[]): Columns {
  const cellsByColumn = Array.from({ length: MAX_INFERRED_COLUMNS }, (_, index) => getCells(rows, index));
  const numericIndexes = findIndexes(
    cellsByColumn,
    (cells) => cells.length > 0 && cells.filter(isNumeric).length * 2 >= cells.length,
  );
  const firstIndex = cellsByColumn.findIndex((cells) => cells.length > 0);
  const figureIndexes = numericIndexes.filter((index) => index !== firstIndex);

  // A number before the name can also be a quantity, so it is dropped only if it counts the rows.
  const firstCells = cellsByColumn[firstIndex] ?? [];
  const isSerial = isSerialColumn(firstCells) && (figureIndexes.length > 1 || firstCells.length > 2);
  return { serial: isSerial ? firstIndex : undefined, ...inferFigureColumns(rows, figureIndexes) };
}
