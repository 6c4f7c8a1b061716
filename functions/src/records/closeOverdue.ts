import { getOverdueDeliveriesLookup } from "../../../domain/lookups/records";
import { canPerformAction, SYSTEM } from "../../../domain/workflow";
import { runAsSystem } from "../command";
import type { Context } from "../context";
import { checkDataFormat } from "../dataFormat";
import { readPages, toQuery } from "../store/queries";
import { Reader } from "../store/reader";
import { clampTime } from "./recordCommand";
import { authoriseAction, saveAction } from "./transitions";

const PAGE_SIZE = 50;

/** Checks again in its own commit: the schedule may fire twice, and the requester may just have acted. */
const closeIfOverdue = (jobContext: Context, requestId: string) =>
  runAsSystem(jobContext, async (attemptContext) => {
    const request = await attemptContext.store.get("purchaseRequests", requestId);
    if (!request || !canPerformAction(SYSTEM, "close_overdue", request, attemptContext.now)) return false;

    const context = clampTime(attemptContext, request);
    const action = authoriseAction(context, "close_overdue", request);
    await saveAction(context, action, { ...request, closedAt: context.now });
    return true;
  });

/**
 * Closes every request that has been delivered and unconfirmed for 7 days, and returns their count. A request that
 * fails is logged and left to the next run.
 */
export async function closeOverdue(context: Context): Promise<number> {
  const { db, getNow, logger } = context;
  await checkDataFormat(new Reader(db));
  const lookup = getOverdueDeliveriesLookup(getNow());
  let closedCount = 0;
  for await (const page of readPages(toQuery(db, lookup).select(lookup.orderBy[0]), PAGE_SIZE)) {
    const results = await Promise.all(
      page.map(({ id }) =>
        closeIfOverdue(context, id).catch((error: unknown) => {
          logger.error("Could not close an overdue request", error, { requestId: id });
          return false;
        }),
      ),
    );
    closedCount += results.filter(Boolean).length;
  }
  logger.info("Closed overdue requests", { closedCount });
  return closedCount;
}
