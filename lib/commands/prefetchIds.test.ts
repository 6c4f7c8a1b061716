import assert from "node:assert/strict";
import { after, test } from "node:test";
import { QueryClient } from "@tanstack/react-query";
import { keys } from "../reading/keys";
import { findPrefetchIds } from "./prefetchIds";

const nfaIds = { departmentId: "engineering", costCentreId: "tools", nfaId: null, deliveryLocationId: null };
const requestIds = { ...nfaIds, nfaId: "nfa", deliveryLocationId: "pune" };

const client = new QueryClient();
client.setQueryData(keys.document("nfas", "nfa"), { kind: "nfa", ...nfaIds });
client.setQueryData(keys.document("purchaseRequests", "request"), { kind: "pr", ...requestIds });
after(() => client.clear());

test("a request form sends its NFA's references", () => {
  const fields = { nfaId: "nfa", deliveryLocationId: "pune", lines: [] };
  assert.deepEqual(findPrefetchIds(client, { name: "submitRequest", fields }, "new"), nfaIds);
});

test("submitting a stored request sends its own references", () => {
  assert.deepEqual(findPrefetchIds(client, { name: "submitRequest" }, "request"), requestIds);
});

test("submitting a stored NFA sends its own references", () => {
  assert.deepEqual(findPrefetchIds(client, { name: "submitNfa" }, "nfa"), nfaIds);
});

test("a record that is not cached sends none", () => {
  assert.equal(findPrefetchIds(client, { name: "submitNfa" }, "other"), null);
});
