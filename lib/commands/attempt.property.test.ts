import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as flushPromises } from "node:timers/promises";
import fc from "fast-check";
import { createFakeCommandServer } from "../../test/support/fakeCommandServer";
import { MAX_MISS_COUNT } from "./attempt";
import { createAttemptManager, type AttemptManager, type Outcome, type StoredAttempt } from "./attemptManager";
import type { Intent } from "./intent";

const RUN_OPTIONS = { seed: Number(process.env.ATTEMPT_SEED ?? 1), numRuns: Number(process.env.ATTEMPT_RUNS ?? 200) };

// The server checks the version of a note, but not that of a comment.
const KEYS = ["comment", "note"] as const;
type Key = (typeof KEYS)[number];

const createIntent = (key: Key, text: string): Intent =>
  key === "comment" ? { name: "addComment", entityType: "pr", text } : { name: "undoStatus", note: text };

/** One user's phone and its server. Every edit enters a text that no other edit does, so a text names one intent. */
function createSimulation() {
  const server = createFakeCommandServer();
  const disk = new Map<string, string>();
  /** The text of each key that the user has typed and has not discarded. */
  const typedTexts = new Map<Key, string>();
  const successes: { text: string; wasStored: boolean }[] = [];
  const sentCalls: { wasTapped: boolean; wasOnDisk: boolean }[] = [];
  let editCount = 0;
  let isTapping = false;
  let manager: AttemptManager;

  function recordOutcome(outcome: Outcome) {
    const text = outcome.call.success;
    if ("receipt" in outcome) successes.push({ text, wasStored: server.listStoredTexts().includes(text) });
  }

  function restart() {
    manager?.stop();
    manager = createAttemptManager(
      [...disk.values()].map((json) => JSON.parse(json) as StoredAttempt),
      {
        storage: {
          put: async (key, attempt) => void disk.set(key, JSON.stringify(attempt)),
          remove: async (key) => void disk.delete(key),
        },
        server: {
          findReceipt: server.findReceipt,
          sendCall(intent, target, opId) {
            sentCalls.push({ wasTapped: isTapping, wasOnDisk: [...disk.values()].join().includes(opId) });
            return server.sendCall(intent, target, opId);
          },
        },
        createOpId: () => crypto.randomUUID(),
        onUnhandledOutcome: recordOutcome,
      },
    );
  }
  restart();

  const getInput = (key: Key) => manager.getAttempt(key).input as string | null;
  const isReadOnly = (key: Key) => manager.getAttempt(key).pendingCall !== null;

  const actions = {
    edit(key: Key) {
      if (isReadOnly(key)) return;
      editCount += 1;
      typedTexts.set(key, `text ${editCount}`);
      manager.setInput(key, typedTexts.get(key));
    },
    discard(key: Key) {
      if (isReadOnly(key)) return;
      typedTexts.delete(key);
      manager.discardInput(key);
    },
    async tap(key: Key) {
      const text = getInput(key);
      if (text === null) return;
      isTapping = true;
      // A live screen shows the latest version, so the version check cannot be what stops a repeat.
      const target = { id: "record", version: server.getVersion() };
      void manager.send(key, { target, intent: createIntent(key, text), success: text });
      await flushPromises();
      isTapping = false;
    },
    goBack: (key: Key) => manager.dismissFailure(key),
    restart,
    readOutcomes: () => void manager.readOutcomes(),
    async readOutcomesUntilTimeout() {
      for (let count = 0; count < MAX_MISS_COUNT; count += 1) {
        void manager.readOutcomes();
        server.completeReads();
        await flushPromises();
      }
    },
    changeRecord: server.changeRecord,
    deliverRequest: (_key: Key, index: number) => server.deliverRequest(index),
    deliverReply: (_key: Key, index: number) => server.deliverReply(index),
    failConnection: (_key: Key, index: number) => server.failConnection(index),
  };

  return { actions, server, disk, typedTexts, successes, sentCalls, getInput };
}

type Simulation = ReturnType<typeof createSimulation>;

const ACTION_WEIGHTS: Record<keyof Simulation["actions"], number> = {
  edit: 3,
  discard: 1,
  tap: 6,
  goBack: 1,
  restart: 2,
  readOutcomes: 2,
  readOutcomesUntilTimeout: 1,
  changeRecord: 1,
  deliverRequest: 5,
  deliverReply: 4,
  failConnection: 4,
};

const actionNames = Object.entries(ACTION_WEIGHTS).flatMap(([name, weight]) => Array<string>(weight).fill(name));
const stepArbitrary = fc.tuple(fc.constantFrom(...actionNames), fc.constantFrom(...KEYS), fc.nat(5));

/** Runs random steps, lets every message that is still in flight arrive, and then calls `check`. */
function checkAfterRandomSteps(check: (simulation: Simulation) => void, { afterEachStep = false } = {}) {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 80, size: "max" }), async (steps) => {
    const simulation = createSimulation();
    for (const [name, key, index] of steps) {
      await simulation.actions[name as keyof Simulation["actions"]](key, index);
      await flushPromises();
      if (afterEachStep) check(simulation);
    }
    simulation.server.completeAll();
    await flushPromises();
    simulation.actions.restart();
    await simulation.actions.readOutcomesUntilTimeout();
    check(simulation);
  });
  return fc.assert(property, RUN_OPTIONS);
}

test("no intent acts twice", () =>
  checkAfterRandomSteps(({ server }) => {
    const storedTexts = server.listStoredTexts();
    assert.deepEqual(storedTexts, [...new Set(storedTexts)]);
  }));

test("success is shown only for an input that the server has stored", () =>
  checkAfterRandomSteps(({ successes }) => {
    for (const { text, wasStored } of successes) assert.ok(wasStored, text);
  }));

test("typed text stays until it is discarded or its success is shown", () =>
  checkAfterRandomSteps(
    ({ typedTexts, successes, getInput }) => {
      for (const [key, text] of typedTexts)
        if (!successes.some((success) => success.text === text)) assert.equal(getInput(key), text);
    },
    { afterEachStep: true },
  ));

test("an input that the server has stored is announced once and removed from storage", () =>
  checkAfterRandomSteps(({ server, typedTexts, successes, disk }) => {
    for (const text of [...typedTexts.values()].filter((each) => server.listStoredTexts().includes(each))) {
      assert.equal(successes.filter((success) => success.text === text).length, 1);
      assert.ok(![...disk.values()].join().includes(`"${text}"`), text);
    }
  }));

test("a call is sent only by a tap", () =>
  checkAfterRandomSteps(({ sentCalls }) => assert.ok(sentCalls.every(({ wasTapped }) => wasTapped))));

test("a call is in storage before it is sent", () =>
  checkAfterRandomSteps(({ sentCalls }) => assert.ok(sentCalls.every(({ wasOnDisk }) => wasOnDisk))));
