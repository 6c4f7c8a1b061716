import type { AnyRecord, Day, Department, User } from "./model";
import { findBackup, findHead, findApprovalRoute, type Directory } from "./routing";

export interface DepartmentProblem {
  department: Department;
  missingRole: "approver" | "backup";
}

export interface MisroutedRecord {
  record: AnyRecord;
  /** Who would get the record if it were rerouted now; null if nobody can decide it. */
  approverName: string | null;
}

interface RoutingData {
  departments: Department[];
  hods: User[];
  submittedRecords: AnyRecord[];
}

/** Active departments that cannot route every submission, and submitted records whose route has changed. */
export async function findRoutingProblems({ departments, hods, submittedRecords }: RoutingData, today: Day) {
  const directory: Directory = {
    user: (id) => Promise.resolve(hods.find((hod) => hod.id === id) ?? null),
    department: (id) => Promise.resolve(departments.find((department) => department.id === id) ?? null),
  };

  const departmentProblems: DepartmentProblem[] = [];
  for (const department of departments.filter(({ active }) => active)) {
    const head = await findHead(department, directory, today);
    const backup = await findBackup(department, directory, today);
    if (!head) departmentProblems.push({ department, missingRole: "approver" });
    else if (!backup || backup.id === head.id) departmentProblems.push({ department, missingRole: "backup" });
  }

  const misroutedRecords: MisroutedRecord[] = [];
  for (const record of submittedRecords) {
    const approver = (await findApprovalRoute(record, directory, today))?.approver;
    if (approver?.id !== record.hodId) misroutedRecords.push({ record, approverName: approver?.name ?? null });
  }

  return { departmentProblems, misroutedRecords };
}
