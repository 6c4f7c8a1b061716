import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as flushPromises } from "node:timers/promises";
import type { Receipt } from "../../domain/schemas/commands";
import { MAX_MISS_COUNT } from "./attempt";
import { createAttemptManager } from "./attemptManager";

const KEY = "sheet/record/withdraw";
const TARGET = { id: "record", version: 1 };

/** Sends a call with `input` that gets no reply, then closes its sheet. */
async function closeUnconfirmedSheet(input: string | null) {
  const announcements: string[] = [];
  const server = { receipt: null as Receipt | null };
  const manager = createAttemptManager([], {
    storage: { put: async () => {}, remove: async () => {} },
    server: {
      sendCall: () => Promise.reject(new Error("Network request failed")),
      findReceipt: async () => server.receipt,
    },
    createOpId: () => "op",
    onUnhandledOutcome: (outcome) =>
      announcements.push("failure" in outcome ? outcome.failure.message : outcome.call.success),
  });

  async function readOutcomesUntilTimeout() {
    for (let count = 0; count <= MAX_MISS_COUNT; count += 1) await manager.readOutcomes();
  }

  const unmountSheet = manager.handleOutcomes(KEY, () => {});
  manager.setInput(KEY, input);
  const intent = { name: "withdrawRecord", entityType: "nfa", remarks: input } as const;
  await manager.send(KEY, { target: TARGET, intent, success: "Withdrawn" });
  await flushPromises();
  manager.discardInput(KEY);
  manager.dismissFailure(KEY);
  unmountSheet();
  return { manager, server, announcements, readOutcomesUntilTimeout };
}

for (const [description, input] of [
  ["no input", null],
  ["discarded input", "Plans changed"],
] as const) {
  test(`a closed sheet with ${description} announces that its call was not saved`, async () => {
    const { announcements, readOutcomesUntilTimeout } = await closeUnconfirmedSheet(input);

    await readOutcomesUntilTimeout();

    assert.deepEqual(announcements, ["This was not saved"]);
  });

  test(`a closed sheet with ${description} announces a call that is stored late, and keeps no failure`, async () => {
    const { manager, server, announcements, readOutcomesUntilTimeout } = await closeUnconfirmedSheet(input);
    server.receipt = TARGET;

    await readOutcomesUntilTimeout();

    assert.deepEqual(announcements, ["Withdrawn"]);
    assert.equal(manager.getAttempt(KEY).failure, null);
  });
}

test("closing a sheet whose call is known to be unsaved clears its failure", async () => {
  const { manager, readOutcomesUntilTimeout } = await closeUnconfirmedSheet(null);
  await readOutcomesUntilTimeout();

  manager.discardInput(KEY);

  assert.equal(manager.getAttempt(KEY).failure, null);
});
