import type { Command, CommandName } from "../../../domain/schemas/commands";
import { command, type CommandDefinition } from "../command";
import type { Store } from "../store/store";

// Rules such as unique names, no parent cycles and the last admin span documents. Every admin change reads one lock
// document first and increments it in its commit, so of two concurrent changes one fails and runs again on fresh reads.
// Locking the queries instead would deadlock.
const LOCK_ID = "admin";

const readAdminLock = (store: Store) => store.get("locks", LOCK_ID);

export async function incrementAdminLock(store: Store) {
  const lock = await readAdminLock(store);
  await store.put("locks", { id: LOCK_ID, revision: (lock?.revision ?? 0) + 1 });
}

type AdminDefinition<Name extends CommandName> = Omit<CommandDefinition<Command<Name>>, "prefetch">;

/** A command on users or master data, serialised with all others by the admin lock. */
export function defineAdminCommand<Name extends CommandName>(name: Name, definition: AdminDefinition<Name>) {
  return command(name, {
    prefetch: (_input, store) => [readAdminLock(store)],
    change: async (input, work) => {
      const receipt = await definition.change(input, work);
      if (receipt.version !== input.version) await incrementAdminLock(work.store);
      return receipt;
    },
    afterCommit: definition.afterCommit,
  });
}
