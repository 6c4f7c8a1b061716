import assert from "node:assert/strict";
import { test } from "node:test";
import { QueryClient } from "@tanstack/react-query";
import { is, type Lookup } from "../../domain/lookups/lookup";
import type { Nfa } from "../../domain/model";
import { cacheRecords, patchLists } from "./cacheUpdates";
import { keys } from "./keys";

test("a late copy of a record does not return to a list that a newer copy has left", () => {
  const lookup: Lookup<Nfa> = {
    collection: "nfas",
    anyOf: [[is("status", "submitted")]],
    orderBy: ["createdAt", "asc"],
  };
  const submitted = { kind: "nfa", id: "a", createdAt: 0, status: "submitted", lastSeq: 2 } as Nfa;
  const client = new QueryClient();
  client.setQueryData(keys.documents(lookup), []);
  cacheRecords(client, [{ ...submitted, status: "approved", lastSeq: 3 }]);

  patchLists(client, "nfas", [submitted]);

  assert.deepEqual(client.getQueryData(keys.documents(lookup)), []);
});
