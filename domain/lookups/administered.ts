import type { CostCentre, Role, User } from "../model";
import type { Search } from "../search";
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

export const getCostCentreSearchLookup = ({ terms: [term, ...alsoTerms] }: Search): Lookup<CostCentre> => ({
  ...byName("costCentres", ["searchTerms", "array-contains", term]),
  alsoTerms,
});

export const getActiveUsersLookup = (role: Role) =>
  byName("users", ["roles", "array-contains", role], is("active", true));

export const getUserSearchLookup = ({ terms: [term, ...alsoTerms] }: Search): Lookup<User> => ({
  ...byName("users", ["searchTerms", "array-contains", term]),
  alsoTerms,
});
