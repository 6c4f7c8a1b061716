import { getAllItemsLookup, getCostCentresLookup } from "../../domain/lookups/administered";
import { useAll, useOne } from "./hooks";

// A null ID skips the read. Inactive items are included.

export const useDepartment = (id: string | null) => useOne("departments", id);

export const useDepartments = () => useAll(getAllItemsLookup("departments"));

export const useCostCentre = (id: string | null) => useOne("costCentres", id);

export const useCostCentres = (departmentId: string | null) =>
  useAll(departmentId ? getCostCentresLookup(departmentId) : null);

export const useDeliveryLocations = () => useAll(getAllItemsLookup("deliveryLocations"));

/** Only admins and finance may read other users. */
export const useUser = (id: string | null) => useOne("users", id);
