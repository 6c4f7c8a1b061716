import { hasAnyRole } from "./access";
import type { AnyRecord, HolderRole, Status, User } from "./model";
import { getBuyerId, isDeliveryConfirmed, OPEN_ORDER } from "./workflow";

export const HOLDER_ROLES: HolderRole[] = ["requester", "hod", "buyer"];

type Access = Pick<User, "active" | "roles">;

export const canHoldAs = (user: Access, role: HolderRole) => user.active && hasAnyRole(user, role);

export const getLostRoles = (before: Access, after: Access) =>
  HOLDER_ROLES.filter((role) => canHoldAs(before, role) && !canHoldAs(after, role));

/** Records accumulate without bound in these statuses, so a departure may leave them unmarked. */
export const UNMARKED_STATUSES: readonly Status[] = ["approved", "closed"];

/** The statuses in which a record waits for its holder in each role. */
const WAITING_STATUSES: Record<HolderRole, readonly Status[]> = {
  requester: ["draft", "sent_back", "approved", "delivered"],
  hod: ["submitted"],
  buyer: OPEN_ORDER,
};

export const getHolderId = (record: AnyRecord, role: HolderRole) =>
  ({ requester: record.requesterId, hod: record.hodId, buyer: getBuyerId(record) })[role];

/** Whether `record` waits for a step by its holder in `role`. */
export const isWaitingFor = (record: AnyRecord, role: HolderRole) =>
  WAITING_STATUSES[role].includes(record.status) && !(role === "requester" && isDeliveryConfirmed(record));
