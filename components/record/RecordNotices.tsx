import { useState, type ReactNode } from "react";
import { getContentChanges } from "../../domain/changes";
import type { AnyRecord } from "../../domain/model";
import { kindNouns } from "../../domain/words/labels";
import { describePartialApproval } from "../../domain/words/partialApproval";
import { describeRemarks, getDeclinedLines } from "../../domain/words/remarks";
import { describeDepartures } from "../../domain/words/standing";
import { useScreenReaderAnnouncement } from "../../lib/announce";
import { useViewer } from "../../lib/session/viewer";
import type { Tone } from "../../lib/tokens";
import { statusTones } from "../kit/Badge";
import { Callout } from "../kit/Callout";

function getRemarksTone(record: AnyRecord): Tone {
  if (record.status === "cancelled" || getDeclinedLines(record).length > 0) return "quiet";
  return record.approvedAt === null ? statusTones[record.status] : "good";
}

function WithdrawalAlert({ record }: { record: AnyRecord }) {
  const { action, remarks } = record.lastChange;
  const message = `${record.requesterName} withdrew this ${kindNouns[record.kind]}`;
  useScreenReaderAnnouncement(message);
  const reason = action === "withdraw" && remarks !== null ? `“${remarks}” ` : "";
  return <Callout role="alert" icon="rotate-ccw" message={message} help={`${reason}It needs no decision now.`} />;
}

interface Props {
  record: AnyRecord;
  isDeciding: boolean;
  /** Shown below the remarks. */
  remarksButtons: ReactNode;
}

/** What the reader should know before reading the record itself. */
export function RecordNotices({ record, isDeciding, remarksButtons }: Props) {
  const viewer = useViewer();
  const isOwnRecord = viewer.id === record.requesterId;
  const [initialRecord] = useState(record);
  const hasChangedOnScreen = !isOwnRecord && getContentChanges(initialRecord, record).length > 0;
  const isWithRequester = record.status === "sent_back" || record.status === "draft";
  const partialApproval = isWithRequester && record.sentBack && describePartialApproval(record.sentBack);
  const remarks = describeRemarks(record, viewer.id);

  return (
    <>
      {record.status === "draft" && record.approverIds.includes(viewer.id) && <WithdrawalAlert record={record} />}
      {hasChangedOnScreen && (
        <Callout
          role="alert"
          icon="refresh-cw"
          message="This was edited while you had it open"
          help="You are now looking at the new version."
        />
      )}
      {describeDepartures(record, viewer).map((departure) => (
        <Callout key={departure.help} icon="user-x" {...departure} />
      ))}
      {remarks && (
        <Callout tone={getRemarksTone(record)} icon="message-square" {...remarks}>
          {remarksButtons}
        </Callout>
      )}
      {partialApproval && <Callout tone="quiet" {...partialApproval} />}
      {isDeciding && record.requesterDepartmentId !== record.departmentId && (
        <Callout
          tone="quiet"
          message={`${record.requesterName} is not in ${record.departmentName}, which would pay for this`}
        />
      )}
    </>
  );
}
