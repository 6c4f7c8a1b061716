import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as nextTick } from "node:timers/promises";
import { runBatch } from "./batch";

const ITEMS = [1, 2, 3, 4, 5, 6, 7];

/** Runs a batch whose items finish on the next tick. `onStart` can throw, or abort the controller. */
function startBatch(onStart: (item: number, controller: AbortController) => void = () => {}) {
  const controller = new AbortController();
  const finishedItems: number[] = [];
  async function processItem(item: number) {
    onStart(item, controller);
    await nextTick();
    finishedItems.push(item);
  }
  return { finishedItems, batch: runBatch(ITEMS, processItem, controller.signal) };
}

test("each item is processed once", async () => {
  const { finishedItems, batch } = startBatch();

  await batch;

  assert.deepEqual(finishedItems, ITEMS);
});

test("an abort lets the calls in flight finish and starts no others", async () => {
  const { finishedItems, batch } = startBatch((item, controller) => item === 4 && controller.abort());

  await batch;

  assert.deepEqual(finishedItems, [1, 2, 3, 4]);
});

test("an error is thrown after the calls in flight finish, and starts no others", async () => {
  const { finishedItems, batch } = startBatch((item) => assert.notEqual(item, 3, "Outage"));

  await assert.rejects(batch, /Outage/);

  assert.deepEqual(finishedItems, [1, 2]);
});
