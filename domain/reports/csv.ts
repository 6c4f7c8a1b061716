import { unparse } from "papaparse";
import { getDay, getTimeOfDay } from "../days";
import type { Day, Instant } from "../model";
import { formatPaise } from "../money";

/** A string is always treated as text. Only a number or a `literal` is left for the spreadsheet to parse. */
type Cell = string | number | null | { literal: string };

/** Maps each column's header to the function that produces its cell. */
export type Columns<Row> = Record<string, (row: Row) => Cell>;

// Without it, Excel decodes the file in the system code page and garbles Indian scripts.
const BYTE_ORDER_MARK = "\ufeff";

const FORMULA_PATTERN = /^[\s=+\-@＝＋－＠]/;
const NUMBER_PATTERN = /^\(?[₹$]? ?[\d,.]+(?:e[+-]?\d+|%)?\)?$/i;
const BOOLEAN_PATTERN = /^(?:true|false)$/i;
const MONTHS = "january february march april may june july august september october november december".split(" ");
const DATE_PART = `(?:\\d{1,4}|${MONTHS.flatMap((month) => [month, month.slice(0, 3)]).join("|")})`;
const DATE_OR_TIME_PATTERN = new RegExp(`^${DATE_PART}(?:[-/: ]${DATE_PART}){1,2}$`, "i");

const AMBIGUOUS_PATTERNS = [FORMULA_PATTERN, NUMBER_PATTERN, BOOLEAN_PATTERN, DATE_OR_TIME_PATTERN];

/** Prefixes an apostrophe to text that a spreadsheet would execute or convert, such as "=1+1", "000123" or "3/4". */
function escapeText(text: string): string {
  const isAmbiguous = AMBIGUOUS_PATTERNS.some((pattern) => pattern.test(text));
  return isAmbiguous ? `'${text}` : text;
}

function serializeCell(cell: Cell): string | number {
  if (cell === null) return "";
  if (typeof cell === "string") return escapeText(cell);
  return typeof cell === "number" ? cell : cell.literal;
}

/** Rupees without grouping, such as 1949.50. */
export const toAmountCell = (paise: number): Cell => ({ literal: formatPaise(paise).replaceAll(",", "") });

/** The day in IST, as YYYY-MM-DD. */
export function toDateCell(date: Day | Instant | null): Cell {
  if (date === null) return null;
  return { literal: typeof date === "number" ? getDay(date) : date };
}

/** The date and time in IST, as YYYY-MM-DD HH:MM:SS. */
export const toTimeCell = (at: Instant): Cell => ({ literal: `${getDay(at)} ${getTimeOfDay(at)}` });

export function buildCsv<Row>(columns: Columns<Row>, rows: Row[]): string {
  const body = rows.map((row) => Object.values(columns).map((getCell) => serializeCell(getCell(row))));
  return BYTE_ORDER_MARK + unparse([Object.keys(columns), ...body]);
}
