import assert from "node:assert/strict";
import { test } from "node:test";
import { getAllItemsLookup } from "../../domain/lookups/administered";
import { views } from "../../domain/lookups/records";
import type { AnyRecord } from "../../domain/model";
import { isAffectedByAdminChange, isAffectedByRecord } from "./affectedQueries";
import { keys, type AppQueryKey } from "./keys";
import { PAGE_SIZE } from "./paging";

const viewer = { id: "me", roles: [], headedDepartmentIds: [] };

const queries: Record<string, AppQueryKey> = {
  myNfaCount: keys.count(views["my-nfas"](viewer)),
  myRequestCount: keys.count(views["my-requests"](viewer)),
  allOpenCount: keys.count(views["all-open"]()),
  allOpenPreview: keys.list(views["all-open"](), 3),
  allOpenList: keys.list(views["all-open"](), PAGE_SIZE),
  request: keys.document("purchaseRequests", "request"),
  timeline: keys.timeline("pr", "request"),
  reportTotals: keys.document("reportTotals", "month"),
  departments: keys.documents(getAllItemsLookup("departments")),
  approvalRoute: keys.approvalRoute("department", "me"),
};

const listAffected = (isAffected: (key: AppQueryKey) => boolean) =>
  Object.keys(queries).filter((name) => isAffected(queries[name]));

test("a colleague's request refetches only the figures that can include it", () => {
  const record = { kind: "pr", requesterId: "colleague" } as AnyRecord;

  const names = listAffected((key) => isAffectedByRecord(key, record));

  assert.deepEqual(names, ["allOpenCount", "reportTotals"]);
});

test("the viewer's own NFA refetches only their count of NFAs", () => {
  const record = { kind: "nfa", requesterId: "me" } as AnyRecord;

  assert.deepEqual(
    listAffected((key) => isAffectedByRecord(key, record)),
    ["myNfaCount"],
  );
});

test("an admin's change refetches only master data and routes", () => {
  assert.deepEqual(listAffected(isAffectedByAdminChange), ["departments", "approvalRoute"]);
});

test("a department's spend is refetched only for a request that has had an order", () => {
  const isAffected = (orders: object[]) =>
    isAffectedByRecord(keys.departmentSpend("sales", "2027-01"), {
      kind: "pr",
      departmentId: "sales",
      orders,
    } as AnyRecord);

  assert.deepEqual([isAffected([]), isAffected([{}])], [false, true]);
});
