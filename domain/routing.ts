import { isActiveHod } from "./access";
import type { Day, Department, User } from "./model";

/** Looked up on demand, so that the usual case never reads the parent department. */
export interface Directory {
  user(id: string): Promise<User | null>;
  department(id: string): Promise<Department | null>;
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

export async function findHead(
  department: Department | null,
  directory: Directory,
  today: Day,
): Promise<Approver | null> {
  const user = department?.hodUserId ? await directory.user(department.hodUserId) : null;
  if (!user || !isActiveHod(user)) return null;
  return { id: user.id, name: user.displayName, awayUntil: getAwayEndDay(user, today) };
}

export async function findBackup(department: Department, directory: Directory, today: Day): Promise<Approver | null> {
  const parent = department.parentDepartmentId ? await directory.department(department.parentDepartmentId) : null;
  return findHead(parent, directory, today);
}

/** Who decides this requester's record in this department today, or null if nobody can. */
export async function findApprovalRoute(
  { departmentId, requesterId }: { departmentId: string | null; requesterId: string },
  directory: Directory,
  today: Day,
): Promise<Route | null> {
  const department = departmentId ? await directory.department(departmentId) : null;
  if (!department) return null;

  const usableBackup = async () => {
    const backup = await findBackup(department, directory, today);
    return backup?.id === requesterId ? null : backup;
  };

  const first =
    department.hodUserId === requesterId ? await usableBackup() : await findHead(department, directory, today);
  if (!first) return null;

  const standIn = first.awayUntil ? await usableBackup() : null;
  return standIn && !standIn.awayUntil
    ? { approver: standIn, standsInFor: first }
    : { approver: first, standsInFor: null };
}
