import { defineRecordCommand } from "./recordCommand";
import { authoriseAction, saveAction } from "./transitions";

export const addComment = defineRecordCommand("addComment", {
  kind: ({ entityType }) => entityType,
  ignoresVersion: true,
  run({ text }, record, context) {
    const action = authoriseAction(context, "comment", record, text);
    const actorId = context.actor.id;
    return saveAction(context, action, {
      ...record,
      latestComment: action.summary,
      commentCount: record.commentCount + 1,
      commenterIds: [...new Set([...record.commenterIds, actorId])],
      requesterCommented: actorId === record.requesterId || (record.requesterCommented && actorId !== record.hodId),
    });
  },
});
