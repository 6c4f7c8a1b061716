import { getFieldChanges } from "../../../domain/changes";
import { getDay } from "../../../domain/days";
import type { AnyRecord } from "../../../domain/model";
import { Refusal } from "../../../domain/refusals";
import { findApprovalRoute, type Route } from "../../../domain/routing";
import { approverQuestion } from "../../../domain/schemas/commands";
import { checkCaller, checkInput } from "../checks";
import type { Handler } from "../context";
import { Reader } from "../store/reader";
import type { CommandContext } from "../work";
import type { Move } from "./moves";

/** The record, addressed to whoever decides it now. */
export async function routed<R extends AnyRecord>(record: R, { store, now }: CommandContext): Promise<R> {
  const route = await findApprovalRoute(record, store, getDay(now));
  if (!route) throw new Refusal("no-approver");
  const { id, name } = route.approver;
  return { ...record, hodId: id, hodName: name, approverIds: [...new Set([...record.approverIds, id])] };
}

export const reroute = (_input: unknown, work: CommandContext): Move => ({
  action: "reroute",
  effect: async (before) => {
    const record = await routed(before, work);
    if (record.hodId === before.hodId) throw new Refusal("same-approver");
    return { record, changes: getFieldChanges(before, record, ["hodId"]) };
  },
});

export const previewApprover: Handler<Route> = async ({ db, now }, callerId, data) => {
  const { departmentId, requesterId } = checkInput(approverQuestion, data);
  const reader = new Reader(db);
  const [, route] = await Promise.all([
    checkCaller(reader, callerId),
    findApprovalRoute({ departmentId, requesterId: requesterId ?? callerId }, reader, getDay(now)),
  ]);
  if (!route) throw new Refusal("no-approver");
  return route;
};
