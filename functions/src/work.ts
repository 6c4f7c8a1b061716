import type { AdminEvent, AuditEvent, RecordEvent } from "../../domain/events";
import type { User } from "../../domain/model";
import { roleLabels } from "../../domain/words/labels";
import { SYSTEM } from "../../domain/workflow";
import type { Context } from "./context";
import type { Store } from "./store/store";

type Stamp = "id" | "opId" | "callHash" | "actorId" | "actorName" | "at";

export type Actor = User | typeof SYSTEM;

interface Call {
  /** The ID of the call's first event, by which a repeat of the call finds it. */
  eventId: string;
  opId: string;
  callHash: string;
}

/** A change under way: who makes it, when, and where its documents and events go. */
export interface CommandContext<Who extends Actor = User> extends Omit<Context, "db"> {
  store: Store;
  actor: Who;
  log: (event: Omit<RecordEvent, Stamp> | Omit<AdminEvent, Stamp>) => void;
}

export const getActorId = (actor: Actor) => (actor === SYSTEM ? SYSTEM : actor.id);

export function createCommandContext<Who extends Actor>(
  { auth, now }: Context,
  store: Store,
  actor: Who,
  call: Call,
): CommandContext<Who> {
  const { eventId, ...identity } = call;
  const stamp = {
    ...identity,
    actorId: getActorId(actor),
    actorName: actor === SYSTEM ? roleLabels.system : actor.displayName,
    at: now,
  };
  let logged = 0;
  const log: CommandContext["log"] = (event) => {
    logged += 1;
    const id = logged === 1 ? eventId : `${eventId}.${logged}`;
    store.add("auditEvents", { ...event, ...stamp, id } satisfies AuditEvent);
  };
  return { auth, now, store, actor, log };
}
