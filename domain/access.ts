import type { AnyRecord, Instant, Role, User } from "./model";

export type Person = Pick<User, "id" | "roles" | "headedDepartmentIds">;

export const hasAnyRole = (person: Pick<User, "roles">, ...anyOf: Role[]) =>
  anyOf.some((role) => person.roles.includes(role));

export const hasAccess = (user: Pick<User, "active" | "roles">) => user.active && user.roles.length > 0;

/** What an ID token says of the sign-in that it came from. */
export interface SignIn {
  email: string | undefined;
  authTimeSeconds: number;
}

const toSeconds = (time: Instant) => Math.floor(time / 1000);

/** False for a sign-in from before the user's address was changed. `firestore.rules` has the same test. */
export const isSignInCurrent = ({ email, emailChangedAt }: User, signIn: SignIn) =>
  !emailChangedAt || (signIn.email === email && signIn.authTimeSeconds >= toSeconds(emailChangedAt));

export const isActiveHod = (user: Pick<User, "active" | "roles">) => user.active && hasAnyRole(user, "hod");

export const canReadAllRecords = (person: Person) => hasAnyRole(person, "buyer", "finance", "admin");

export const isAuditor = (person: Person) => hasAnyRole(person, "finance", "admin");

export const canViewReports = (person: Person) => hasAnyRole(person, "hod", "finance", "admin");

export const isDepartmentHead = (person: Person, departmentId: string | null) =>
  hasAnyRole(person, "hod") && person.headedDepartmentIds.some((id) => id === departmentId);

/** What `firestore.rules` lets a person open; the callables tell nobody more than that. */
export const canReadRecord = (person: Person, record: AnyRecord) =>
  canReadAllRecords(person) ||
  (hasAnyRole(person, "requester") && record.requesterId === person.id) ||
  (hasAnyRole(person, "hod") && record.approverIds.includes(person.id)) ||
  isDepartmentHead(person, record.departmentId);
