import { getApprovedLines } from "../derivedFields";
import type { AnyRecord } from "../model";
import { getLineName } from "./changes";
import { truncateAtWord } from "./excerpts";

// Short enough that the count after it stays visible in a row.
const MAX_FIRST_NAME_LENGTH = 40;

/** "Gel pens and 2 more". Null if `names` is empty. */
export function summarizeNames([firstName, ...otherNames]: string[]): string | null {
  if (firstName === undefined) return null;
  if (otherNames.length === 0) return firstName;
  return `${truncateAtWord(firstName, MAX_FIRST_NAME_LENGTH)} and ${otherNames.length} more`;
}

/** Leaves out the lines that the approver declined. Null for a record without lines. */
export const formatItemSummary = (record: AnyRecord) =>
  summarizeNames((record.kind === "pr" ? getApprovedLines(record) : record.lines).map(getLineName));
