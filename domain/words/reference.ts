import { getCurrentAmount } from "../amounts";
import type { AnyRecord } from "../model";
import { formatRupees } from "../money";
import { joinWithDots } from "../text";
import { formatItemSummary } from "./items";

/** "PR-2027-00031 · ₹2,085.00 · Gel pens and 2 more": what tells apart the records that share a title. */
export function formatRecordReference(record: AnyRecord): string {
  const amount = getCurrentAmount(record);
  const itemSummary = formatItemSummary(record);
  return joinWithDots(record.number, amount && formatRupees(amount.paise), itemSummary !== record.title && itemSummary);
}
