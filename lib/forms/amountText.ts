import { formatPaise } from "../../domain/money";
import { actualAmountPaise, readPaise } from "../../domain/schemas/numbers";

export const formatAmountInput = (paise: number | null) => (paise === null ? "" : formatPaise(paise));

/** Shows how a typed amount was understood. What was not understood stays as typed, beside its error. */
export function normalizeAmountInput(typed: string): string {
  const paise = actualAmountPaise.safeParse(readPaise(typed)).data;
  return paise === undefined ? typed : formatAmountInput(paise);
}
