import type { Line } from "./model";
import { Refusal } from "./refusals";
import { groupDigits } from "./text";

type Priced = Pick<Line, "quantity" | "unitEstimatePaise">;

/** "1,23,456.50" */
export function formatPaise(paise: number): string {
  const rest = paise % 100;
  return `${groupDigits((paise - rest) / 100)}.${String(rest).padStart(2, "0")}`;
}

/** "₹1,23,456.50" */
export const formatRupees = (paise: number) => `₹${formatPaise(paise)}`;

export function addPaise(a: number, b: number): number {
  if (!Number.isSafeInteger(a + b)) throw new Refusal("sum-too-large");
  return a + b;
}

export const lineTotalPaise = (line: Priced) => (line.quantity ?? 0) * (line.unitEstimatePaise ?? 0);

export const totalPaise = (lines: Priced[]) => lines.map(lineTotalPaise).reduce(addPaise, 0);

/** Above 110%, in whole paise. The largest total times 11 is still a safe integer. */
export const isOverEstimate = (actualPaise: number, estimatePaise: number) => actualPaise * 10 > estimatePaise * 11;
