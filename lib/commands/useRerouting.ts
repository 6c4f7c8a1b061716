import { useMutation, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import type { RecordLookups } from "../../domain/lookups/records";
import { useServices } from "../backend/services";
import { readMany } from "../reading/firestore";
import { refresh } from "../reading/refresh";
import { call } from "./call";
import { failureOf } from "./failure";

export interface Rerouted {
  moved: number;
  /** Those that nobody else can decide, or that were decided meanwhile. */
  stayed: number;
}

/** Reroutes every record that the lookups find. It reads them afresh, so a second try takes up what the first left. */
export function useRerouting(waiting: RecordLookups) {
  const { db, functions } = useServices();
  const client = useQueryClient();

  async function rerouteAll(): Promise<Rerouted> {
    const records = (await Promise.all(waiting.map((lookup) => readMany(db, lookup)))).flat();
    let moved = 0;
    for (const { kind, id, version } of records) {
      try {
        await call(functions, "rerouteApproval", { entityType: kind, id, version, opId: randomUUID() });
        moved += 1;
      } catch (error) {
        if (failureOf(error).reason === "unconfirmed") throw error;
      }
    }
    return { moved, stayed: records.length - moved };
  }

  return useMutation({ mutationFn: rerouteAll, onSettled: () => void refresh(client) });
}
