import { DATA_FORMAT } from "../../domain/dataFormat";
import { groupDigits } from "../../domain/text";
import type { Context } from "../../functions/src/context";
import { readDataFormat, writeDataFormat } from "../../functions/src/dataFormat";
import { readPages } from "../../functions/src/store/queries";
import { Reader } from "../../functions/src/store/reader";
import { transact } from "../../functions/src/store/transact";
import { upgradeCostCentre, upgradeUser } from "./directory";
import { upgradeNfa, upgradeRequest } from "./records";

const DEFAULT_PAGE_SIZE = 100;

/** Each `upgrade` converts one document and writes its derived documents, unless it is already converted. */
const STEPS = [
  { collection: "users", upgrade: upgradeUser },
  { collection: "costCentres", upgrade: upgradeCostCentre },
  { collection: "nfas", upgrade: upgradeNfa },
  { collection: "purchaseRequests", upgrade: upgradeRequest },
];

interface Progress {
  collection: string;
  doneCount: number;
  totalCount: number;
}

export const formatProgress = ({ collection, doneCount, totalCount }: Progress) =>
  `Upgrading ${collection}: ${groupDigits(doneCount)} of ${groupDigits(totalCount)}`;

/**
 * Upgrades a project from format 1, and yields after each page. Every document has a commit of its own and the format
 * number is written last, so a run can stop at any point and be repeated.
 */
export async function* migrateProject(context: Context, pageSize = DEFAULT_PAGE_SIZE): AsyncGenerator<Progress> {
  const { db } = context;
  const format = await readDataFormat(new Reader(db));
  if (format === DATA_FORMAT) return;
  if (format > DATA_FORMAT)
    throw new Error(`The project has format ${format}, but this release only knows ${DATA_FORMAT}.`);

  for (const { collection, upgrade } of STEPS) {
    const totalCount = (await db.collection(collection).count().get()).data().count;
    let doneCount = 0;
    for await (const page of readPages(db.collection(collection).select(), pageSize)) {
      await Promise.all(
        page.map(({ id }) =>
          transact(context, (store) => upgrade(id, store, db)).catch((cause: unknown) => {
            throw new Error(`Could not upgrade ${collection}/${id}: ${String(cause)}`, { cause });
          }),
        ),
      );
      doneCount += page.length;
      yield { collection, doneCount, totalCount };
    }
  }
  await transact(context, writeDataFormat);
}
