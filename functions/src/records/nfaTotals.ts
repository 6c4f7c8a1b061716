import { FieldValue } from "firebase-admin/firestore";
import type { PurchaseRequest } from "../../../domain/model";
import { addPaise } from "../../../domain/money";
import { isCountedOnNfa } from "../../../domain/workflow";
import type { Store } from "../store/store";

const countedPaise = (request: PurchaseRequest) => (isCountedOnNfa(request.status) ? request.estimatedTotalPaise : 0);

/** Keeps an NFA's sum, count and readers in step with one of its requests, leaving its version and timeline alone. */
export async function updateNfaOf(before: PurchaseRequest, after: PurchaseRequest, store: Store) {
  const morePaise = countedPaise(after) - countedPaise(before);
  // Adding refuses a sum that the increment would have to round.
  if (morePaise > 0) addPaise((await store.get("nfas", after.nfaId))?.requestedPaise ?? 0, morePaise);

  const transforms = {
    ...(morePaise !== 0 && { requestedPaise: FieldValue.increment(morePaise) }),
    ...(before.version === 0 && { requestCount: FieldValue.increment(1) }),
    ...(after.hodId !== before.hodId && { approverIds: FieldValue.arrayUnion(after.hodId) }),
  };
  if (Object.keys(transforms).length > 0) await store.merge("nfas", after.nfaId, transforms, { asRead: morePaise > 0 });
}
