import { MAX_QUANTITY, MAX_UNIT_PAISE } from "./limits";
import type { Line } from "./model";
import { Refusal } from "./refusals";
import { groupDigits } from "./text";

type Priced = Pick<Line, "quantity" | "unitEstimatePaise">;

/** "1,23,456.50" */
export function formatPaise(paise: number): string {
  if (paise < 0) return `-${formatPaise(-paise)}`;
  const remainder = paise % 100;
  return `${groupDigits((paise - remainder) / 100)}.${String(remainder).padStart(2, "0")}`;
}

/** "₹1,23,456.50" */
export const formatRupees = (paise: number) => `${paise < 0 ? "-" : ""}₹${formatPaise(Math.abs(paise))}`;

const SHORT_UNITS = [
  { suffix: "Cr", paise: 1e9 },
  { suffix: "L", paise: 1e7 },
  { suffix: "K", paise: 1e5 },
];

/** "₹2.5L", for the axis of a chart. */
export function formatShortRupees(paise: number): string {
  if (paise < 0) return `-${formatShortRupees(-paise)}`;
  const unit = SHORT_UNITS.find((candidate) => paise >= candidate.paise) ?? { suffix: "", paise: 100 };
  return `₹${Number((paise / unit.paise).toFixed(2))}${unit.suffix}`;
}

export function addPaise(a: number, b: number): number {
  if (!Number.isSafeInteger(a + b)) throw new Refusal("sum-too-large");
  return a + b;
}

const getValidOrZero = (value: number | null, max: number) =>
  value !== null && Number.isInteger(value) && value > 0 && value <= max ? value : 0;

/** Zero while either figure is missing or would be refused, so that a form can total what is still being typed. */
export const getLineTotalPaise = (line: Priced) =>
  getValidOrZero(line.quantity, MAX_QUANTITY) * getValidOrZero(line.unitEstimatePaise, MAX_UNIT_PAISE);

export const getTotalPaise = (lines: Priced[]) => lines.map(getLineTotalPaise).reduce(addPaise, 0);

/** Above 110%, in whole paise. The largest total times 11 is still a safe integer. */
export const isOverEstimate = (actualPaise: number, estimatePaise: number) => actualPaise * 10 > estimatePaise * 11;
