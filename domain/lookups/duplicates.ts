import { splitIntoChunks } from "../chunk";
import { addDays, getDayStart } from "../days";
import { DUPLICATE_WINDOW_DAYS } from "../duplicates";
import type { Day, Kind } from "../model";
import { recordCollections } from "../stored";
import { is } from "./lookup";
import type { RecordLookups } from "./records";

// Firestore's limit for `array-contains-any`.
const MAX_KEYS_PER_QUERY = 30;

/** The requester's recently submitted records that have any of `itemKeys`. */
export function getOwnDuplicateLookups(
  kinds: readonly Kind[],
  requesterId: string,
  itemKeys: string[],
  today: Day,
): RecordLookups {
  const windowStart = getDayStart(addDays(today, -DUPLICATE_WINDOW_DAYS));
  const keyGroups = splitIntoChunks(itemKeys, MAX_KEYS_PER_QUERY);
  return kinds.flatMap((kind) =>
    keyGroups.map((keys) => ({
      collection: recordCollections[kind],
      anyOf: [
        [
          is("requesterId", requesterId),
          ["itemKeys", "array-contains-any", keys],
          ["lastSubmittedAt", ">=", windowStart],
        ],
      ],
      orderBy: ["lastSubmittedAt", "desc"],
    })),
  );
}
