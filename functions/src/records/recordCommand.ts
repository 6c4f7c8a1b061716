import { canReadRecord } from "../../../domain/access";
import type { Kind, RecordByKind } from "../../../domain/model";
import { Refusal } from "../../../domain/refusals";
import type { Command, CommandName } from "../../../domain/schemas/commands";
import { recordCollections } from "../../../domain/stored";
import { checkVersion } from "../checks";
import { command } from "../command";
import type { Store } from "../store/store";
import type { CommandContext } from "../work";
import { makeMoves, type Move } from "./moves";
import { counterId } from "./numbers";

export interface RecordChange<Input, K extends Kind> {
  kind: K | ((input: Input) => K);
  moves: (
    input: Input,
    work: CommandContext,
    record: RecordByKind<K>,
  ) => Move<RecordByKind<K>> | Move<RecordByKind<K>>[];
  /** For the commands that can create: the draft to start from, at version 0. */
  start?: (input: Input, work: CommandContext) => Promise<RecordByKind<K>>;
  prefetch?: (input: Input, store: Store) => Promise<unknown>[];
}

/** A command on one NFA or request, which the caller must be able to read and must have seen as it now is. */
export function recordCommand<Name extends CommandName, K extends Kind>(
  name: Name,
  change: RecordChange<Command<Name>, K>,
) {
  const kindOf = (input: Command<Name>): Kind => (typeof change.kind === "function" ? change.kind(input) : change.kind);
  const read = (input: Command<Name>, store: Store) =>
    store.get(recordCollections[kindOf(input)], input.id) as Promise<RecordByKind<K> | null>;

  return command(name, {
    prefetch: (input, store, { now }) => [
      read(input, store),
      store.get("counters", change.start && input.version === 0 ? counterId(kindOf(input), now) : null),
      ...(change.prefetch?.(input, store) ?? []),
    ],
    change: async (input, work) => {
      const stored = await read(input, work.store);
      if (stored && !canReadRecord(work.actor, stored)) throw new Refusal("not-found");
      if (name !== "addComment") checkVersion(stored, input.version);
      const record = stored ?? (await change.start?.(input, work));
      if (!record) throw new Refusal("not-found");
      return makeMoves(record, [change.moves(input, work, record)].flat(), work);
    },
  });
}
