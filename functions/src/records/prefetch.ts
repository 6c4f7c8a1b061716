import type { Kind } from "../../../domain/model";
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

/** Reads a stored record, then every document that it refers to in one round trip. */
export async function prefetchReferences(kind: Kind, id: string, reader: Reader): Promise<void> {
  const record = await reader.get(recordCollections[kind], id);
  if (!record) return;
  const request = record.kind === "pr" ? record : null;
  await Promise.all([
    prefetchDepartmentAndHod(record.departmentId, reader),
    reader.get("costCentres", record.costCentreId),
    reader.get("nfas", request?.nfaId),
    reader.get("deliveryLocations", request?.deliveryLocationId),
  ]);
}
