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
import { findAccountByEmail, openAccount, syncAccount } from "./accounts";
import { defineAdminCommand, incrementAdminLock } from "./adminCommand";
import { saveAdministered, addDepartmentName, type SaveOptions, type ItemValues } from "./administered";
import { getItemToSave } from "./masters";

type UserFields = Command<"setUpUser">["fields"];

const AUDITED_FIELDS = ["email", "displayName", "roles", "departmentId", "active", "awayUntil"] as const;

export const addRole = (roles: Role[], role: Role) => ROLES.filter((each) => each === role || roles.includes(each));

/** Every change to a user's document goes through here. `syncAccount` follows once it is committed. */
export async function saveUser(
  { id, ...fields }: UserFields & Partial<ItemValues<"users">> & { id: string },
  context: CommandContext<Actor>,
  event: Partial<Pick<SaveOptions<"users">, "action" | "actorRole" | "changes">> = {},
) {
  const { store } = context;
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
      before ? await addDepartmentName(before, store) : {},
      await addDepartmentName(values, store),
      AUDITED_FIELDS,
    ),
    ...(event.changes ?? []),
  ];
  return saveAdministered("users", { ...event, id, values, subject: fields.displayName, changes }, context);
}

const isActiveAdmin = (user: UserFields) => user.active && hasAnyRole(user, "admin");

async function checkEdit(before: User, fields: UserFields, { store, auth }: CommandContext) {
  if (isActiveAdmin(before) && !isActiveAdmin(fields)) {
    const admins = await store.find(getActiveUsersLookup("admin"), 2);
    if (admins.length < 2) throw new Refusal("last-admin");
  }
  const holder = fields.email === before.email ? undefined : await findAccountByEmail(fields.email, auth);
  if (holder && holder.uid !== before.id) throw new Refusal("email-taken");
}

export const setUpUser = defineAdminCommand("setUpUser", {
  prefetch: ({ id, fields }, store) => [
    store.user(id),
    findOwnerId(store, "userEmails", fields.email),
    store.get("departments", fields.departmentId),
  ],
  change: async ({ id, version, fields }, context) => {
    // Every check precedes `openAccount`, whose writes to Auth a refusal would not undo.
    const before = await getItemToSave("users", { id, version }, context);
    await context.store.referred("departments", fields.departmentId);
    const emailOwnerId = await findOwnerId(context.store, "userEmails", fields.email);
    if (emailOwnerId !== null && emailOwnerId !== id) throw new Refusal("email-taken");
    if (before) await checkEdit(before, fields, context);
    return saveUser({ ...fields, id: before?.id ?? (await openAccount(id, fields.email, context)) }, context);
  },
  afterCommit: (_input, { id }, context) => syncAccount(id, context),
});

export const setAway = defineAdminCommand("setAway", {
  change: async ({ id, version, until }, context) => {
    const isOwnAbsence = id === context.actor.id && hasAnyRole(context.actor, "hod");
    if (!isOwnAbsence) checkAdmin(context.actor);
    const user = await context.store.user(id);
    if (!user) throw new Refusal("not-found");
    checkVersion(user, version);
    if (until !== null && !hasAnyRole(user, "hod")) throw new Refusal("invalid", "Only an HOD can be marked away.");
    if (until !== null && until < getDay(context.now)) throw new Refusal("invalid", "Choose today or a later day.");
    return saveUser({ ...user, awayUntil: until }, context, {
      action: "set_away",
      actorRole: isOwnAbsence ? "hod" : "admin",
    });
  },
});

/** For the operator: makes the person with this address an active admin, adding them if need be. */
export async function makeAdmin(context: Context, person: { email: unknown; displayName: unknown }) {
  const fields = checkInput(userFields, { ...person, roles: ["admin"], active: true });
  const { id } = await runAsSystem(context, async (context) => {
    await incrementAdminLock(context.store);
    const user = await context.store.get("users", await findOwnerId(context.store, "userEmails", fields.email));
    return user
      ? saveUser({ ...user, roles: addRole(user.roles, "admin"), active: true }, context)
      : saveUser({ ...fields, id: await openAccount(randomUUID(), fields.email, context) }, context);
  });
  await syncAccount(id, context);
  return { id, email: fields.email };
}
