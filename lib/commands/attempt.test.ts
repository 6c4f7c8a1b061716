import assert from "node:assert/strict";
import { test } from "node:test";
import {
  IDLE_ATTEMPT,
  MAX_MISS_COUNT,
  reduceAttempt,
  restoreAttempt,
  type Attempt,
  type AttemptEvent,
  type Call,
} from "./attempt";
import { UNCONFIRMED } from "./failure";

const edit = (input: string): AttemptEvent => ({ type: "edited", input, time: 1 });

function tap(newOpId: string, text = "A", id = "record"): AttemptEvent {
  const intent = { name: "addComment", entityType: "nfa", text } as const;
  return { type: "tapped", newOpId, request: { target: { id, version: 0 }, intent, success: "Posted" } };
}

const LOST_REPLY: AttemptEvent = { type: "call-failed", failure: UNCONFIRMED };
const REFUSAL: AttemptEvent = { type: "call-failed", failure: { reason: "busy", message: "Too many changes at once" } };
const CONFLICT: AttemptEvent = { type: "call-failed", failure: { reason: "changed", message: "This record changed" } };
const createMisses = (count: number) => Array<AttemptEvent>(count).fill({ type: "call-not-found", opId: "first" });

const applyEvents = (...events: AttemptEvent[]) => events.reduce(reduceAttempt, IDLE_ATTEMPT);
const restart = ({ input, editedAt, unconfirmedCalls }: Attempt) => restoreAttempt(input, editedAt, unconfirmedCalls);

test("a second tap is ignored while a call is pending", () => {
  assert.equal(applyEvents(tap("first"), tap("second", "B")).pendingCall?.opId, "first");
});

test("another intent gets a new opId", () => {
  assert.equal(applyEvents(tap("first"), LOST_REPLY, tap("second", "B")).pendingCall?.opId, "second");
});

test("returning to an unconfirmed intent returns to its opId", () => {
  const attempt = applyEvents(tap("first"), LOST_REPLY, tap("second", "B"), LOST_REPLY, tap("third"));

  assert.equal(attempt.pendingCall?.opId, "first");
});

test("a refused retry leaves the first request unconfirmed", () => {
  const attempt = applyEvents(tap("first"), LOST_REPLY, tap("second"), REFUSAL, tap("third"));

  assert.equal(attempt.pendingCall?.opId, "first");
});

test("a retried create keeps the document ID of its first request", () => {
  const attempt = applyEvents(tap("first", "A", "first-id"), LOST_REPLY, tap("second", "A", "second-id"));

  assert.equal(attempt.pendingCall?.target.id, "first-id");
});

test("a call is not reported as unsaved while its request can still arrive", () => {
  const attempt = applyEvents(tap("first"), LOST_REPLY, ...createMisses(MAX_MISS_COUNT - 1));

  assert.equal(attempt.failure?.message, "Could not confirm that this was saved");
});

test("a call that no read has found by the timeout is reported as unsaved", () => {
  const attempt = applyEvents(tap("first"), LOST_REPLY, ...createMisses(MAX_MISS_COUNT));

  assert.equal(attempt.failure?.message, "This was not saved");
});

test("a call that was reported as unsaved stays so after a restart", () => {
  const attempt = applyEvents(edit("A"), tap("first"), LOST_REPLY, ...createMisses(MAX_MISS_COUNT));

  assert.equal(restart(attempt).failure?.message, "This was not saved");
});

test("a call that was reported as unsaved has one read left after a restart", () => {
  const attempt = applyEvents(edit("A"), tap("first"), LOST_REPLY, ...createMisses(MAX_MISS_COUNT));

  assert.equal(restart(attempt).unconfirmedCalls[0]?.missCount, MAX_MISS_COUNT - 1);
});

test("a version conflict with the user's own earlier call is reported as superseded", () => {
  const attempt = applyEvents(edit("A"), tap("first"), LOST_REPLY, edit("B"), tap("second", "B"));
  const firstCallStored: AttemptEvent = { type: "call-stored", call: attempt.unconfirmedCalls[0] as Call };

  const { failure } = [firstCallStored, CONFLICT].reduce(reduceAttempt, attempt);

  assert.equal(failure?.reason, "superseded");
});

test("a call that is stored after a later edit is reported as superseded", () => {
  const attempt = applyEvents(edit("A"), tap("first"), LOST_REPLY, edit("B"));

  const { failure } = reduceAttempt(attempt, { type: "call-stored", call: attempt.unconfirmedCalls[0] as Call });

  assert.equal(failure?.reason, "superseded");
});

test("an edit clears a refusal", () => {
  assert.equal(applyEvents(edit("A"), tap("first"), REFUSAL, edit("B")).failure, null);
});
