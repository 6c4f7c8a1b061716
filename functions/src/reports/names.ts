import { formatCostCentre } from "../../../domain/words/labels";
import type { Reader } from "../store/reader";

/** Reports use current names, not the ones copied into records, so that a renamed item has one name in every file. */
export async function readCurrentName(
  reader: Reader,
  collection: "departments" | "costCentres",
  id: string,
): Promise<string> {
  const item = await reader.get(collection, id);
  if (!item) throw new Error(`A record refers to ${collection}/${id}, which does not exist`);
  return "code" in item ? formatCostCentre(item) : item.name;
}
