import { FieldPath, type DocumentSnapshot, type Firestore } from "firebase-admin/firestore";
import type { RequestLookup } from "../../../domain/lookups/reports";
import { isOverEstimate } from "../../../domain/money";
import type { RegisterPage, RegisterRow } from "../../../domain/reports/model";
import { registerQuery, type RegisterCursor } from "../../../domain/schemas/reports";
import { fromStored } from "../../../domain/stored";
import { checkInput } from "../checks";
import type { Handler } from "../context";
import { toQuery } from "../store/queries";
import { checkReportSize, loadReportLookups } from "./scope";

const REGISTER_PAGE_SIZE = 1000;

const REQUEST_FIELDS = [
  "id",
  "number",
  "nfaNumber",
  "title",
  "status",
  "departmentName",
  "costCentreName",
  "budgetRef",
  "requesterName",
  "hodName",
  "buyerName",
  "firstSubmittedAt",
  "approvedAt",
  "closedAt",
  "estimatedTotalPaise",
] as const;

const ORDER_FIELDS = [
  "marketplaceOrderId",
  "orderDate",
  "sellerName",
  "expectedDeliveryDate",
  "invoiceRef",
  "actualAmountPaise",
  "deliveredAt",
  "deliveredConfirmedAt",
] as const;

const FIELD_MASK = [...REQUEST_FIELDS, ...ORDER_FIELDS.map((field) => `order.${field}`)];

interface ProjectedRequest extends Pick<RegisterRow, (typeof REQUEST_FIELDS)[number]> {
  order: Pick<RegisterRow, (typeof ORDER_FIELDS)[number]>;
}

function toRegisterRow(snapshot: DocumentSnapshot): RegisterRow {
  const { order, ...request } = fromStored<ProjectedRequest>({ ...snapshot.data() });
  return { ...request, ...order, isOverEstimate: isOverEstimate(order.actualAmountPaise, request.estimatedTotalPaise) };
}

export async function readRegisterRows(db: Firestore, requestIds: string[]): Promise<RegisterRow[]> {
  if (requestIds.length === 0) return [];
  const references = requestIds.map((id) => db.collection("purchaseRequests").doc(id));
  return (await db.getAll(...references, { fieldMask: FIELD_MASK })).map(toRegisterRow);
}

async function readPage(db: Firestore, lookup: RequestLookup, cursor: RegisterCursor | null): Promise<RegisterRow[]> {
  const firstPage = toQuery(db, lookup)
    .orderBy(FieldPath.documentId())
    .select(...FIELD_MASK)
    .limit(REGISTER_PAGE_SIZE);
  const page = cursor ? firstPage.startAfter(cursor.orderDate, cursor.id) : firstPage;
  return (await page.get()).docs.map(toRegisterRow);
}

/** Firestore's order for the query: `orderDate`, which has a fixed length, then document ID. */
const compareRows = (a: RegisterRow, b: RegisterRow) => (a.orderDate + a.id < b.orderDate + b.id ? -1 : 1);

export const getRegister: Handler<RegisterPage> = async ({ db }, callerId, data) => {
  const { cursor, ...filters } = checkInput(registerQuery, data);
  const lookups = await loadReportLookups(db, callerId, filters);
  if (cursor === null) await checkReportSize(db, lookups.ordered);

  const pages = await Promise.all(lookups.ordered.map((lookup) => readPage(db, lookup, cursor)));
  const rows = pages.flat().sort(compareRows).slice(0, REGISTER_PAGE_SIZE);
  const lastRowOfFullPage = rows[REGISTER_PAGE_SIZE - 1];
  const nextCursor = lastRowOfFullPage ? { orderDate: lastRowOfFullPage.orderDate, id: lastRowOfFullPage.id } : null;
  return { rows, nextCursor };
};
