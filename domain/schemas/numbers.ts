import * as z from "zod";
import { MAX_QUANTITY, MAX_TOTAL_PAISE, MAX_UNIT_PAISE } from "../limits";
import { formatRupees } from "../money";
import { groupDigits, trimText, removeHiddenMarks, normalizeDigits } from "../text";

// Commas count only where Indian or Western grouping puts them, so that "12,50" is never read as 1250.
const WHOLE = String.raw`\d+|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3}`;
const QUANTITY = new RegExp(`^(?:${WHOLE})$`);
const RUPEES = new RegExp(String.raw`^(-)?(${WHOLE})?(?:\.(\d*))?$`);

// A point straight after the currency belongs to it: "Rs.50" and "₹.50" are both fifty rupees.
const CURRENCY = String.raw`(?:₹|₨|rupees?|rs|inr)\.?`;
const BEFORE_AMOUNT = new RegExp(String.raw`^(-?)${CURRENCY}\s*`, "i");
const AFTER_AMOUNT = new RegExp(String.raw`(?:\s*/[-=])?(?:\s*${CURRENCY})?$`, "i");

const MAX_TEXT_LENGTH = 100;

const parseDigits = (digits: string) => Number(digits.replaceAll(",", ""));

const createNumberReader =
  (read: (text: string) => number) =>
  (typed: string): number | null => {
    const text = trimText(typed);
    if (text === "") return null;
    return text.length > MAX_TEXT_LENGTH ? NaN : read(normalizeDigits(removeHiddenMarks(text)));
  };

/** Null for nothing typed, and NaN, which the schemas below explain, for what is not a quantity. */
export const readQuantity = createNumberReader((text) => (QUANTITY.test(text) ? parseDigits(text) : NaN));

/** As `readQuantity`, for rupees. The point is moved in the text, because 1.15 × 100 is not 115 in floating point. */
export const readPaise = createNumberReader((text) => {
  const figure = text.replace(BEFORE_AMOUNT, "$1").replace(AFTER_AMOUNT, "");
  const [, minus, whole = "", decimals = ""] = RUPEES.exec(figure) ?? [];
  if (whole + decimals === "") return NaN;
  // Three decimals are refused even as "1.500", which may mean fifteen hundred.
  const partOfAPaisa = /[1-9]/.test(decimals.slice(2)) || decimals.length === 3 ? 0.5 : 0;
  const paise = parseDigits(whole + decimals.padEnd(2, "0").slice(0, 2)) + partOfAPaisa;
  return minus ? -paise : paise;
});

const QUANTITY_RANGE = `Use a whole number from 1 to ${groupDigits(MAX_QUANTITY)}`;

export const quantity = z.int(QUANTITY_RANGE).min(1, QUANTITY_RANGE).max(MAX_QUANTITY, QUANTITY_RANGE);

const createPaiseSchema = (maxPaise: number) =>
  z
    .number("Enter an amount in rupees, like 1,199.50")
    .positive("The amount must be more than zero")
    .max(maxPaise, `The most allowed is ${formatRupees(maxPaise)}`)
    .refine(Number.isInteger, "Use at most two decimals");

export const unitEstimatePaise = createPaiseSchema(MAX_UNIT_PAISE);
export const actualAmountPaise = createPaiseSchema(MAX_TOTAL_PAISE);
