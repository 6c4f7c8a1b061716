import { randomUUID } from "node:crypto";
import { canReadRecord } from "../../domain/access";
import type { AuditEvent } from "../../domain/events";
import type { AnyRecord } from "../../domain/model";
import { Refusal } from "../../domain/refusals";
import { commands, type Command, type CommandName, type Receipt } from "../../domain/schemas/commands";
import { SYSTEM } from "../../domain/workflow";
import { getCallIdentity, getEventId, type CallIdentity } from "./callIdentity";
import { checkCaller, checkInput } from "./checks";
import type { Context, Handler } from "./context";
import type { Store } from "./store/store";
import { transact } from "./store/transact";
import { createCommandContext, type CommandContext } from "./commandContext";

export interface CommandDefinition<Input> {
  /** Starts the reads that `change` will make, so that they share the first round trip. */
  prefetch?: (input: Input, store: Store, context: Context & { callerId: string }) => Promise<unknown>[];
  /** Runs again on fresh reads after a conflicting commit, so it must write only through the store. */
  change: (input: Input, context: CommandContext) => Promise<Receipt>;
  /** For a command on an NFA or a request: what `returnRecord` returns. */
  readRecord?: (input: Input, store: Store) => Promise<AnyRecord | null>;
  /** What lies outside Firestore. It runs on a repeated call too, so a retry finishes what a failure left. */
  afterCommit?: (input: Input, receipt: Receipt, context: Context) => Promise<void>;
}

/** The result of the call that stored `firstEvent`. A call on a record stores at most two events. */
async function readStoredResult(firstEvent: AuditEvent, call: CallIdentity, store: Store) {
  if (firstEvent.callHash !== call.callHash) throw new Refusal("op-reused");
  const secondEvent = await store.get("auditEvents", getEventId(call, 1));
  return {
    receipt: { id: firstEvent.entityId, version: firstEvent.version },
    events: secondEvent ? [firstEvent, secondEvent] : [firstEvent],
  };
}

/** The one write path: checks the input and the caller, answers a repeat, and commits the change with its events. */
export function defineCommand<Name extends CommandName>(
  name: Name,
  definition: CommandDefinition<Command<Name>>,
): Handler<Receipt> {
  return async (context, callerId, data) => {
    const input = checkInput(commands[name], data) as Command<Name>;
    const call = getCallIdentity(name, callerId, input);

    const result = await transact(context, async (store) => {
      const [actor, storedEvent] = await Promise.all([
        checkCaller(store, callerId, context.signIn),
        store.get("auditEvents", call.firstEventId),
        ...(definition.prefetch?.(input, store, { ...context, callerId }) ?? []),
      ]);
      const commandContext = createCommandContext(context, store, actor, call);
      const { receipt, events } = storedEvent
        ? await readStoredResult(storedEvent, call, store)
        : { receipt: await definition.change(input, commandContext), events: commandContext.events };

      const record = input.returnRecord && (await definition.readRecord?.(input, store));
      // The caller of a repeat may have lost a role since the first call.
      return record && canReadRecord(actor, record) ? { ...receipt, record, events } : receipt;
    });

    await definition.afterCommit?.(input, result, context);
    return result;
  };
}

/** A change that no user asked for: the schedule's, or an operator's. */
export function runAsSystem<T>(context: Context, change: (context: CommandContext<typeof SYSTEM>) => Promise<T>) {
  const opId = randomUUID();
  const call = { firstEventId: opId, opId, callHash: "" };
  return transact(context, (store) => change(createCommandContext(context, store, SYSTEM, call)));
}
