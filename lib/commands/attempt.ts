import equal from "fast-deep-equal";
import { NOT_RECEIVED, NOT_SAVED, SUPERSEDED, UNCONFIRMED, isRefusal, type Failure } from "./failure";
import type { CommandRequest, Intent } from "./intent";

/** After this many reads have not found a call's event, no request for it can still be in flight. */
export const MAX_MISS_COUNT = 30;

export interface Call extends Omit<CommandRequest, "intent"> {
  opId: string;
  /** Null for a call migrated from storage format 1, which held an `opId` but not whether or how it was sent. */
  intent: Intent | null;
  /** The attempt's `input` at the tap. */
  input: unknown;
  /** How many reads have not found its event since it was last sent. */
  missCount: number;
}

/** The state of one form, sheet or button, from its first input to the known outcome of its last call. */
export interface Attempt {
  /** What the user has entered, as JSON, or null. */
  input: unknown;
  editedAt: number;
  pendingCall: Call | null;
  /** Calls that got no reply. The server may have stored them, or may yet do so. */
  unconfirmedCalls: Call[];
  failure: Failure | null;
}

export type AttemptEvent =
  | { type: "edited"; input: unknown; time: number }
  | { type: "discarded" }
  | { type: "failure-dismissed" }
  | { type: "tapped"; request: CommandRequest; newOpId: string }
  | { type: "call-failed"; failure: Failure }
  | { type: "call-stored"; call: Call }
  | { type: "call-not-found"; opId: string };

export const IDLE_ATTEMPT: Attempt = {
  input: null,
  editedAt: 0,
  pendingCall: null,
  unconfirmedCalls: [],
  failure: null,
};

const omitCall = (calls: Call[], opId: string) => calls.filter((call) => call.opId !== opId);

/** Every call whose outcome is unknown, the pending one included. */
export const getOpenCalls = ({ pendingCall, unconfirmedCalls }: Attempt): Call[] =>
  pendingCall ? [...omitCall(unconfirmedCalls, pendingCall.opId), pendingCall] : unconfirmedCalls;

export const hasExpired = (call: Call) => call.missCount >= MAX_MISS_COUNT;

/** The state after a restart, which loses the reply to every open call. An expired call gets one more read. */
export function restoreAttempt(input: unknown, editedAt: number, calls: Call[]): Attempt {
  const failure = calls.every(hasExpired) ? NOT_SAVED : UNCONFIRMED;
  return {
    input,
    editedAt,
    pendingCall: null,
    unconfirmedCalls: calls.map((call) => ({ ...call, missCount: Math.min(call.missCount, MAX_MISS_COUNT - 1) })),
    failure: calls.some((call) => call.intent !== null) ? failure : null,
  };
}

/** Whether the server storing `call` leaves nothing of `attempt` to send or to wait for. */
export const isCompletedBy = ({ input, pendingCall }: Attempt, call: Call) =>
  equal(input, call.input) && (pendingCall === null || pendingCall.opId === call.opId);

function isRetryOf(call: Call, intent: Intent, input: unknown): boolean {
  if (call.intent) return equal(call.intent, intent);
  // The server's version check stops a repeat of every other migrated call.
  return intent.name === "addComment" && equal(call.input, input);
}

function startCall(attempt: Attempt, request: CommandRequest, newOpId: string): Attempt {
  const { input } = attempt;
  const retriedCall = attempt.unconfirmedCalls.find((call) => isRetryOf(call, request.intent, input));
  // The server recognises a retry by its `opId` and the document's ID, whatever its version.
  const target = { id: (retriedCall ?? request).target.id, version: request.target.version };
  const pendingCall = { ...request, target, opId: retriedCall?.opId ?? newOpId, input, missCount: 0 };
  return { ...attempt, pendingCall, failure: null };
}

function failCall(attempt: Attempt, failure: Failure): Attempt {
  // A refusal says nothing of an earlier request with the same `opId`, which therefore stays unconfirmed.
  const unconfirmedCalls = failure.reason === "unconfirmed" ? getOpenCalls(attempt) : attempt.unconfirmedCalls;
  // A version conflict asks for a retry, which would repeat the step if the user's own earlier call caused it.
  const isOwnConflict = failure.reason === "changed" && attempt.failure === SUPERSEDED;
  return { ...attempt, pendingCall: null, unconfirmedCalls, failure: isOwnConflict ? SUPERSEDED : failure };
}

function confirmCall(attempt: Attempt, call: Call): Attempt {
  const unconfirmedCalls = omitCall(attempt.unconfirmedCalls, call.opId);
  if (isCompletedBy(attempt, call)) return { ...IDLE_ATTEMPT, unconfirmedCalls };
  if (attempt.input !== null) return { ...attempt, unconfirmedCalls, failure: SUPERSEDED };
  const isResolved = attempt.failure?.reason === "unconfirmed" && unconfirmedCalls.length === 0;
  return { ...attempt, unconfirmedCalls, failure: isResolved ? null : attempt.failure };
}

/** A call that can still be stored stays unconfirmed, so that its outcome is reported either way. */
function discardInput(attempt: Attempt): Attempt {
  const isUnresolved = attempt.failure?.reason === "unconfirmed" && !attempt.unconfirmedCalls.every(hasExpired);
  return { ...attempt, input: null, failure: isUnresolved ? attempt.failure : null };
}

function countMiss(attempt: Attempt, opId: string): Attempt {
  const call = attempt.unconfirmedCalls.find((each) => each.opId === opId);
  if (!call || attempt.pendingCall) return attempt;
  const otherCalls = omitCall(attempt.unconfirmedCalls, opId);
  if (call.intent === null) return { ...attempt, unconfirmedCalls: otherCalls };

  const calls = [...otherCalls, { ...call, missCount: call.missCount + 1 }];
  const isFinal = calls.every(hasExpired);
  const failure = isFinal || attempt.failure === NOT_SAVED ? NOT_SAVED : NOT_RECEIVED;
  return {
    ...attempt,
    // While there is input to retry, its `opId` stays, so that even an arbitrarily late request cannot act twice.
    unconfirmedCalls: isFinal && attempt.input === null ? [] : calls,
    failure: attempt.failure?.reason === "unconfirmed" ? failure : attempt.failure,
  };
}

export function reduceAttempt(attempt: Attempt, event: AttemptEvent): Attempt {
  const { pendingCall, failure } = attempt;
  switch (event.type) {
    case "edited": {
      // Inputs are read-only while a call is pending.
      if (pendingCall || equal(event.input, attempt.input)) return attempt;
      const isCorrected = isRefusal(failure) && failure?.reason !== "changed";
      return { ...attempt, input: event.input, editedAt: event.time, failure: isCorrected ? null : failure };
    }
    case "discarded":
      return pendingCall ? attempt : discardInput(attempt);
    case "failure-dismissed":
      return failure === null || failure.reason === "unconfirmed" ? attempt : { ...attempt, failure: null };
    case "tapped":
      return pendingCall ? attempt : startCall(attempt, event.request, event.newOpId);
    case "call-failed":
      return failCall(attempt, event.failure);
    case "call-stored":
      return confirmCall(attempt, event.call);
    case "call-not-found":
      return countMiss(attempt, event.opId);
  }
}
