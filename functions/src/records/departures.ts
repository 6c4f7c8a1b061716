import { canHoldAs } from "../../../domain/holders";
import type { AnyRecord, HolderRole } from "../../../domain/model";
import { getBuyerId } from "../../../domain/workflow";
import type { Reader } from "../store/reader";

/** Returns those of the holders who are deactivated or lack their role, by their user documents. */
async function findDepartedIds(
  holders: { userId: string | null; role: HolderRole }[],
  reader: Reader,
): Promise<string[]> {
  const departedIds = await Promise.all(
    holders.map(async ({ userId, role }) => {
      const user = await reader.get("users", userId);
      return user && canHoldAs(user, role) ? null : userId;
    }),
  );
  return [...new Set(departedIds)].filter((id) => id !== null);
}

/** The present value of the record's `departedUserIds`. */
export const findDepartedUserIds = (record: AnyRecord, reader: Reader) =>
  findDepartedIds(
    [
      { userId: record.requesterId, role: "requester" },
      { userId: record.hodId, role: "hod" },
      { userId: getBuyerId(record), role: "buyer" },
    ],
    reader,
  );

/**
 * The record to authorise against, for an action that an HOD may take for a departed requester. The stored
 * `departedUserIds` can lag behind the user document.
 */
export const applyRequesterStatus = async <R extends AnyRecord>(record: R, reader: Reader): Promise<R> => ({
  ...record,
  departedUserIds: await findDepartedIds([{ userId: record.requesterId, role: "requester" }], reader),
});
