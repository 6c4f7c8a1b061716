import type { QueryClient } from "@tanstack/react-query";
import type { Person } from "../../domain/access";
import { getCallEventsLookup } from "../../domain/lookups/events";
import type { Receipt } from "../../domain/schemas/commands";
import type { Services } from "../backend/services";
import { applyCommandResult, refreshAfterCommand } from "../reading/commandResults";
import { readMany } from "../reading/firestore";
import type { CommandServer } from "./attemptManager";
import { call } from "./call";
import { toFailure, UNCONFIRMED } from "./failure";
import { findPrefetchIds } from "./prefetchIds";

/** Sends the viewer's calls to the callables, reads their outcomes from Firestore, and updates `client` with both. */
export function createCommandServer(
  { db, functions }: Services,
  client: QueryClient,
  getViewer: () => Person,
  onNoReply: () => void,
): CommandServer {
  return {
    async sendCall(intent, { id, version }, opId) {
      const { name, ...input } = intent;
      const prefetchIds = findPrefetchIds(client, intent, id);
      try {
        const result = await call<Receipt>(functions, name, {
          ...input,
          id,
          version,
          opId,
          returnRecord: true,
          prefetchIds,
        });
        applyCommandResult(client, result);
        return { id: result.id, version: result.version };
      } catch (error) {
        refreshAfterCommand(client, id);
        if (toFailure(error) === UNCONFIRMED) onNoReply();
        throw error;
      }
    },

    async findReceipt(opId) {
      const [event] = await readMany(db, getCallEventsLookup(getViewer(), opId), 1);
      if (!event) return null;
      refreshAfterCommand(client, event.entityId);
      return { id: event.entityId, version: event.version };
    },
  };
}
