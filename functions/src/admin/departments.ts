import { getFieldChanges } from "../../../domain/changes";
import { Refusal } from "../../../domain/refusals";
import type { Command } from "../../../domain/schemas/commands";
import { findOwnerId, reserveValue } from "../reservations";
import type { Store } from "../store/store";
import type { CommandContext } from "../commandContext";
import { defineAdminCommand } from "./adminCommand";
import { saveAdministered } from "./administered";
import { getItemToSave } from "./masters";
import { syncUser } from "./syncUser";
import { saveUser, addRole } from "./users";

type Input = Command<"saveDepartment">;

async function checkNoCycle({ id, fields }: Input, store: Store) {
  let ancestorId = fields.parentDepartmentId;
  while (ancestorId !== null) {
    if (ancestorId === id) throw new Refusal("parent-cycle");
    ancestorId = (await store.getReferenced("departments", ancestorId))?.parentDepartmentId ?? null;
  }
}

const addNames = async (fields: Input["fields"], store: Store) => ({
  ...fields,
  hodUserName: (await store.getReferenced("users", fields.hodUserId))?.displayName ?? null,
  parentDepartmentName: (await store.getReferenced("departments", fields.parentDepartmentId))?.name ?? null,
});

/** The read rules look for an HOD's departments on the user's own document, so both people change with it. */
async function moveHeadship({ id, fields }: Input, formerId: string | null, context: CommandContext) {
  const headship = { headedDepartmentId: id as string | null, headedDepartmentName: fields.name as string | null };
  const none = { headedDepartmentId: null, headedDepartmentName: null };
  const [former, next] = await Promise.all([
    context.store.get("users", formerId),
    context.store.get("users", fields.hodUserId),
  ]);

  if (former) {
    const headedDepartmentIds = former.headedDepartmentIds.filter((headed) => headed !== id);
    const changes = getFieldChanges<typeof headship>(headship, none, ["headedDepartmentId"]);
    await saveUser({ ...former, headedDepartmentIds }, context, { changes });
  }
  if (next) {
    if (!next.active) throw new Refusal("user-inactive");
    const headedDepartmentIds = [...next.headedDepartmentIds, id];
    const changes = getFieldChanges<typeof headship>(none, headship, ["headedDepartmentId"]);
    await saveUser({ ...next, headedDepartmentIds, roles: addRole(next.roles, "hod") }, context, { changes });
  }
}

export const saveDepartment = defineAdminCommand("saveDepartment", {
  prefetch: ({ id, fields }, store) => [
    store.get("departments", id),
    findOwnerId(store, "departmentNames", fields.name),
    store.get("departments", fields.parentDepartmentId),
    store.get("users", fields.hodUserId),
  ],
  change: async (input, context) => {
    const { id, fields } = input;
    const { store } = context;
    const before = await getItemToSave("departments", input, context);
    await reserveValue(store, "departmentNames", { ownerId: id, value: fields.name, previousValue: before?.name });
    await checkNoCycle(input, store);

    const audited = ["name", "hodUserId", "parentDepartmentId", "active"] as const;
    const changes = getFieldChanges(
      before ? await addNames(before, store) : {},
      await addNames(fields, store),
      audited,
    );
    const receipt = await saveAdministered(
      "departments",
      { id, values: fields, subject: fields.name, changes },
      context,
    );

    const formerId = before?.hodUserId ?? null;
    if (formerId !== fields.hodUserId) await moveHeadship(input, formerId, context);
    return receipt;
  },
  afterCommit: async ({ fields }, _receipt, context) => {
    if (fields.hodUserId) await syncUser(fields.hodUserId, context);
  },
});
