import { FieldValue } from "firebase-admin/firestore";
import { getRequestedPaise } from "../../../domain/derivedFields";
import type { PurchaseRequest } from "../../../domain/model";
import { addPaise } from "../../../domain/money";
import { isLive } from "../../../domain/workflow";
import type { Store } from "../store/store";

const countLive = (request: PurchaseRequest | null) => (request && isLive(request.status) ? 1 : 0);

/** Applies a request's change to its NFA's sum, counts and readers, leaving the NFA's version and timeline alone. */
export async function updateNfaTotals(store: Store, before: PurchaseRequest | null, after: PurchaseRequest) {
  const addedPaise = getRequestedPaise(after) - (before ? getRequestedPaise(before) : 0);
  const addedLiveCount = countLive(after) - countLive(before);
  const transforms = {
    ...(addedPaise !== 0 && { requestedPaise: FieldValue.increment(addedPaise) }),
    ...(addedLiveCount !== 0 && { liveRequestCount: FieldValue.increment(addedLiveCount) }),
    ...(before === null && { requestCount: FieldValue.increment(1) }),
    ...(after.hodId !== (before?.hodId ?? null) && { approverIds: FieldValue.arrayUnion(after.hodId) }),
  };
  if (Object.keys(transforms).length === 0) return;

  // `addPaise` refuses a sum that the increment would have to round.
  if (addedPaise > 0) addPaise((await store.get("nfas", after.nfaId))?.requestedPaise ?? 0, addedPaise);
  // The NFA as read guards that sum, and also that a new request's NFA is still approved.
  await store.merge("nfas", after.nfaId, transforms, { ifUnchanged: addedPaise > 0 || before === null });
}
