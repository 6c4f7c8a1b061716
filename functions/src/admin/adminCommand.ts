import type { Command, CommandName, Receipt } from "../../../domain/schemas/commands";
import { command } from "../command";
import type { Context } from "../context";
import type { Store } from "../store/store";
import type { Work } from "../work";

// Rules such as unique names, no parent cycles and the last admin span documents. Every admin change reads one lock
// document first and increments it in its commit, so of two concurrent changes one fails and runs again on fresh reads.
// Locking the queries instead would deadlock.
const LOCK_ID = "admin";

const readAdminLock = (store: Store) => store.get("locks", LOCK_ID);

export async function incrementAdminLock(store: Store) {
  const lock = await readAdminLock(store);
  await store.put("locks", { id: LOCK_ID, revision: (lock?.revision ?? 0) + 1 });
}

interface Definition<Input> {
  change: (input: Input, work: Work) => Promise<Receipt>;
  afterwards?: (input: Input, receipt: Receipt, context: Context) => Promise<void>;
}

/** A command on users or master data, serialised with all others by the admin lock. */
export function defineAdminCommand<Name extends CommandName>(name: Name, definition: Definition<Command<Name>>) {
  return command(name, {
    reads: "optimistic",
    readAhead: (_input, store) => [readAdminLock(store)],
    change: async (input, work) => {
      const receipt = await definition.change(input, work);
      if (receipt.version !== input.version) await incrementAdminLock(work.store);
      return receipt;
    },
    afterwards: definition.afterwards,
  });
}
