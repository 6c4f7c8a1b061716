import { getFieldChanges } from "../../../domain/changes";
import { Refusal } from "../../../domain/refusals";
import type { Command } from "../../../domain/schemas/commands";
import { findOwnerId, reserveValue } from "../reservations";
import type { Store } from "../store/store";
import type { CommandContext } from "../work";
import { syncAccount } from "./accounts";
import { defineAdminCommand } from "./adminCommand";
import { saveAdministered } from "./administered";
import { storedForAdmin } from "./masters";
import { changeUser, withRole } from "./users";

type Input = Command<"saveDepartment">;

async function checkNoCycle({ id, fields }: Input, store: Store) {
  let above = fields.parentDepartmentId;
  while (above !== null) {
    if (above === id) throw new Refusal("parent-cycle");
    above = (await store.referred("departments", above))?.parentDepartmentId ?? null;
  }
}

const withNames = async (fields: Input["fields"], store: Store) => ({
  ...fields,
  hodUserName: (await store.referred("users", fields.hodUserId))?.displayName ?? null,
  parentDepartmentName: (await store.referred("departments", fields.parentDepartmentId))?.name ?? null,
});

/** The read rules look for an HOD's departments on the user's own document, so both people change with it. */
async function moveHeadship({ id, fields }: Input, formerId: string | null, work: CommandContext) {
  const headship = { headedDepartmentId: id as string | null, headedDepartmentName: fields.name as string | null };
  const none = { headedDepartmentId: null, headedDepartmentName: null };
  const [former, next] = await Promise.all([
    work.store.get("users", formerId),
    work.store.get("users", fields.hodUserId),
  ]);

  if (former) {
    const headedDepartmentIds = former.headedDepartmentIds.filter((headed) => headed !== id);
    const changes = getFieldChanges<typeof headship>(headship, none, ["headedDepartmentId"]);
    await changeUser({ ...former, headedDepartmentIds }, work, { changes });
  }
  if (next) {
    if (!next.active) throw new Refusal("user-inactive");
    const headedDepartmentIds = [...next.headedDepartmentIds, id];
    const changes = getFieldChanges<typeof headship>(none, headship, ["headedDepartmentId"]);
    await changeUser({ ...next, headedDepartmentIds, roles: withRole(next.roles, "hod") }, work, { changes });
  }
}

/** Grants `hod` again to an active head who has lost it since they were named. */
async function restoreHodRole(hodUserId: string | null, work: CommandContext) {
  const head = await work.store.get("users", hodUserId);
  if (head?.active) await changeUser({ ...head, roles: withRole(head.roles, "hod") }, work);
}

export const saveDepartment = defineAdminCommand("saveDepartment", {
  prefetch: ({ id, fields }, store) => [
    store.get("departments", id),
    findOwnerId(store, "departmentNames", fields.name),
    store.get("departments", fields.parentDepartmentId),
    store.get("users", fields.hodUserId),
  ],
  change: async (input, work) => {
    const { id, fields } = input;
    const { store } = work;
    const before = await storedForAdmin("departments", input, work);
    await reserveValue(store, "departmentNames", { ownerId: id, value: fields.name, previousValue: before?.name });
    await checkNoCycle(input, store);

    const audited = ["name", "hodUserId", "parentDepartmentId", "active"] as const;
    const changes = getFieldChanges(
      before ? await withNames(before, store) : {},
      await withNames(fields, store),
      audited,
    );
    const receipt = await saveAdministered("departments", { id, values: fields, subject: fields.name, changes }, work);

    const formerId = before?.hodUserId ?? null;
    if (formerId !== fields.hodUserId) await moveHeadship(input, formerId, work);
    else await restoreHodRole(formerId, work);
    return receipt;
  },
  afterCommit: async ({ fields }, _receipt, context) => {
    if (fields.hodUserId) await syncAccount(fields.hodUserId, context);
  },
});
