import { randomUUID } from "node:crypto";
import { hasAnyRole } from "../../../domain/access";
import { getFieldChanges } from "../../../domain/changes";
import { getDay } from "../../../domain/days";
import { getActiveUsersLookup } from "../../../domain/lookups/administered";
import { ROLES, type Role } from "../../../domain/model";
import { Refusal } from "../../../domain/refusals";
import { userFields } from "../../../domain/schemas/admin";
import type { Command } from "../../../domain/schemas/commands";
import { checkAdmin, checkInput, checkVersion } from "../checks";
import { runAsSystem } from "../command";
import type { Context } from "../context";
import { initialiseDataFormat } from "../dataFormat";
import { findOwnerId, reserveValue } from "../reservations";
import type { Actor, CommandContext } from "../commandContext";
import { checkAccountEmail } from "./accounts";
import { defineAdminCommand, incrementAdminLock } from "./adminCommand";
import { saveAdministered, addDepartmentName, type SaveOptions, type ItemValues } from "./administered";
import { getItemToSave } from "./masters";
import { syncUser } from "./syncUser";

type UserFields = Command<"setUpUser">["fields"];

const AUDITED_FIELDS = ["email", "displayName", "roles", "departmentId", "active", "awayUntil"] as const;

export const addRole = (roles: Role[], role: Role) => ROLES.filter((each) => each === role || roles.includes(each));

/** Every change to a user's document goes through here. `syncUser` follows once it is committed. */
export async function saveUser(
  { id, ...fields }: UserFields & Partial<ItemValues<"users">> & { id: string },
  context: CommandContext<Actor>,
  event: Partial<Pick<SaveOptions<"users">, "action" | "actorRole" | "changes">> = {},
) {
  const { store } = context;
  const before = await store.getUser(id);
  await reserveValue(store, "userEmails", { ownerId: id, value: fields.email, previousValue: before?.email });
  const hasNewEmail = fields.email !== before?.email;
  if (hasNewEmail) await checkAccountEmail({ id, email: fields.email }, context.auth, store);

  const values = {
    headedDepartmentIds: [],
    awayUntil: null,
    updatesSeenAt: null,
    emailChangedAt: null,
    ...before,
    ...fields,
    ...(before && hasNewEmail && { emailChangedAt: context.now }),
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

async function checkNotLastAdmin({ store }: CommandContext) {
  const admins = await store.find(getActiveUsersLookup("admin"), 2);
  if (admins.length < 2) throw new Refusal("last-admin");
}

export const setUpUser = defineAdminCommand("setUpUser", {
  prefetch: ({ id, fields }, store) => [
    store.getUser(id),
    findOwnerId(store, "userEmails", fields.email),
    store.get("departments", fields.departmentId),
  ],
  change: async ({ id, version, fields }, context) => {
    const before = await getItemToSave("users", { id, version }, context);
    if (before && isActiveAdmin(before) && !isActiveAdmin(fields)) await checkNotLastAdmin(context);
    return saveUser({ ...fields, id }, context);
  },
  afterCommit: (_input, { id }, context) => syncUser(id, context),
});

export const setAway = defineAdminCommand("setAway", {
  change: async ({ id, version, until }, context) => {
    const isOwnAbsence = id === context.actor.id && hasAnyRole(context.actor, "hod");
    if (!isOwnAbsence) checkAdmin(context.actor);
    const user = await context.store.getUser(id);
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
    await initialiseDataFormat(context.store);
    await incrementAdminLock(context.store);
    const user = await context.store.get("users", await findOwnerId(context.store, "userEmails", fields.email));
    return user
      ? saveUser({ ...user, roles: addRole(user.roles, "admin"), active: true }, context)
      : saveUser({ ...fields, id: randomUUID() }, context);
  });
  await syncUser(id, context);
  return { id, email: fields.email };
}
