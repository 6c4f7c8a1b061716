import assert from "node:assert/strict";
import { test } from "node:test";
import { subscribeWithRetry } from "./subscribeWithRetry";

const RETRY_DELAY_MS = 1000;

function startFailingSubscription() {
  const calls: string[] = [];
  const unsubscribe = subscribeWithRetry((scheduleRetry) => {
    calls.push("subscribe");
    scheduleRetry(RETRY_DELAY_MS);
    return () => calls.push("unsubscribe");
  });
  return { calls, unsubscribe };
}

test("a failed subscription is replaced after the delay", ({ mock }) => {
  mock.timers.enable({ apis: ["setTimeout"] });
  const { calls } = startFailingSubscription();

  mock.timers.tick(RETRY_DELAY_MS);

  assert.deepEqual(calls, ["subscribe", "unsubscribe", "subscribe"]);
});

test("unsubscribing cancels a scheduled retry", ({ mock }) => {
  mock.timers.enable({ apis: ["setTimeout"] });
  const { calls, unsubscribe } = startFailingSubscription();

  unsubscribe();
  mock.timers.tick(RETRY_DELAY_MS);

  assert.deepEqual(calls, ["subscribe", "unsubscribe"]);
});
