import { hasAnyRole } from "./access";
import type { AnyRecord, Day, Department, User } from "./model";
import { isRerouteHelpful, type RoutedRecord } from "./rerouting";
import { chooseRoute, toApprover, type RouteCandidates } from "./routing";

export interface DepartmentProblem {
  department: Department;
  /** A missing backup matters only while the head is away, or if they can raise purchases of their own. */
  cause: "no-head" | "no-backup-for-absence" | "no-backup-for-own-purchases";
}

interface RoutingData {
  departments: Department[];
  hods: User[];
  submittedRecords: AnyRecord[];
}

/** Active departments that cannot route every submission, and submitted records that rerouting would help. */
export function findRoutingProblems({ departments, hods, submittedRecords }: RoutingData, today: Day) {
  const getDepartment = (departmentId?: string | null) => departments.find(({ id }) => id === departmentId);
  const getHead = (department?: Department) => hods.find(({ id }) => id === department?.hodUserId) ?? null;

  const getCandidates = (department: Department): RouteCandidates => ({
    headId: department.hodUserId,
    head: toApprover(getHead(department), today),
    backup: toApprover(getHead(getDepartment(department.parentDepartmentId)), today),
  });

  function findCause(department: Department): DepartmentProblem["cause"] | null {
    const headUser = getHead(department);
    const { head, backup } = getCandidates(department);
    if (!headUser || !head) return "no-head";
    if (backup && backup.id !== head.id) return null;
    if (head.awayUntil) return "no-backup-for-absence";
    return hasAnyRole(headUser, "requester") ? "no-backup-for-own-purchases" : null;
  }

  function addRoute(record: AnyRecord): RoutedRecord {
    const department = getDepartment(record.departmentId);
    return { record, route: department ? chooseRoute(record.requesterId, getCandidates(department)) : null };
  }

  const departmentProblems = departments.flatMap((department): DepartmentProblem[] => {
    const cause = department.active && findCause(department);
    return cause ? [{ department, cause }] : [];
  });
  return { departmentProblems, misroutedRecords: submittedRecords.map(addRoute).filter(isRerouteHelpful) };
}
