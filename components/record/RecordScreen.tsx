import { useIsFocused } from "expo-router";
import { useState, type ReactNode } from "react";
import { isDepartmentHead } from "../../domain/access";
import type { AnyRecord, User } from "../../domain/model";
import type { RecordRef } from "../../lib/paths";
import { useApprovalRoute } from "../../lib/reading/useApprovalRoute";
import { useRecord } from "../../lib/reading/useRecord";
import { useTimeline } from "../../lib/reading/useTimeline";
import { useViewer } from "../../lib/session/viewer";
import { useNow } from "../../lib/useNow";
import { canPerformAction } from "../../domain/workflow";
import { NotLoaded, Staleness } from "../kit/Loaded";
import { Page } from "../kit/Page";
import { Scroller } from "../kit/Scroller";
import { OrderCard } from "../orders/OrderCard";
import { UnavailableRecord } from "../shell/Unavailable";
import { LatestComment } from "./LatestComment";
import { NfaContents } from "./NfaContents";
import { RecordActionButtons, type Opened } from "./RecordActionButtons";
import { getRecordActions, type ActionSlot } from "./recordActions";
import { RecordHeading } from "./RecordHeading";
import { RecordNotices } from "./RecordNotices";
import { RequestContents } from "./RequestContents";
import { StandingCard } from "./StandingCard";
import { Timeline } from "./Timeline";

interface InQueue {
  trailing?: ReactNode;
  onDecided?: (record: AnyRecord) => void;
}

/** A present HOD who looks at their own department's record need not ask the server who should have it. */
const mayBeMisplaced = (record: AnyRecord, viewer: User) =>
  record.status === "submitted" &&
  !(record.hodId === viewer.id && isDepartmentHead(viewer, record.departmentId) && !viewer.awayUntil);

function OpenRecord({ record, staleness, trailing, onDecided }: InQueue & { record: AnyRecord; staleness: ReactNode }) {
  const viewer = useViewer();
  const now = useNow();
  const timeline = useTimeline(record);
  const route = useApprovalRoute(mayBeMisplaced(record, viewer) ? record.departmentId : null, record.requesterId).data;
  // Held here, not by its button, so that a sheet and its typing outlast the record moving on beneath it.
  const [opened, setOpened] = useState<Opened | null>(null);
  // A link can push another screen, which the sheet would cover. Its draft stays stored.
  const isFocused = useIsFocused();
  if (opened && !isFocused) setOpened(null);

  function buttonsAt(place: ActionSlot) {
    const offers = getRecordActions(place, { record, viewer, now, route });
    return (
      offers.length > 0 && (
        <RecordActionButtons offers={offers} record={record} main={place === "bar"} onOpen={setOpened} />
      )
    );
  }

  // An approver wants first what is asked for; everyone else, where it has got to.
  const deciding = canPerformAction(viewer, "approve", record, now);
  const standing = (
    <StandingCard record={record} route={route}>
      {buttonsAt("standing")}
    </StandingCard>
  );

  return (
    <Page title={record.number} trailing={trailing} footer={buttonsAt("bar")}>
      <Scroller refreshable>
        {staleness}
        <RecordHeading record={record} />
        <RecordNotices record={record} deciding={deciding} />
        {canPerformAction(viewer, "comment", record, now) && (
          <LatestComment events={timeline.data ?? []}>{buttonsAt("comment")}</LatestComment>
        )}
        {!deciding && standing}
        {record.kind === "pr" && record.order && (
          <OrderCard request={record} order={record.order}>
            {buttonsAt("order")}
          </OrderCard>
        )}
        {record.kind === "nfa" ? <NfaContents nfa={record} /> : <RequestContents request={record} />}
        {deciding && standing}
        <Timeline timeline={timeline} />
        {buttonsAt("timeline")}
      </Scroller>
      {opened && (
        <opened.SheetComponent
          record={record}
          label={opened.label}
          onClose={() => setOpened(null)}
          onDecided={onDecided}
        />
      )}
    </Page>
  );
}

export function RecordScreen({ kind, id, ...queue }: RecordRef & InQueue) {
  const query = useRecord(kind, id);
  if (query.data) return <OpenRecord record={query.data} staleness={<Staleness query={query} />} {...queue} />;
  return (
    <Page title={kind === "nfa" ? "NFA" : "Purchase request"}>
      {query.data === null ? <UnavailableRecord /> : <NotLoaded query={query} what="this record" />}
    </Page>
  );
}
