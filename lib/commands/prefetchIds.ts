import type { QueryClient } from "@tanstack/react-query";
import type { AnyRecord } from "../../domain/model";
import { getPrefetchIds, type PrefetchIds } from "../../domain/prefetchIds";
import { keys } from "../reading/keys";
import type { Intent } from "./intent";

/** The query key of the stored record whose references the server follows for `intent`, or null if it follows none. */
function getSourceKey(intent: Intent, targetId: string) {
  switch (intent.name) {
    case "submitNfa":
      return intent.fields ? null : keys.document("nfas", targetId);
    case "createRequest":
    case "editRequest":
    case "submitRequest":
      return intent.fields ? keys.document("nfas", intent.fields.nfaId) : keys.document("purchaseRequests", targetId);
    default:
      return null;
  }
}

/** They stay out of `intent`, which must be equal on a retry whatever is cached by then. */
export function findPrefetchIds(client: QueryClient, intent: Intent, targetId: string): PrefetchIds | null {
  const key = getSourceKey(intent, targetId);
  const record = key && client.getQueryData<AnyRecord | null>(key);
  return record ? getPrefetchIds(record) : null;
}
