import { getContentChanges } from "../../domain/changes";
import type { AnyRecord, SendBack } from "../../domain/model";
import { useViewer } from "../../lib/session/viewer";
import { palette } from "../../lib/tokens";
import { Card, VStack } from "../kit/layout";
import { Txt } from "../kit/Txt";
import { ChangeList } from "../kit/ChangeList";

/** What was asked for, and what differs from the version that was sent back. */
export function ResubmissionCard({ record, sentBack }: { record: AnyRecord; sentBack: SendBack }) {
  const sender = useViewer().id === sentBack.byId ? "you" : sentBack.byName;
  const changes = getContentChanges(sentBack.content, record);
  return (
    <Card gap="s" style={{ backgroundColor: palette.marked, borderColor: palette.markedEdge }}>
      <VStack gap="xs">
        <Txt as="strong">
          {changes.length > 0 ? "Changed" : "Nothing changed"} since {sender} sent it back
        </Txt>
        <Txt as="detail">“{sentBack.remarks}”</Txt>
      </VStack>
      {changes.length > 0 && <ChangeList changes={changes} />}
    </Card>
  );
}
