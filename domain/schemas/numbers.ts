import * as z from "zod";
import { MAX_QUANTITY, MAX_TOTAL_PAISE, MAX_UNIT_PAISE } from "../limits";
import { formatRupees } from "../money";
import { groupDigits, trimText, removeHiddenMarks, normalizeDigits } from "../text";

// Commas count only where Indian or Western grouping puts them, so that "12,50" is never read as 1250.
const WHOLE = String.raw`\d+|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3}`;
/** Units that only count. "Dozen" and "pack" change what the number means, so they are not among them. */
const COUNT_UNIT = String.raw`(?:pcs?|pieces?|nos?|units?|qty)\.?`;
const QUANTITY = new RegExp(String.raw`^(?:[x×]|qty[.:]?)?\s*(${WHOLE})(?:\.00?)?\s*(?:[x×]|${COUNT_UNIT})?$`, "i");
const RUPEES = new RegExp(String.raw`^(-)?(${WHOLE})?(?:\.(\d*))?$`);

// A point straight after the currency belongs to it: "Rs.50" and "₹.50" are both fifty rupees.
const CURRENCY = String.raw`(?:₹|₨|rupees?|rs|inr)\.?`;
const BEFORE_AMOUNT = new RegExp(String.raw`^(-?)${CURRENCY}\s*`, "i");
const AFTER_AMOUNT = new RegExp(String.raw`(?:\s*/[-=])?(?:\s*${CURRENCY})?$`, "i");

const MAX_TEXT_LENGTH = 100;

const parseDigits = (digits: string) => Number(digits.replaceAll(",", ""));

/** The number in a field's text, null for an empty field, or the reason why there is none. */
type ParsedNumber = number | null | "malformed" | "too-many-decimals";

export const toNumberOrNull = (parsed: ParsedNumber) => (typeof parsed === "number" ? parsed : null);

const createNumberReader =
  (parse: (text: string) => ParsedNumber) =>
  (input: string): ParsedNumber => {
    const text = trimText(input);
    if (text === "") return null;
    return text.length > MAX_TEXT_LENGTH ? "malformed" : parse(normalizeDigits(removeHiddenMarks(text)));
  };

/** The result is the input of the `quantity` schema, which has the message for each failure. */
export const readQuantity = createNumberReader((text) => {
  const digits = QUANTITY.exec(text)?.[1];
  return digits === undefined ? "malformed" : parseDigits(digits);
});

/** As `readQuantity`, for rupees. The point is moved in the text, because 1.15 × 100 is not 115 in floating point. */
export const readPaise = createNumberReader((text) => {
  const figure = text.replace(BEFORE_AMOUNT, "$1").replace(AFTER_AMOUNT, "");
  const [, minus, whole = "", decimals = ""] = RUPEES.exec(figure) ?? [];
  if (whole + decimals === "") return "malformed";
  // Three decimals are refused even as "1.500", which may mean fifteen hundred.
  if (/[1-9]/.test(decimals.slice(2)) || decimals.length === 3) return "too-many-decimals";
  const paise = parseDigits(whole + decimals.padEnd(2, "0").slice(0, 2));
  return minus ? -paise : paise;
});

const QUANTITY_RANGE = `Use a whole number from 1 to ${groupDigits(MAX_QUANTITY)}`;

export const quantity = z.int(QUANTITY_RANGE).min(1, QUANTITY_RANGE).max(MAX_QUANTITY, QUANTITY_RANGE);

const AMOUNT_EXAMPLE = "Enter an amount in rupees, like 1,199.50";
const TOO_MANY_DECIMALS = "Use at most two decimals";

const POSITIVE = z.positive("The amount must be more than zero");

const createPaiseSchema = (minCheck: z.core.$ZodCheck<number>, maxPaise: number) =>
  z
    .number({ error: ({ input }) => (input === "too-many-decimals" ? TOO_MANY_DECIMALS : AMOUNT_EXAMPLE) })
    .check(minCheck)
    .max(maxPaise, `The most allowed is ${formatRupees(maxPaise)}`)
    .refine(Number.isInteger, TOO_MANY_DECIMALS);

export const unitEstimatePaise = createPaiseSchema(POSITIVE, MAX_UNIT_PAISE);
export const refundPaise = createPaiseSchema(POSITIVE, MAX_TOTAL_PAISE);
/** Zero is for an order such as a free replacement. */
export const actualAmountPaise = createPaiseSchema(z.nonnegative("The amount cannot be negative"), MAX_TOTAL_PAISE);
