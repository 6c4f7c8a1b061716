import { fieldChanges } from "../../../domain/changes";
import { namesakesIn, type AdministeredCollection } from "../../../domain/lookups/administered";
import { Refusal } from "../../../domain/refusals";
import type { Receipt } from "../../../domain/schemas/commands";
import { fold } from "../../../domain/text";
import { checkAdmin, checkVersion } from "../checks";
import type { Store } from "../store/store";
import type { Work } from "../work";
import { defineAdminCommand } from "./adminCommand";
import { saveAdministered, withDepartmentName } from "./administered";

/** The item that an admin is about to save, as they saw it; null if it is new. */
export async function storedForAdmin<C extends AdministeredCollection>(
  collection: C,
  { id, version }: Receipt,
  work: Work,
) {
  checkAdmin(work.actor);
  const stored = await work.store.get(collection, id);
  checkVersion(stored, version);
  return stored;
}

export async function isTaken(
  collection: "departments" | "costCentres",
  own: { id: string; name: string },
  store: Store,
) {
  const matches = await store.find(namesakesIn(collection, fold(own.name)), 2);
  return matches.some(({ id }) => id !== own.id);
}

export const saveCostCentre = defineAdminCommand("saveCostCentre", {
  change: async ({ id, version, fields }, work) => {
    const { store } = work;
    const before = await storedForAdmin("costCentres", { id, version }, work);
    if (await isTaken("costCentres", { id, name: fields.code }, store)) throw new Refusal("code-taken");
    const changes = fieldChanges(
      before ? await withDepartmentName(before, store) : {},
      await withDepartmentName(fields, store),
      ["code", "name", "departmentId", "active"],
    );
    return saveAdministered("costCentres", { id, values: fields, subject: fields.code, changes }, work);
  },
});

export const saveLocation = defineAdminCommand("saveLocation", {
  change: async ({ id, version, fields }, work) => {
    const before = await storedForAdmin("deliveryLocations", { id, version }, work);
    const changes = fieldChanges<typeof fields>(before ?? {}, fields, ["label", "addressText", "active"]);
    return saveAdministered("deliveryLocations", { id, values: fields, subject: fields.label, changes }, work);
  },
});
