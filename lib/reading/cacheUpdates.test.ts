import assert from "node:assert/strict";
import { test } from "node:test";
import { QueryClient } from "@tanstack/react-query";
import { is, type Lookup } from "../../domain/lookups/lookup";
import type { Nfa } from "../../domain/model";
import { cacheRecords, patchLists, readNewestCopy } from "./cacheUpdates";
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

test("between copies with an equal lastSeq, the one that was written later stays", () => {
  const newer = { kind: "nfa", id: "a", lastSeq: 2, requestCount: 1, writtenAt: 2 } as unknown as Nfa;
  const client = new QueryClient();
  cacheRecords(client, [newer]);

  cacheRecords(client, [{ ...newer, requestCount: 0, writtenAt: 1 } as Nfa]);

  assert.deepEqual(client.getQueryData(keys.document("nfas", "a")), newer);
});

test("a read gives way to a newer copy that arrives while it is in flight", async () => {
  const submitted = { kind: "nfa", id: "a", status: "submitted", lastSeq: 1 } as Nfa;
  const approved: Nfa = { ...submitted, status: "approved", lastSeq: 2 };
  const client = new QueryClient();
  const read = readNewestCopy(client, keys.document("nfas", "a"), async () => submitted);

  cacheRecords(client, [approved]);

  assert.deepEqual(await read, approved);
});
