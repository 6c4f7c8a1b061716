import type { Kind } from "../../../domain/model";
import { getPrefetchIds, type PrefetchIds } from "../../../domain/prefetchIds";
import { recordCollections } from "../../../domain/stored";
import type { Reader } from "../store/reader";

/** Selects what to prefetch and nothing else: routing uses the live documents, so a stale entry only wastes a read. */
const lastHodIdByDepartmentId = new Map<string, string | null>();

/** Reads a department and, in the same round trip, the user who headed it when this instance last read it. */
export async function prefetchDepartmentAndHod(departmentId: string | null, reader: Reader): Promise<void> {
  if (departmentId === null) return;
  const [department] = await Promise.all([
    reader.get("departments", departmentId),
    reader.get("users", lastHodIdByDepartmentId.get(departmentId)),
  ]);
  if (department) lastHodIdByDepartmentId.set(departmentId, department.hodUserId);
}

/** Reads the documents in one round trip. */
export async function prefetchDocuments(ids: PrefetchIds, reader: Reader): Promise<void> {
  await Promise.all([
    prefetchDepartmentAndHod(ids.departmentId, reader),
    reader.get("costCentres", ids.costCentreId),
    reader.get("nfas", ids.nfaId),
    reader.get("deliveryLocations", ids.deliveryLocationId),
  ]);
}

/** Reads a stored record, then the documents that it refers to, unless the call's `prefetchIds` named them. */
export async function prefetchReferences(kind: Kind, id: string, reader: Reader): Promise<void> {
  const record = await reader.get(recordCollections[kind], id);
  if (record) await prefetchDocuments(getPrefetchIds(record), reader);
}
