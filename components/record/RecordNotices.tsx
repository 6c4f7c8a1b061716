import { useState } from "react";
import { getContentChanges } from "../../domain/changes";
import type { AnyRecord } from "../../domain/model";
import { useViewer } from "../../lib/session/viewer";
import { ResubmissionCard } from "../approvals/ResubmissionCard";
import { statusTones } from "../kit/Badge";
import { Callout } from "../kit/Callout";

function RemarksCallout({ record }: { record: AnyRecord }) {
  const tone = record.approvedAt === null ? statusTones[record.status] : "good";
  return (
    record.remarks !== null && (
      <Callout tone={tone} icon="message-square" message={`Remarks from ${record.hodName}`} help={record.remarks} />
    )
  );
}

interface Props {
  record: AnyRecord;
  deciding: boolean;
}

/** What the reader should know before reading the record itself. */
export function RecordNotices({ record, deciding }: Props) {
  const own = useViewer().id === record.requesterId;
  const [asOpened] = useState(record);
  const changedOnScreen = !own && getContentChanges(asOpened, record).length > 0;

  return (
    <>
      {changedOnScreen && (
        <Callout
          role="alert"
          icon="refresh-cw"
          message="This was edited while you had it open"
          help="You are now looking at the new version."
        />
      )}
      <RemarksCallout record={record} />
      {record.status === "submitted" && record.sentBack && !own && (
        <ResubmissionCard record={record} sentBack={record.sentBack} />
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
