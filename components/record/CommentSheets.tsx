import { NoteSheet, type SheetProps } from "../actions/NoteSheet";

export function CommentSheet({ record, label, onClose, initialNote }: SheetProps & { initialNote?: string }) {
  return (
    <NoteSheet
      {...{ record, onClose, initialNote }}
      action="comment"
      callable="addComment"
      title={label}
      intro="It goes on the timeline, and everyone involved sees it in Updates."
      label="Comment"
      intent={(text) => ({ name: "addComment", entityType: record.kind, text })}
      confirm="Post comment"
      success="Comment posted"
    />
  );
}

export function AskBuyerToStopSheet(props: SheetProps) {
  const request = props.record.status === "with_buyer" ? "do not order this" : "cancel the order if you still can";
  return <CommentSheet {...props} initialNote={`Please ${request}. It is no longer needed.`} />;
}
