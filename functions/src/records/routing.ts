import { getFieldChanges } from "../../../domain/changes";
import { getDay } from "../../../domain/days";
import type { AnyRecord } from "../../../domain/model";
import { Refusal } from "../../../domain/refusals";
import { findApprovalRoute, type Route } from "../../../domain/routing";
import { previewApproverInput } from "../../../domain/schemas/commands";
import { checkCaller, checkInput } from "../checks";
import type { Handler } from "../context";
import { Reader } from "../store/reader";
import type { CommandContext } from "../commandContext";
import { defineRecordCommand } from "./recordCommand";
import { authoriseAction, saveAction } from "./transitions";

/** The record, addressed to whoever decides it now. */
export async function assignApprover<R extends AnyRecord>(record: R, { store, now }: CommandContext): Promise<R> {
  const route = await findApprovalRoute(record, store, getDay(now));
  if (!route) throw new Refusal("no-approver");
  const { id, name } = route.approver;
  return { ...record, hodId: id, hodName: name, approverIds: [...new Set([...record.approverIds, id])] };
}

export const rerouteApproval = defineRecordCommand("rerouteApproval", {
  kind: ({ entityType }) => entityType,
  async run(_input, record, context) {
    const action = authoriseAction(context, "reroute", record);
    const rerouted = await assignApprover(record, context);
    if (rerouted.hodId === record.hodId) throw new Refusal("same-approver");
    return saveAction(context, action, rerouted, { changes: getFieldChanges(record, rerouted, ["hodId"]) });
  },
});

export const previewApprover: Handler<Route> = async ({ db, getNow, signIn }, callerId, data) => {
  const { departmentId, requesterId } = checkInput(previewApproverInput, data);
  const reader = new Reader(db);
  const [, route] = await Promise.all([
    checkCaller(reader, callerId, signIn),
    findApprovalRoute({ departmentId, requesterId: requesterId ?? callerId }, reader, getDay(getNow())),
  ]);
  if (!route) throw new Refusal("no-approver");
  return route;
};
