import { canHoldAs, getHolderId, HOLDER_ROLES, isWaitingFor } from "../../../domain/holders";
import type { AnyRecord } from "../../../domain/model";
import type { Reader } from "../store/reader";

type Departures = Pick<AnyRecord, "departedUserIds" | "departedHolderRoles">;

/** Computes the record's departure fields from its holders' user documents. */
export async function findDepartures(record: AnyRecord, reader: Reader): Promise<Departures> {
  const holders = await Promise.all(
    HOLDER_ROLES.map(async (role) => {
      const id = getHolderId(record, role);
      const user = await reader.get("users", id);
      return id === null || (user && canHoldAs(user, role)) ? null : { id, role };
    }),
  );
  const departedHolders = holders.filter((holder) => holder !== null);
  return {
    departedUserIds: [...new Set(departedHolders.map(({ id }) => id))],
    departedHolderRoles: departedHolders.map(({ role }) => role).filter((role) => isWaitingFor(record, role)),
  };
}

/** `record` with current departure fields. The stored ones can lag behind the user documents. */
export const refreshDepartures = async <R extends AnyRecord>(record: R, reader: Reader): Promise<R> => ({
  ...record,
  ...(await findDepartures(record, reader)),
});
