import { canReadRecord } from "../../../domain/access";
import type { AnyRecord, Kind, RecordByKind } from "../../../domain/model";
import { Refusal } from "../../../domain/refusals";
import type { Command, CommandName, Receipt } from "../../../domain/schemas/commands";
import { recordCollections } from "../../../domain/stored";
import { checkVersion } from "../checks";
import { defineCommand, type CommandDefinition } from "../command";
import type { Store } from "../store/store";
import type { Actor, CommandContext } from "../commandContext";
import { prefetchDocuments } from "./prefetch";

export interface RecordCommandDefinition<Input, K extends Kind> extends Pick<CommandDefinition<Input>, "prefetch"> {
  kind: K | ((input: Input) => K);
  ignoresVersion?: true;
  /** For the commands that can create: the record to pass to `run`, at version 0, when none is stored. */
  createDraft?: (input: Input, context: CommandContext) => Promise<RecordByKind<K>>;
  run: (input: Input, record: RecordByKind<K>, context: CommandContext) => Promise<Receipt>;
}

/** Clocks differ between instances, and an event must never be older than the one before it. */
export const clampTime = <A extends Actor>(context: CommandContext<A>, record: AnyRecord): CommandContext<A> => ({
  ...context,
  now: Math.max(context.now, record.lastChange.at, record.latestComment?.at ?? 0),
});

/** A command on one NFA or request, which the caller must be able to read and must have seen at its present version. */
export function defineRecordCommand<Name extends CommandName, K extends Kind>(
  name: Name,
  { kind, ignoresVersion, prefetch, createDraft, run }: RecordCommandDefinition<Command<Name>, K>,
) {
  function readRecord(input: Command<Name>, store: Store) {
    const recordKind: Kind = typeof kind === "function" ? kind(input) : kind;
    return store.get(recordCollections[recordKind], input.id) as Promise<RecordByKind<K> | null>;
  }

  return defineCommand(name, {
    readRecord,
    prefetch: (input, store, context) => [
      readRecord(input, store),
      ...(input.prefetchIds ? [prefetchDocuments(input.prefetchIds, store)] : []),
      ...(prefetch?.(input, store, context) ?? []),
    ],
    async change(input, context) {
      const stored = await readRecord(input, context.store);
      if (stored && !canReadRecord(context.actor, stored)) throw new Refusal("not-found");
      if (!ignoresVersion) checkVersion(stored, input.version);
      const record = stored ?? (await createDraft?.(input, context));
      if (!record) throw new Refusal("not-found");
      return run(input, record, clampTime(context, record));
    },
  });
}
