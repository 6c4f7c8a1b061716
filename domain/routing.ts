import { isActiveHod } from "./access";
import type { Day, Department, User } from "./model";

/** Looked up on demand, so that the usual case never reads the parent department. */
export interface Directory {
  getUser(id: string): Promise<User | null>;
  getDepartment(id: string): Promise<Department | null>;
}

export interface Approver {
  id: string;
  name: string;
  /** Set only while they are away. */
  awayUntil: Day | null;
}

export interface Route {
  approver: Approver;
  /** The absent HOD for whom the approver stands in. */
  standsInFor: Approver | null;
}

export const getAwayEndDay = ({ awayUntil }: Pick<User, "awayUntil">, today: Day) =>
  awayUntil !== null && awayUntil >= today ? awayUntil : null;

/** Null unless `user` can decide records. */
export const toApprover = (user: User | null, today: Day): Approver | null =>
  user && isActiveHod(user) ? { id: user.id, name: user.displayName, awayUntil: getAwayEndDay(user, today) } : null;

/** A department's head and its parent's head. `headId` is set even if that user cannot decide. */
export interface RouteCandidates {
  headId: string | null;
  head: Approver | null;
  backup: Approver | null;
}

export function chooseRoute(requesterId: string, { headId, head, backup }: RouteCandidates): Route | null {
  const usableBackup = backup?.id === requesterId ? null : backup;
  const primary = headId === requesterId ? usableBackup : head;
  if (!primary) return null;
  return primary.awayUntil && usableBackup && !usableBackup.awayUntil
    ? { approver: usableBackup, standsInFor: primary }
    : { approver: primary, standsInFor: null };
}

async function findHead(department: Department | null, directory: Directory, today: Day) {
  return toApprover(department?.hodUserId ? await directory.getUser(department.hodUserId) : null, today);
}

/** Who decides this requester's record in this department today, or null if nobody can. */
export async function findApprovalRoute(
  { departmentId, requesterId }: { departmentId: string | null; requesterId: string },
  directory: Directory,
  today: Day,
): Promise<Route | null> {
  const department = departmentId ? await directory.getDepartment(departmentId) : null;
  if (!department) return null;

  const { hodUserId: headId, parentDepartmentId } = department;
  const head = await findHead(department, directory, today);
  const needsBackup = headId === requesterId || Boolean(head?.awayUntil);
  const parent = needsBackup && parentDepartmentId ? await directory.getDepartment(parentDepartmentId) : null;
  return chooseRoute(requesterId, { headId, head, backup: await findHead(parent, directory, today) });
}
