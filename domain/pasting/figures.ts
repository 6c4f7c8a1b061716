import { quantity, readPaise, readQuantity, toNumberOrNull, unitEstimatePaise } from "../schemas/numbers";
import type { PastedLine } from "./model";

/** Null unless `text` is a quantity that a line accepts. */
export function parseQuantity(text: string): number | null {
  const value = toNumberOrNull(readQuantity(text));
  return value !== null && quantity.safeParse(value).success ? value : null;
}

/** Null unless `text` is a unit estimate that a line accepts. */
export function parsePrice(text: string): number | null {
  const value = toNumberOrNull(readPaise(text));
  return value !== null && unitEstimatePaise.safeParse(value).success ? value : null;
}

const TOTAL =
  /^(?:(?:grand|sub|net)[ -]?)?totals?(?: (?:amount|cost|value|price|estimate))?(?: ?\(.*\))?[ :=-]*(?:(?:₹|rs\.?|inr)? ?[\d,.]+(?:\/-)?)?$/i;

/** True for "Grand total" and "Total: ₹485", and false for a product such as "Total Quartz engine oil". */
export const isTotalLabel = (text: string) => TOTAL.test(text);

export type FigureField = "quantity" | "unitEstimatePaise";

const BARE_NUMBER = /^(.*?\S)(?: [-–—] ?|[-–—,] | ?[:=] ?)(\d[\d,.]*)$/;

function splitBareNumber(line: PastedLine) {
  const hasFigure = line.quantity !== null || line.unitEstimatePaise !== null;
  const [, description, number] = (hasFigure ? null : BARE_NUMBER.exec(line.description)) ?? [];
  return description && number ? { description, number } : null;
}

/** True for "Stapler - 2", where only the writer knows whether 2 is the quantity or the price. */
export const hasBareNumber = (line: PastedLine) => splitBareNumber(line) !== null;

/** Moves the bare number of `line` to `field`, if it is valid there. */
export function assignBareNumber(line: PastedLine, field: FigureField): PastedLine {
  const parts = splitBareNumber(line);
  const value = parts && (field === "quantity" ? parseQuantity : parsePrice)(parts.number);
  return parts && value ? { ...line, description: parts.description, [field]: value } : line;
}
