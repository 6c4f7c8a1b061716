import { getContent } from "../../../domain/changes";
import type { AnyRecord } from "../../../domain/model";
import type { Command } from "../../../domain/schemas/commands";
import type { CommandContext } from "../work";
import type { Move } from "./moves";

export const decide = <R extends AnyRecord>(
  { decision, remarks }: Command<"decideNfa" | "decideRequest">,
  { actor, now }: CommandContext,
): Move<R> => ({
  action: decision,
  note: remarks,
  effect: (record) => ({
    record: {
      ...record,
      remarks,
      ...(decision === "approve" && { approvedAt: now }),
      ...(decision === "send_back" && {
        sentBack: { byId: actor.id, byName: actor.displayName, remarks: remarks ?? "", content: getContent(record) },
      }),
    },
  }),
});

export const comment = ({ text }: Command<"addComment">, { actor }: CommandContext): Move => ({
  action: "comment",
  note: text,
  effect: (record) => ({
    record: { ...record, requesterCommented: record.requesterCommented || actor.id === record.requesterId },
  }),
});
