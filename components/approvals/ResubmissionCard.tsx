import { getContentChanges } from "../../domain/changes";
import type { AnyRecord } from "../../domain/model";
import { getLineName } from "../../domain/words/changes";
import { describePartialApproval } from "../../domain/words/partialApproval";
import { useViewer } from "../../lib/session/viewer";
import { palette } from "../../lib/tokens";
import { ChangeList } from "../kit/ChangeList";
import { Card, VStack } from "../kit/layout";
import { LinkedText } from "../kit/LinkedText";
import { Txt } from "../kit/Txt";

/** The remarks of a send-back or a buyer's return, and what differs from the version that they were about. */
export function ResubmissionCard({ record }: { record: AnyRecord }) {
  const viewer = useViewer();
  const { sentBack } = record;
  if (record.status !== "submitted" || !sentBack || viewer.id === record.requesterId) return null;

  const sender = viewer.id === sentBack.byId ? "you" : sentBack.byName;
  const isReturn = sentBack.byRole === "buyer";
  const changes = getContentChanges(sentBack.content, record);
  const partialApproval = describePartialApproval(sentBack);
  const previouslyDeclinedLines = record.lines.filter(({ id }) => sentBack.declinedLineIds.includes(id));

  return (
    <Card gap="s" style={{ backgroundColor: palette.marked, borderColor: palette.markedEdge }}>
      <VStack gap="xs">
        <Txt as="strong">
          {changes.length > 0 ? "Changed" : "Nothing changed"} since{" "}
          {isReturn ? "it was approved" : `${sender} sent it back`}
        </Txt>
        <LinkedText as="detail">{`${isReturn ? `Returned by ${sender}, the buyer: ` : ""}“${sentBack.remarks}”`}</LinkedText>
      </VStack>
      {changes.length > 0 && <ChangeList changes={changes} lines={record.lines} />}
      {partialApproval && <Txt as="detail">{partialApproval.message}</Txt>}
      {previouslyDeclinedLines.length > 0 && (
        <Txt as="label">Left out then, and asked for again: {previouslyDeclinedLines.map(getLineName).join("; ")}</Txt>
      )}
    </Card>
  );
}
