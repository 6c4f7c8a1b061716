import { updateDirectorySearchEntry } from "../../functions/src/search/entries";
import type { Store } from "../../functions/src/store/store";
import { isFormat1, saveUpgraded } from "./format1";

export async function upgradeUser(id: string, store: Store): Promise<void> {
  const stored = await store.get("users", id);
  if (!stored || !isFormat1(stored)) return;

  const user = { ...stored, emailChangedAt: null };
  await saveUpgraded(store, "users", user);
  updateDirectorySearchEntry(store, null, user);
}

/** The cost centre itself is unchanged, and writing its search entry again is harmless. */
export async function upgradeCostCentre(id: string, store: Store): Promise<void> {
  const costCentre = await store.get("costCentres", id);
  if (costCentre) updateDirectorySearchEntry(store, null, costCentre);
}
