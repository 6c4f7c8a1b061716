import assert from "node:assert/strict";
import { after, test } from "node:test";
import { setImmediate } from "node:timers/promises";
import { FieldValue, Timestamp } from "firebase-admin/firestore";
import { fromStored, toStored } from "../../domain/stored";
import { enqueueRetry } from "../../functions/src/store/retryQueue";
import type { Store } from "../../functions/src/store/store";
import { transact } from "../../functions/src/store/transact";
import { newId, ownBackend } from "../support/backend";
import { runBeforeNextCommit } from "../support/races";

const backend = ownBackend();
after(backend.wipe);

const runChange = <T>(change: (store: Store) => Promise<T>) => transact(backend.context(), change);

const storeCounter = (id: string, next: number) => backend.db.doc(`counters/${id}`).set({ id, next });

const WRITES: [description: string, write: (store: Store, id: string) => unknown, expectedReads: number[]][] = [
  ["is only read does not guard the commit", (store) => store.add("counters", { id: newId(), next: 1 }), [1]],
  ["is written by `put` guards the commit", (store, id) => store.put("counters", { id, next: 9 }), [1, 2]],
  ["is written unchanged by `put` guards the commit", (store, id) => store.put("counters", { id, next: 1 }), [1, 2]],
  [
    "is merged with `ifUnchanged` guards the commit",
    (store, id) => store.merge("counters", id, { next: FieldValue.increment(1) }, { ifUnchanged: true }),
    [1, 2],
  ],
];

for (const [description, write, expectedReads] of WRITES) {
  test(`a document that ${description}`, async (t) => {
    const id = newId();
    await storeCounter(id, 1);
    runBeforeNextCommit(t, backend.db, () => storeCounter(id, 2));

    const reads: number[] = [];
    await runChange(async (store) => {
      reads.push((await store.get("counters", id)).next);
      await write(store, id);
    });
    assert.deepEqual(reads, expectedReads);
  });
}

test("`get` after `put` returns the new document, so two changes to it add up", async () => {
  const id = newId();
  await storeCounter(id, 1);
  const incrementCounter = async (store: Store) =>
    store.put("counters", { id, next: (await store.get("counters", id)).next + 1 });

  await runChange(async (store) => {
    await incrementCounter(store);
    await incrementCounter(store);
  });
  assert.deepEqual(await backend.read("counters", id), { id, next: 3 });
});

test("a time inside an array is stored as a timestamp and read back as a number", async () => {
  const document = { orders: [{ cancelledAt: 1_800_000_000_000 }, { cancelledAt: null }] };
  const reference = backend.db.doc(`purchaseRequests/${newId()}`);
  await reference.set(toStored(document));
  const stored = (await reference.get()).data();

  assert.ok(stored.orders[0].cancelledAt instanceof Timestamp);
  assert.deepEqual(fromStored(stored), document);
});

test("a retry waits only for the earlier retries that share a document with it", async () => {
  const finished: string[] = [];
  let finishFirst: () => void;
  const retries = [
    enqueueRetry(["counters/a"], () => new Promise<void>((resolve) => (finishFirst = resolve))),
    enqueueRetry(["nfas/x", "counters/a"], async () => finished.push("shared")),
    enqueueRetry(["counters/b"], async () => finished.push("unrelated")),
  ];

  await setImmediate();
  assert.deepEqual(finished, ["unrelated"]);
  finishFirst();
  await Promise.all(retries);
  assert.deepEqual(finished, ["unrelated", "shared"]);
});
