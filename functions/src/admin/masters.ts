import { getFieldChanges } from "../../../domain/changes";
import { getLocationsByLabelLookup, type AdministeredCollection } from "../../../domain/lookups/administered";
import { Refusal } from "../../../domain/refusals";
import type { Receipt } from "../../../domain/schemas/commands";
import { foldText } from "../../../domain/text";
import { checkAdmin, checkVersion } from "../checks";
import { findOwnerId, reserveValue } from "../reservations";
import type { CommandContext } from "../commandContext";
import { defineAdminCommand } from "./adminCommand";
import { saveAdministered, addDepartmentName } from "./administered";

/** The item that an admin is about to save, as they saw it; null if it is new. */
export async function getItemToSave<C extends AdministeredCollection>(
  collection: C,
  { id, version }: Receipt,
  context: CommandContext,
) {
  checkAdmin(context.actor);
  const stored = await context.store.get(collection, id);
  checkVersion(stored, version);
  return stored;
}

export const saveCostCentre = defineAdminCommand("saveCostCentre", {
  prefetch: ({ id, fields }, store) => [
    store.get("costCentres", id),
    findOwnerId(store, "costCentreCodes", fields.code),
    store.get("departments", fields.departmentId),
  ],
  change: async ({ id, version, fields }, context) => {
    const { store } = context;
    const before = await getItemToSave("costCentres", { id, version }, context);
    await reserveValue(store, "costCentreCodes", { ownerId: id, value: fields.code, previousValue: before?.code });
    const changes = getFieldChanges(
      before ? await addDepartmentName(before, store) : {},
      await addDepartmentName(fields, store),
      ["code", "name", "departmentId", "active"],
    );
    return saveAdministered("costCentres", { id, values: fields, subject: fields.code, changes }, context);
  },
});

/** A query under the admin lock. A reservation has one owner, and locations from release 1.0.0 can share a label. */
async function checkLabelIsFree(label: string, { store }: CommandContext) {
  const locations = await store.find(getLocationsByLabelLookup(label), 1);
  if (locations.length > 0) throw new Refusal("label-taken");
}

export const saveLocation = defineAdminCommand("saveLocation", {
  prefetch: ({ id }, store) => [store.get("deliveryLocations", id)],
  change: async ({ id, version, fields }, context) => {
    const before = await getItemToSave("deliveryLocations", { id, version }, context);
    if (foldText(fields.label) !== before?.sortKey) await checkLabelIsFree(fields.label, context);
    const changes = getFieldChanges<typeof fields>(before ?? {}, fields, ["label", "addressText", "active"]);
    return saveAdministered("deliveryLocations", { id, values: fields, subject: fields.label, changes }, context);
  },
});
