import type { PropsWithChildren } from "react";
import { hasAnyRole } from "../../domain/access";
import type { AnyRecord } from "../../domain/model";
import { useViewer } from "../../lib/session/viewer";
import { Callout } from "../kit/Callout";

/**
 * The newest comment, unless the record has moved since. A buyer sees it until the order is placed, however old it is.
 * `children` is the button that replies to it.
 */
export function LatestComment({ record, children }: PropsWithChildren<{ record: AnyRecord }>) {
  const viewer = useViewer();
  const { latestComment: comment, status } = record;
  const isAboutToOrder = hasAnyRole(viewer, "buyer") && (status === "hod_approved" || status === "with_buyer");
  if (!comment || (comment.at < record.movedAt && !isAboutToOrder)) return null;

  const isOwnComment = comment.actorId === viewer.id;
  return (
    <Callout
      tone={isOwnComment ? "quiet" : "moving"}
      icon="message-circle"
      message={isOwnComment ? "Your comment" : `Comment from ${comment.actorName}`}
      help={comment.remarks ?? undefined}
    >
      {!isOwnComment && children}
    </Callout>
  );
}
