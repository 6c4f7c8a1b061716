import type { Instant, Role, User } from "../model";
import type { Documents } from "../stored";
import { foldText } from "../text";
import { is, type Condition, type Lookup } from "./lookup";

export type AdministeredCollection = "users" | "departments" | "costCentres" | "deliveryLocations";

const byName = <C extends AdministeredCollection>(collection: C, ...conditions: Condition[]): Lookup<Documents[C]> => ({
  collection,
  anyOf: [conditions],
  orderBy: ["sortKey", "asc"],
});

export const getAllItemsLookup = <C extends AdministeredCollection>(collection: C) => byName(collection);

export const getCostCentresLookup = (departmentId: string) => byName("costCentres", is("departmentId", departmentId));

/** A range instead of `==`, because a lookup always has a sort field and this one is it. */
export const getLocationsByLabelLookup = (label: string) =>
  byName("deliveryLocations", ["sortKey", ">=", foldText(label)], ["sortKey", "<=", foldText(label)]);

export const getActiveUsersLookup = (role: Role) =>
  byName("users", ["roles", "array-contains", role], is("active", true));

export const getChangedUsersLookup = (since: Instant): Lookup<User> => ({
  collection: "users",
  anyOf: [[["updatedAt", ">=", since]]],
  orderBy: ["updatedAt", "desc"],
});
