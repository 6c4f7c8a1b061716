import { formatPaise } from "../../domain/money";
import { actualAmountPaise, readPaise } from "../../domain/schemas/numbers";

/** The amount in a field's `text`, or null while it is empty or invalid. */
export const parseAmountInput = (text: string) => actualAmountPaise.safeParse(readPaise(text)).data ?? null;

/** "1250" or "1199.50". It has no commas, because deleting a digit from "1,250" would leave an invalid amount. */
export const formatAmountInput = (paise: number | null) =>
  paise === null ? "" : formatPaise(paise).replace(/,|\.00$/g, "");

/** Invalid text is returned unchanged, so that it stays beside its error. */
export function normalizeAmountInput(text: string): string {
  const paise = parseAmountInput(text);
  return paise === null ? text : formatAmountInput(paise);
}
