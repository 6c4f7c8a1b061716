import type { PropsWithChildren } from "react";
import type { RecordEvent } from "../../domain/events";
import { useViewer } from "../../lib/session/viewer";
import { Callout } from "../kit/Callout";

/** The newest comment, unless the status has changed since. `children` is the button that replies to it. */
export function LatestComment({ events, children }: PropsWithChildren<{ events: RecordEvent[] }>) {
  const viewer = useViewer();
  const event = events
    .filter(({ action, fromStatus, toStatus }) => action === "comment" || fromStatus !== toStatus)
    .at(-1);
  if (event?.action !== "comment") return null;

  const isOwnComment = event.actorId === viewer.id;
  return (
    <Callout
      tone={isOwnComment ? "quiet" : "moving"}
      icon="message-circle"
      message={isOwnComment ? "Your comment" : `Comment from ${event.actorName}`}
      help={event.remarks ?? undefined}
    >
      {!isOwnComment && children}
    </Callout>
  );
}
