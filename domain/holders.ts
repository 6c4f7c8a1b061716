import { hasAnyRole } from "./access";
import type { AnyRecord, HolderRole, Status, User } from "./model";
import { getBuyerId, isDeliveryConfirmed, OPEN_ORDER } from "./workflow";

export const HOLDER_ROLES: HolderRole[] = ["requester", "hod", "buyer"];

type Access = Pick<User, "active" | "roles">;

export const canHoldAs = (user: Access, role: HolderRole) => user.active && hasAnyRole(user, role);

export const getLostRoles = (before: Access, after: Access) =>
  HOLDER_ROLES.filter((role) => canHoldAs(before, role) && !canHoldAs(after, role));

/** The statuses in which a record waits for its holder in each role. */
const WAITING_STATUSES: Record<HolderRole, readonly Status[]> = {
  requester: ["draft", "sent_back", "approved", "delivered"],
  hod: ["submitted"],
  buyer: OPEN_ORDER,
};

/** The roles in which `record` waits for someone who is deactivated or has lost that role. */
export function getDepartedHolderRoles(record: AnyRecord): HolderRole[] {
  const holderIds = {
    requester: isDeliveryConfirmed(record) ? null : record.requesterId,
    hod: record.hodId,
    buyer: getBuyerId(record),
  };
  return HOLDER_ROLES.filter(
    (role) =>
      WAITING_STATUSES[role].includes(record.status) && record.departedUserIds.some((id) => id === holderIds[role]),
  );
}
