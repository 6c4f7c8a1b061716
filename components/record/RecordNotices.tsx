import { useState } from "react";
import { contentChanges } from "../../domain/changes";
import type { RecordEvent } from "../../domain/events";
import type { AnyRecord } from "../../domain/model";
import { useViewer } from "../../lib/session/viewer";
import { ResubmissionCard } from "../approvals/ResubmissionCard";
import { statusTones } from "../kit/Badge";
import { Callout } from "../kit/Callout";

export function RemarksCallout({ record }: { record: AnyRecord }) {
  const tone = record.approvedAt === null ? statusTones[record.status] : "good";
  return (
    record.remarks !== null && (
      <Callout tone={tone} glyph="message-square" message={`Remarks from ${record.hodName}`} help={record.remarks} />
    )
  );
}

interface Props {
  record: AnyRecord;
  events: RecordEvent[];
  deciding: boolean;
}

/** What the reader should know before reading the record itself. */
export function RecordNotices({ record, events, deciding }: Props) {
  const own = useViewer().id === record.requesterId;
  const [asOpened] = useState(record);
  const changedOnScreen = !own && contentChanges(asOpened, record).length > 0;
  const comment = events.filter(({ action, actorId }) => action === "comment" && actorId === record.requesterId).at(-1);

  return (
    <>
      {changedOnScreen && (
        <Callout
          role="alert"
          glyph="refresh-cw"
          message="This was edited while you had it open"
          help="You are now looking at the new version."
        />
      )}
      <RemarksCallout record={record} />
      {record.status === "submitted" && record.sentBack && !own && (
        <ResubmissionCard record={record} sentBack={record.sentBack} />
      )}
      {deciding && record.requesterCommented && (
        <Callout
          tone="moving"
          glyph="message-circle"
          message={`Comment from ${record.requesterName}`}
          help={comment?.remarks ?? undefined}
        />
      )}
      {deciding && record.requesterDepartmentId !== record.departmentId && (
        <Callout
          tone="quiet"
          message={`${record.requesterName} is not in ${record.departmentName}, which would pay for this`}
        />
      )}
    </>
  );
}
