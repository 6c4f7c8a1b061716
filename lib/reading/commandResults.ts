import type { QueryClient } from "@tanstack/react-query";
import type { Receipt, RecordReceipt } from "../../domain/schemas/commands";
import { recordCollections } from "../../domain/stored";
import { isAffectedByAdminChange } from "./affectedQueries";
import { appendToTimeline, cacheRecords, patchLists } from "./cacheUpdates";
import { refreshQueries } from "./refresh";

/** Refetches the document `targetId`, and the users and master data that a command can change or be refused for. */
export function refreshAfterCommand(client: QueryClient, targetId: string): void {
  refreshQueries(client, (key) => isAffectedByAdminChange(key) || (key[0] === "document" && key[2] === targetId));
}

/** Shows a stored command's result without a read. Counts follow when the change feed delivers the same record. */
export function applyCommandResult(client: QueryClient, result: Receipt | RecordReceipt): void {
  if (!("record" in result)) return refreshAfterCommand(client, result.id);

  const { record, events } = result;
  for (const event of events) appendToTimeline(client, event);
  cacheRecords(client, [record]);
  patchLists(client, recordCollections[record.kind], [record]);
}
