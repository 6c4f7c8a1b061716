import { DAY_MS, getDayStart } from "./days";
import type { Day, PurchaseRequest } from "./model";
import { isInTransit } from "./workflow";

/** Whole days since the last parcel was due. Zero unless `request` is in transit and past that day. */
export function getDaysLate({ status, dueDate }: PurchaseRequest, today: Day): number {
  if (!isInTransit(status) || dueDate === null) return 0;
  return Math.max(0, (getDayStart(today) - getDayStart(dueDate)) / DAY_MS);
}
