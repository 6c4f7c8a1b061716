import { createHash, randomUUID } from "node:crypto";
import { Refusal } from "../../domain/refusals";
import { commands, type Command, type CommandName, type Receipt } from "../../domain/schemas/commands";
import { SYSTEM } from "../../domain/workflow";
import { checkCaller, checkInput } from "./checks";
import type { Context, Handler } from "./context";
import type { Store } from "./store/store";
import { transact } from "./store/transact";
import { createCommandContext, type CommandContext } from "./work";

export interface CommandDefinition<Input> {
  /** Starts the reads that `change` will make, so that they share the first round trip. */
  prefetch?: (input: Input, store: Store, context: Context) => Promise<unknown>[];
  change: (input: Input, work: CommandContext) => Promise<Receipt>;
  /** What lies outside Firestore. It runs on a repeated call too, so a retry finishes what a failure left. */
  afterCommit?: (input: Input, receipt: Receipt, context: Context) => Promise<void>;
}

const hashOf = (...parts: unknown[]) => createHash("sha256").update(JSON.stringify(parts)).digest("hex").slice(0, 32);

/** The one write path: checks the input and the caller, answers a repeat, and commits the change with its events. */
export function command<Name extends CommandName>(
  name: Name,
  definition: CommandDefinition<Command<Name>>,
): Handler<Receipt> {
  return async (context, callerId, data) => {
    const input = checkInput(commands[name], data) as Command<Name>;
    const call = {
      eventId: hashOf(callerId, input.id, input.opId),
      opId: input.opId,
      // Without the version, which the first attempt has raised by the time a live screen retries.
      callHash: hashOf(name, { ...input, version: null }),
    };

    const receipt = await transact(context.db, async (store) => {
      const [actor, earlier] = await Promise.all([
        checkCaller(store, callerId),
        store.get("auditEvents", call.eventId),
        ...(definition.prefetch?.(input, store, context) ?? []),
      ]);
      if (!earlier) return definition.change(input, createCommandContext(context, store, actor, call));
      if (earlier.callHash !== call.callHash) throw new Refusal("op-reused");
      return { id: earlier.entityId, version: earlier.version };
    });

    await definition.afterCommit?.(input, receipt, context);
    return receipt;
  };
}

/** A change that no user asked for: the schedule's, or an operator's. */
export function runAsSystem<T>(context: Context, change: (work: CommandContext<typeof SYSTEM>) => Promise<T>) {
  const opId = randomUUID();
  const call = { eventId: opId, opId, callHash: "" };
  return transact(context.db, (store) => change(createCommandContext(context, store, SYSTEM, call)));
}
