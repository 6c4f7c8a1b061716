import { hasAnyRole, type Person } from "../access";
import type { ViewName } from "../lookups/records";
import type { Role } from "../model";

// No record is in two of these views, so their counts add up.
const WAITING_VIEWS: { view: ViewName; role: Role }[] = [
  { view: "pending", role: "hod" },
  { view: "problem-orders", role: "buyer" },
  { view: "ready-to-order", role: "buyer" },
  { view: "sent-back", role: "requester" },
  { view: "to-confirm", role: "requester" },
];

/** The views whose records wait for `viewer`: the one definition behind the badges, the reminder and Needs you. */
export const getWaitingViews = (viewer: Person) =>
  WAITING_VIEWS.filter(({ role }) => hasAnyRole(viewer, role)).map(({ view }) => view);
