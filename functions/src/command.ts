import { createHash, randomUUID } from "node:crypto";
import { Refusal } from "../../domain/refusals";
import { commands, type Command, type CommandName, type Receipt } from "../../domain/schemas/commands";
import { SYSTEM } from "../../domain/workflow";
import { checkCaller, checkInput } from "./checks";
import type { Context, Handler } from "./context";
import { transact, type Reads, type Store } from "./store/store";
import { beginWork, type Work } from "./work";

interface Definition<Input> {
  reads: Reads;
  /** Starts the reads that `change` will make, so that they share the first round trip. */
  readAhead?: (input: Input, store: Store, context: Context) => Promise<unknown>[];
  change: (input: Input, work: Work) => Promise<Receipt>;
  /** What lies outside Firestore. It runs on a repeated call too, so a retry finishes what a failure left. */
  afterwards?: (input: Input, receipt: Receipt, context: Context) => Promise<void>;
}

const hashOf = (...parts: unknown[]) => createHash("sha256").update(JSON.stringify(parts)).digest("hex").slice(0, 32);

/** The one write path: checks the input and the caller, answers a repeat, and commits the change with its events. */
export function command<Name extends CommandName>(name: Name, definition: Definition<Command<Name>>): Handler<Receipt> {
  return async (context, callerId, data) => {
    const input = checkInput(commands[name], data) as Command<Name>;
    const call = {
      eventId: hashOf(callerId, input.id, input.opId),
      opId: input.opId,
      // Without the version, which the first attempt has raised by the time a live screen retries.
      callHash: hashOf(name, { ...input, version: null }),
    };

    const receipt = await transact(context.db, definition.reads, async (store) => {
      const [actor, earlier] = await Promise.all([
        checkCaller(store, callerId),
        store.get("auditEvents", call.eventId),
        ...(definition.readAhead?.(input, store, context) ?? []),
      ]);
      if (!earlier) return definition.change(input, beginWork(context, store, actor, call));
      if (earlier.callHash !== call.callHash) throw new Refusal("op-reused");
      return { id: earlier.entityId, version: earlier.version };
    });

    await definition.afterwards?.(input, receipt, context);
    return receipt;
  };
}

/** A change that no user asked for: the schedule's, or an operator's. */
export function asSystem<T>(context: Context, reads: Reads, change: (work: Work<typeof SYSTEM>) => Promise<T>) {
  const opId = randomUUID();
  const call = { eventId: opId, opId, callHash: "" };
  return transact(context.db, reads, (store) => change(beginWork(context, store, SYSTEM, call)));
}
