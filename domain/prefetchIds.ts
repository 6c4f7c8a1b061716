import * as z from "zod";
import type { AnyRecord } from "./model";
import { id, orNull } from "./schemas/text";

/**
 * The IDs that a stored record refers to. Sent with a command, they let the server read those documents in the same
 * round trip as the record. They select reads and never affect the result.
 */
export const prefetchIdsSchema = z.object({
  departmentId: orNull(id()),
  costCentreId: orNull(id()),
  nfaId: orNull(id()),
  deliveryLocationId: orNull(id()),
});

export type PrefetchIds = z.output<typeof prefetchIdsSchema>;

export const getPrefetchIds = (record: AnyRecord): PrefetchIds => ({
  departmentId: record.departmentId,
  costCentreId: record.costCentreId,
  nfaId: record.kind === "pr" ? record.nfaId : null,
  deliveryLocationId: record.kind === "pr" ? record.deliveryLocationId : null,
});
