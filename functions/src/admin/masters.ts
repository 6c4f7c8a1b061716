import { getFieldChanges } from "../../../domain/changes";
import type { AdministeredCollection } from "../../../domain/lookups/administered";
import type { Receipt } from "../../../domain/schemas/commands";
import { checkAdmin, checkVersion } from "../checks";
import { findOwnerId, reserveValue } from "../reservations";
import type { CommandContext } from "../work";
import { defineAdminCommand } from "./adminCommand";
import { saveAdministered, withDepartmentName } from "./administered";

/** The item that an admin is about to save, as they saw it; null if it is new. */
export async function storedForAdmin<C extends AdministeredCollection>(
  collection: C,
  { id, version }: Receipt,
  work: CommandContext,
) {
  checkAdmin(work.actor);
  const stored = await work.store.get(collection, id);
  checkVersion(stored, version);
  return stored;
}

export const saveCostCentre = defineAdminCommand("saveCostCentre", {
  prefetch: ({ id, fields }, store) => [
    store.get("costCentres", id),
    findOwnerId(store, "costCentreCodes", fields.code),
    store.get("departments", fields.departmentId),
  ],
  change: async ({ id, version, fields }, work) => {
    const { store } = work;
    const before = await storedForAdmin("costCentres", { id, version }, work);
    await reserveValue(store, "costCentreCodes", { ownerId: id, value: fields.code, previousValue: before?.code });
    const changes = getFieldChanges(
      before ? await withDepartmentName(before, store) : {},
      await withDepartmentName(fields, store),
      ["code", "name", "departmentId", "active"],
    );
    return saveAdministered("costCentres", { id, values: fields, subject: fields.code, changes }, work);
  },
});

export const saveLocation = defineAdminCommand("saveLocation", {
  prefetch: ({ id }, store) => [store.get("deliveryLocations", id)],
  change: async ({ id, version, fields }, work) => {
    const before = await storedForAdmin("deliveryLocations", { id, version }, work);
    const changes = getFieldChanges<typeof fields>(before ?? {}, fields, ["label", "addressText", "active"]);
    return saveAdministered("deliveryLocations", { id, values: fields, subject: fields.label, changes }, work);
  },
});
