import type { DateRange } from "./periods";

// A file name may have 255 bytes, and a letter of an Indian script takes three.
const MAX_PART_LENGTH = 40;

function toSlug(text: string): string {
  const words = text.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return Array.from(words.join("-")).slice(0, MAX_PART_LENGTH).join("");
}

/** "audit-trail_pr-2027-00042.csv" */
export const formatFileName = (...parts: string[]) => `${parts.map(toSlug).join("_")}.csv`;

/** "order-register_engineering_2026-04-01_2027-03-31.csv". `departmentName` is null without that filter. */
export const formatReportFileName = (title: string, departmentName: string | null, { from, to }: DateRange) =>
  formatFileName(title, ...(departmentName === null ? [] : [departmentName]), from, to);
