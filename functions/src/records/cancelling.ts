import type { AnyRecord } from "../../../domain/model";
import { Refusal } from "../../../domain/refusals";
import { VOID_ACTIONS, workflow } from "../../../domain/workflow";
import type { CommandContext } from "../commandContext";
import { refreshDepartures } from "./departures";
import { defineRecordCommand } from "./recordCommand";
import { authoriseAction, saveAction } from "./transitions";

const cancelRecord = (_input: unknown, record: AnyRecord, context: CommandContext) =>
  saveAction(context, authoriseAction(context, "cancel", record), record);

export const cancelNfa = defineRecordCommand("cancelNfa", { kind: "nfa", run: cancelRecord });

export const cancelRequest = defineRecordCommand("cancelRequest", { kind: "pr", run: cancelRecord });

export const withdrawRecord = defineRecordCommand("withdrawRecord", {
  kind: ({ entityType }) => entityType,
  run: ({ remarks }, record, context) =>
    saveAction(context, authoriseAction(context, "withdraw", record, remarks), record),
});

export const voidRecord = defineRecordCommand("voidRecord", {
  kind: ({ entityType }) => entityType,
  async run({ remarks }, record, context) {
    const name = VOID_ACTIONS.find((candidate) => workflow[candidate].from.includes(record.status));
    if (!name) throw new Refusal("wrong-status");
    const action = authoriseAction(context, name, await refreshDepartures(record, context.store), remarks);
    return saveAction(context, action, record);
  },
});
