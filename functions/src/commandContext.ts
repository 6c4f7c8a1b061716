import type { AdminEvent, AuditEvent, RecordEvent } from "../../domain/events";
import type { Instant, User } from "../../domain/model";
import { roleLabels } from "../../domain/words/labels";
import { SYSTEM } from "../../domain/workflow";
import { getEventId, type CallIdentity } from "./callIdentity";
import type { Context } from "./context";
import type { Store } from "./store/store";

type CallField = "id" | "opId" | "callHash" | "actorId" | "actorName";

export type Actor = User | typeof SYSTEM;

/** One attempt at a change: who makes it, when, and where its documents and events go. */
export interface CommandContext<A extends Actor = User> extends Pick<Context, "auth"> {
  store: Store;
  actor: A;
  /** Read once for each attempt. */
  now: Instant;
  /** Adds an audit event to the commit. */
  log: (event: Omit<RecordEvent, CallField> | Omit<AdminEvent, CallField | "at">) => void;
  /** The events logged so far. */
  events: readonly AuditEvent[];
}

export const getActorFields = (actor: Actor) =>
  actor === SYSTEM
    ? { actorId: SYSTEM, actorName: roleLabels.system }
    : { actorId: actor.id, actorName: actor.displayName };

export function createCommandContext<A extends Actor>(
  { auth, getNow }: Context,
  store: Store,
  actor: A,
  call: CallIdentity,
): CommandContext<A> {
  const now = getNow();
  const callFields = { opId: call.opId, callHash: call.callHash, ...getActorFields(actor) };
  const events: AuditEvent[] = [];
  const log: CommandContext["log"] = (fields) => {
    const event: AuditEvent = { at: now, ...fields, ...callFields, id: getEventId(call, events.length) };
    events.push(event);
    store.add("auditEvents", event);
  };
  return { auth, store, actor, now, log, events };
}
