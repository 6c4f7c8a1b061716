import { DAY_MS, getDayStart } from "./days";
import type { Day, PurchaseRequest } from "./model";
import { IN_TRANSIT } from "./workflow";

/** Whole days since the last parcel was due. Zero unless `request` is in transit and past that day. */
export function getDaysLate({ status, dueDate }: PurchaseRequest, today: Day): number {
  const isInTransit = IN_TRANSIT.some((transitStatus) => transitStatus === status);
  if (!isInTransit || dueDate === null) return 0;
  return Math.max(0, (getDayStart(today) - getDayStart(dueDate)) / DAY_MS);
}
