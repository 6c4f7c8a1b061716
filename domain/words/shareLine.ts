import { getCurrentAmount } from "../amounts";
import type { AnyRecord, Status } from "../model";
import { formatRupees } from "../money";
import { statusLabels } from "./labels";

const STATUS_PHRASES: Partial<Record<Status, string>> = {
  submitted: "is waiting for your approval",
  approved: "is approved, so its purchase request can be raised",
  hod_approved: "is approved and ready to order",
  sent_back: "was sent back to you to correct",
  rejected: "was rejected",
};

function formatAmount(record: AnyRecord): string | null {
  const amount = getCurrentAmount(record);
  if (!amount) return null;
  return amount.basis === "expected" ? `about ${formatRupees(amount.paise)}` : formatRupees(amount.paise);
}

/** One line for whoever acts on `record` next. It is complete without a link, which mail apps can drop. */
export function formatShareLine(record: AnyRecord): string {
  const phrase = STATUS_PHRASES[record.status] ?? `is now ${statusLabels[record.status]}`;
  return [record.number, `“${record.title}”`, formatAmount(record), phrase].filter(Boolean).join(", ");
}
