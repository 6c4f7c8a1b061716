import type { QueryClient } from "@tanstack/react-query";
import type { Receipt } from "../../domain/schemas/commands";
import { refresh } from "./refresh";

/** Refetches what a command on the document `targetId` can have changed, or have been refused for. */
export function refreshAfterCommand(client: QueryClient, targetId: string): void {
  void refresh(client, { predicate: ({ queryKey: [name, , id] }) => name !== "one" || id === targetId });
}

/** Brings the cache up to date with a command that the server has stored. */
export function applyCommandResult(client: QueryClient, result: Receipt): void {
  refreshAfterCommand(client, result.id);
}
