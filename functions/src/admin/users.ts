import { randomUUID } from "node:crypto";
import { hasAnyRole } from "../../../domain/access";
import { getFieldChanges } from "../../../domain/changes";
import { getDay } from "../../../domain/days";
import { getActiveUsersLookup } from "../../../domain/lookups/administered";
import { ROLES, type Role, type User } from "../../../domain/model";
import { Refusal } from "../../../domain/refusals";
import { userFields } from "../../../domain/schemas/admin";
import type { Command } from "../../../domain/schemas/commands";
import { textTerms } from "../../../domain/search";
import { checkAdmin, checkInput, checkVersion } from "../checks";
import { runAsSystem } from "../command";
import type { Context } from "../context";
import { findOwnerId, reserveValue } from "../reservations";
import type { Actor, CommandContext } from "../work";
import { accountWith, openAccount, syncAccount } from "./accounts";
import { defineAdminCommand, incrementAdminLock } from "./adminCommand";
import { saveAdministered, withDepartmentName, type Saving, type Values } from "./administered";
import { storedForAdmin } from "./masters";

type UserFields = Command<"setUpUser">["fields"];

const AUDITED = ["email", "displayName", "roles", "departmentId", "active", "awayUntil"] as const;

export const withRole = (roles: Role[], role: Role) => ROLES.filter((each) => each === role || roles.includes(each));

/** Every change to a user's document goes through here. `syncAccount` follows once it is committed. */
export async function changeUser(
  { id, ...fields }: UserFields & Partial<Values<"users">> & { id: string },
  work: CommandContext<Actor>,
  event: Partial<Pick<Saving<"users">, "action" | "actorRole" | "changes">> = {},
) {
  const { store } = work;
  const before = await store.user(id);
  await reserveValue(store, "userEmails", { ownerId: id, value: fields.email, previousValue: before?.email });
  const values = {
    headedDepartmentIds: [],
    awayUntil: null,
    updatesSeenAt: null,
    ...before,
    ...fields,
    searchTerms: textTerms(`${fields.displayName} ${fields.email}`),
  };
  const changes = [
    ...getFieldChanges(
      before ? await withDepartmentName(before, store) : {},
      await withDepartmentName(values, store),
      AUDITED,
    ),
    ...(event.changes ?? []),
  ];
  return saveAdministered("users", { ...event, id, values, subject: fields.displayName, changes }, work);
}

const isActiveAdmin = (user: UserFields) => user.active && hasAnyRole(user, "admin");

async function checkEdit(before: User, fields: UserFields, { store, auth }: CommandContext) {
  if (isActiveAdmin(before) && !isActiveAdmin(fields)) {
    const admins = await store.find(getActiveUsersLookup("admin"), 2);
    if (admins.length < 2) throw new Refusal("last-admin");
  }
  const holder = fields.email === before.email ? undefined : await accountWith(fields.email, auth);
  if (holder && holder.uid !== before.id) throw new Refusal("email-taken");
}

export const setUpUser = defineAdminCommand("setUpUser", {
  prefetch: ({ id, fields }, store) => [
    store.user(id),
    findOwnerId(store, "userEmails", fields.email),
    store.get("departments", fields.departmentId),
  ],
  change: async ({ id, version, fields }, work) => {
    // Every check precedes `openAccount`, whose writes to Auth a refusal would not undo.
    const before = await storedForAdmin("users", { id, version }, work);
    await work.store.referred("departments", fields.departmentId);
    const emailOwnerId = await findOwnerId(work.store, "userEmails", fields.email);
    if (emailOwnerId !== null && emailOwnerId !== id) throw new Refusal("email-taken");
    if (before) await checkEdit(before, fields, work);
    return changeUser({ ...fields, id: before?.id ?? (await openAccount(id, fields.email, work)) }, work);
  },
  afterCommit: (_input, { id }, context) => syncAccount(id, context),
});

export const setAway = defineAdminCommand("setAway", {
  change: async ({ id, version, until }, work) => {
    const forThemselves = id === work.actor.id && hasAnyRole(work.actor, "hod");
    if (!forThemselves) checkAdmin(work.actor);
    const user = await work.store.user(id);
    if (!user) throw new Refusal("not-found");
    checkVersion(user, version);
    if (until !== null && !hasAnyRole(user, "hod")) throw new Refusal("invalid", "Only an HOD can be marked away.");
    if (until !== null && until < getDay(work.now)) throw new Refusal("invalid", "Choose today or a later day.");
    return changeUser({ ...user, awayUntil: until }, work, {
      action: "set_away",
      actorRole: forThemselves ? "hod" : "admin",
    });
  },
});

/** For the operator: makes the person with this address an active admin, adding them if need be. */
export async function makeAdmin(context: Context, person: { email: unknown; displayName: unknown }) {
  const fields = checkInput(userFields, { ...person, roles: ["admin"], active: true });
  const { id } = await runAsSystem(context, async (work) => {
    await incrementAdminLock(work.store);
    const user = await work.store.get("users", await findOwnerId(work.store, "userEmails", fields.email));
    return user
      ? changeUser({ ...user, roles: withRole(user.roles, "admin"), active: true }, work)
      : changeUser({ ...fields, id: await openAccount(randomUUID(), fields.email, work) }, work);
  });
  await syncAccount(id, context);
  return { id, email: fields.email };
}
