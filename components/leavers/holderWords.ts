import { hasAnyRole, type Person } from "../../domain/access";
import type { HolderRole } from "../../domain/model";

/** What the holder of a record is called, and what becomes of the record once they have left. */
export const holderWords: Record<HolderRole, { noun: string; nextStep: string }> = {
  requester: { noun: "requester", nextStep: "The department's HOD can cancel or confirm delivery" },
  hod: { noun: "approver", nextStep: "Name a new head of department, then reroute" },
  buyer: { noun: "buyer", nextStep: "Another buyer can take over" },
};

/** Only an admin is shown leavers' records that someone else must act on. */
export function describeNextStep(role: HolderRole, viewer: Person): string {
  if (hasAnyRole(viewer, "admin")) return holderWords[role].nextStep;
  return role === "buyer" ? "You can take over" : "You can cancel or confirm delivery";
}
