import {
  getActiveUsersLookup,
  getAllItemsLookup,
  type AdministeredCollection,
} from "../../domain/lookups/administered";
import { useCount } from "../reading/hooks";
import { useDepartments } from "../reading/masterData";

interface ChecklistItem {
  title: string;
  /** The admin list on which the step is done. */
  collection: AdministeredCollection;
  isDone: boolean;
}

/** The set-up checklist in dependency order, or null until all of its queries have loaded. */
export function useSetupSteps(): ChecklistItem[] | null {
  const departments = useDepartments().data;
  const counts = {
    requesters: useCount([getActiveUsersLookup("requester")]).data,
    buyers: useCount([getActiveUsersLookup("buyer")]).data,
    costCentres: useCount([getAllItemsLookup("costCentres")]).data,
    locations: useCount([getAllItemsLookup("deliveryLocations")]).data,
  };
  if (!departments || Object.values(counts).includes(undefined)) return null;

  const hasHod = departments.some(({ hodUserId }) => hodUserId !== null);
  return [
    { title: "Add a department", collection: "departments", isDone: departments.length > 0 },
    { title: "Add a requester", collection: "users", isDone: counts.requesters !== 0 },
    { title: "Add a buyer", collection: "users", isDone: counts.buyers !== 0 },
    { title: "Name a head of department", collection: "departments", isDone: hasHod },
    { title: "Add a cost centre", collection: "costCentres", isDone: counts.costCentres !== 0 },
    { title: "Add a delivery location", collection: "deliveryLocations", isDone: counts.locations !== 0 },
  ];
}
