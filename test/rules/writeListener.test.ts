import assert from "node:assert/strict";
import { after, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { getChangeLookups } from "../../domain/lookups/changes";
import { WRITE_TIME_FIELD } from "../../domain/stored";
import { watchWritesAfter } from "../../lib/reading/writeListener";
import { ownBackend } from "../support/backend";
import { makeCompany } from "../support/company";
import { createClients } from "./clients";

// Between the listener's replacement and its first check. The test also passes if the write falls outside them.
const LATE_WRITE_DELAY_MS = 2500;

test("a write that commits behind the cursor is reported, or ends the watch", { timeout: 90_000 }, async () => {
  const backend = ownBackend();
  const [clients, { finance }] = [await createClients(backend), await makeCompany(backend)];
  after(clients.close);
  const db = await clients.signedIn(finance);
  const lookup = getChangeLookups(await backend.read("users", finance.id)).find(
    ({ collection }) => collection === "nfas",
  );
  const writeNfa = (id: string, time: number) =>
    backend.db.doc(`nfas/${id}`).set({ id, [WRITE_TIME_FIELD]: new Date(time) });
  const watch = watchWritesAfter(db, { lookup, document: undefined }, (nfas) => {
    if (nfas.some(({ id }) => id === "late")) watch.stop();
  });
  for (const time of [2, 3, 4]) await writeNfa(`nfa-${time}`, time);
  await sleep(LATE_WRITE_DELAY_MS);

  await writeNfa("late", 1);

  await assert.doesNotReject(watch.ended.finally(watch.stop));
});
