import { createHash } from "node:crypto";
import { getOrderIdKey } from "../../domain/orderIds";
import { Refusal } from "../../domain/refusals";
import { foldText } from "../../domain/text";
import type { Store } from "./store/store";

// A document whose ID derives from a value makes that value unique: of two commits that create it, one fails.

/** Hashed, because a name can contain a slash and can exceed the length of a document ID. */
const hashName = (name: string) => createHash("sha256").update(foldText(name)).digest("hex");

const reservationTypes = {
  orderIds: { getDocumentId: getOrderIdKey, reason: "order-id-taken" },
  userEmails: { getDocumentId: hashName, reason: "email-taken" },
  departmentNames: { getDocumentId: hashName, reason: "name-taken" },
  costCentreCodes: { getDocumentId: hashName, reason: "code-taken" },
} as const;

type ReservationCollection = keyof typeof reservationTypes;

export async function findOwnerId(store: Store, collection: ReservationCollection, value: string) {
  const reservation = await store.get(collection, reservationTypes[collection].getDocumentId(value));
  return reservation?.ownerId ?? null;
}

/** The reservation stays for as long as any of its owners holds the value. */
async function releaseReservation(store: Store, collection: ReservationCollection, id: string, formerOwnerId: string) {
  const reservation = await store.get(collection, id);
  if (!reservation) return;
  const ownerIds = [reservation.ownerId, ...(reservation.otherOwnerIds ?? [])];
  const [ownerId, ...otherOwnerIds] = ownerIds.filter((candidateId) => candidateId !== formerOwnerId);
  if (ownerId === undefined) store.remove(collection, id);
  else await store.put(collection, { id, ownerId, otherOwnerIds });
}

/** Reserves `value` for the document `ownerId` and releases its `previousValue`. Refuses a value that is taken. */
export async function reserveValue(
  store: Store,
  collection: ReservationCollection,
  { ownerId, value, previousValue }: { ownerId: string; value: string; previousValue?: string },
) {
  const { getDocumentId, reason } = reservationTypes[collection];
  const id = getDocumentId(value);
  const previousId = previousValue === undefined ? null : getDocumentId(previousValue);
  if (id === previousId) return;
  if (await store.get(collection, id)) throw new Refusal(reason);

  store.add(collection, { id, ownerId });
  if (previousId !== null) await releaseReservation(store, collection, previousId, ownerId);
}
