import { ROLES, type Department, type Role, type User } from "../model";
import { userFields } from "../schemas/admin";
import { foldText, joinWithDots } from "../text";
import { formatRoles } from "../words/labels";
import {
  createDepartmentIndex,
  describeChange,
  parseCell,
  planRows,
  RowError,
  type DepartmentIndex,
  type ImportPlan,
} from "./plan";
import { parseTable } from "./table";

const headings = {
  email: [
    "Work e-mail",
    "Work e-mail ID",
    "Work e-mail address",
    "Official e-mail",
    "Official e-mail ID",
    "Company e-mail",
    "E-mail",
    "E-mail ID",
    "E-mail address",
    "Mail",
    "Mail ID",
  ],
  name: ["Employee name", "Full name", "Display name", "Name", "Emp name", "Staff name", "Name of employee"],
  firstName: ["First name", "Given name"],
  lastName: ["Last name", "Surname", "Family name"],
  department: ["Department name", "Department", "Dept name", "Dept"],
  roles: ["Mohar roles", "Mohar role", "Roles", "Role", "User roles", "User role"],
};

type Cells = Record<keyof typeof headings, string>;
type UserFields = Pick<User, "email" | "displayName" | "roles" | "departmentId" | "active">;

const rolesByName = new Map<string, Role>([
  ...ROLES.map((role) => [role, role] as const),
  ["requestor", "requester"],
  ["head of department", "hod"],
  ["administrator", "admin"],
]);

export const parsePeopleTable = (text: string) =>
  parseTable<keyof Cells>(text, { headings, keyColumn: "email", listColumn: "roles" });

function parseRole(name: string): Role {
  const role = rolesByName.get(foldText(name));
  if (!role) throw new RowError(`"${name}" is not a role. The roles are ${formatRoles([...ROLES])}.`);
  return role;
}

/** Null if `cell` names no role. */
function parseRoles(cell: string): Role[] | null {
  const names = cell.split(/[,;/|+&"]| and /i).map((name) => name.trim());
  const roles = names.filter(Boolean).map(parseRole);
  return roles.length === 0 ? null : ROLES.filter((role) => roles.includes(role));
}

const getName = ({ name, firstName, lastName }: Cells) => name || `${firstName} ${lastName}`.trim();

function describeFields(fields: UserFields, stored: User | null, departments: DepartmentIndex): string[] {
  const departmentName = departments.getName(fields.departmentId);
  if (!stored) return [joinWithDots(departmentName, formatRoles(fields.roles))];
  return [
    ...describeChange("Name", stored.displayName, fields.displayName),
    ...describeChange("Department", departments.getName(stored.departmentId), departmentName),
    ...describeChange("Roles", formatRoles(stored.roles), formatRoles(fields.roles)),
  ];
}

function getWarnings({ roles, active }: UserFields, storedRoles: Role[]): string[] {
  const grantedRoles = roles.filter((role) => role !== "requester" && !storedRoles.includes(role));
  const removedRoles = storedRoles.filter((role) => !roles.includes(role));
  return [
    ...(grantedRoles.length > 0 ? [`Grants ${formatRoles(grantedRoles)}`] : []),
    ...(removedRoles.length > 0 ? [`Removes ${formatRoles(removedRoles)}`] : []),
    ...(active ? [] : ["Stays deactivated"]),
  ];
}

/** People match by e-mail. An empty cell keeps the stored value, and no row changes whether someone is active. */
export function planPeopleImport(
  table: ReturnType<typeof parsePeopleTable>,
  company: { users: User[]; departments: Department[]; importerId: string },
): ImportPlan {
  const usersByEmail = new Map(company.users.map((user) => [user.email, user]));
  const departments = createDepartmentIndex(company.departments);

  return planRows(table, {
    keyName: "e-mail",
    getLabels: (cells) => ({ name: getName(cells), key: cells.email }),
    parseKey: (cells) => parseCell("Work e-mail", userFields.shape.email, cells.email),
    planRow: (cells, email) => {
      const stored = usersByEmail.get(email) ?? null;
      const fields: UserFields = {
        email,
        displayName: parseCell("Name", userFields.shape.displayName, getName(cells) || (stored?.displayName ?? "")),
        departmentId: departments.resolveId(cells.department, stored?.departmentId ?? null),
        roles: parseRoles(cells.roles) ?? stored?.roles ?? ["requester"],
        active: stored?.active ?? true,
      };
      if (stored?.id === company.importerId && !fields.roles.includes("admin")) {
        throw new RowError("This would remove your own Admin role.");
      }
      return {
        match: stored && { id: stored.id, version: stored.version },
        command: { name: "setUpUser", fields },
        details: describeFields(fields, stored, departments),
        warnings: getWarnings(fields, stored?.roles ?? []),
      };
    },
  });
}
