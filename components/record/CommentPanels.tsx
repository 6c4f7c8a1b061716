import { NotePanel, type PanelProps } from "./NotePanel";

export function CommentPanel({ record, label, onClose, readyMade }: PanelProps & { readyMade?: string }) {
  return (
    <NotePanel
      {...{ record, onClose, readyMade }}
      action="comment"
      title={label}
      intro="It goes on the timeline, and everyone involved sees it in Updates."
      label="Comment"
      intent={(text) => ({ name: "addComment", entityType: record.kind, text })}
      confirm="Post comment"
      success="Comment posted"
    />
  );
}

export function AskToSendBackPanel(props: PanelProps) {
  return <CommentPanel {...props} readyMade="Please send this back to me. I need to correct it." />;
}
