import type { Command, CommandName } from "../../../domain/schemas/commands";
import { defineCommand, type CommandDefinition } from "../command";
import type { Store } from "../store/store";

// Rules such as no parent cycles and the last admin span documents. Every admin change reads one lock document first
// and increments it in its commit, so of two concurrent changes one fails and runs again on fresh reads. Locking the
// reads instead would deadlock.
const LOCK_ID = "admin";

const readAdminLock = (store: Store) => store.get("locks", LOCK_ID);

export async function incrementAdminLock(store: Store) {
  const lock = await readAdminLock(store);
  await store.put("locks", { id: LOCK_ID, revision: (lock?.revision ?? 0) + 1 });
}

/** A command on users or master data, serialised with all others by the admin lock. */
export function defineAdminCommand<Name extends CommandName>(name: Name, definition: CommandDefinition<Command<Name>>) {
  return defineCommand(name, {
    prefetch: (input, store, context) => [
      readAdminLock(store),
      ...(definition.prefetch?.(input, store, context) ?? []),
    ],
    change: async (input, context) => {
      const receipt = await definition.change(input, context);
      if (receipt.version !== input.version) await incrementAdminLock(context.store);
      return receipt;
    },
    afterCommit: definition.afterCommit,
  });
}
