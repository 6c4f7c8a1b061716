import type { AnyRecord, Role, User } from "./model";

export type Person = Pick<User, "id" | "roles" | "headedDepartmentIds">;

export const holds = (person: Pick<User, "roles">, ...anyOf: Role[]) =>
  anyOf.some((role) => person.roles.includes(role));

export const hasAccess = (user: Pick<User, "active" | "roles">) => user.active && user.roles.length > 0;

export const isActiveHod = (user: Pick<User, "active" | "roles">) => user.active && holds(user, "hod");

export const readsEverything = (person: Person) => holds(person, "buyer", "finance", "admin");

export const isAuditor = (person: Person) => holds(person, "finance", "admin");

export const seesReports = (person: Person) => holds(person, "hod", "finance", "admin");

export const heads = (person: Person, departmentId: string | null) =>
  holds(person, "hod") && person.headedDepartmentIds.some((id) => id === departmentId);

/** What `firestore.rules` lets a person open; the callables tell nobody more than that. */
export const mayRead = (person: Person, record: AnyRecord) =>
  readsEverything(person) ||
  (holds(person, "requester") && record.requesterId === person.id) ||
  (holds(person, "hod") && record.approverIds.includes(person.id)) ||
  heads(person, record.departmentId);
