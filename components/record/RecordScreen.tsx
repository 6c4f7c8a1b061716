import type { ReactNode } from "react";
import { isDepartmentHead } from "../../domain/access";
import type { AnyRecord, User } from "../../domain/model";
import { useMarkRecordSeen } from "../../lib/alerts/useAlerts";
import type { RecordRef } from "../../lib/paths";
import { useApprovalRoute } from "../../lib/reading/useApprovalRoute";
import { useRecord } from "../../lib/reading/useRecord";
import { useTimeline } from "../../lib/reading/useTimeline";
import { useViewer } from "../../lib/session/viewer";
import { useNow } from "../../lib/useNow";
import { canPerformAction } from "../../domain/workflow";
import { selectActions, type ActionRule } from "../actions/actionRules";
import { RecordActionButtons } from "../actions/RecordActionButtons";
import { RecordSheetsProvider } from "../actions/RecordSheets";
import { ResubmissionCard } from "../approvals/ResubmissionCard";
import { NotLoaded, Staleness } from "../kit/Loaded";
import { Page } from "../kit/Page";
import { Scroller } from "../kit/Scroller";
import { OrdersCard } from "../orders/OrdersCard";
import { ProblemCallout } from "../orders/ProblemCallout";
import { UnavailableRecord } from "../shell/Unavailable";
import { DecisionContents } from "./DecisionContents";
import { LatestComment } from "./LatestComment";
import { NfaContents } from "./NfaContents";
import { footerRules, remarksRules, replyRules, standingRules, timelineRules } from "./recordActions";
import { RecordHeading } from "./RecordHeading";
import { RecordMenu } from "./RecordMenu";
import { RecordNotices } from "./RecordNotices";
import { RequestContents } from "./RequestContents";
import { StandingCard } from "./StandingCard";
import { Timeline } from "./Timeline";

interface QueueProps {
  trailing?: ReactNode;
  onDecided?: (record: AnyRecord) => void;
}

/** A present HOD who looks at their own department's record need not ask the server who should have it. */
const needsRouteCheck = (record: AnyRecord, viewer: User) =>
  record.status === "submitted" &&
  !(record.hodId === viewer.id && isDepartmentHead(viewer, record.departmentId) && !viewer.awayUntil);

function OpenRecord({
  record,
  staleness,
  trailing,
  onDecided,
}: QueueProps & { record: AnyRecord; staleness: ReactNode }) {
  const viewer = useViewer();
  const now = useNow();
  const timeline = useTimeline(record);
  const route = useApprovalRoute(needsRouteCheck(record, viewer) ? record.departmentId : null, record.requesterId).data;
  const context = { record, viewer, now, route };
  useMarkRecordSeen(record);

  function renderButtons(rules: ActionRule[]) {
    const actions = selectActions(rules, context);
    return actions.length > 0 && <RecordActionButtons actions={actions} main={rules === footerRules} />;
  }

  const headerActions = (
    <>
      {trailing}
      <RecordMenu context={context} />
    </>
  );

  // An approver wants first what is asked for; everyone else, where it has got to.
  const isDeciding = canPerformAction(viewer, "approve", record, now);
  const latestComment = canPerformAction(viewer, "comment", record, now) && (
    <LatestComment record={record}>{renderButtons(replyRules)}</LatestComment>
  );
  const standingCard = (
    <StandingCard record={record} route={route}>
      {renderButtons(standingRules)}
    </StandingCard>
  );
  const history = (
    <>
      <Timeline timeline={timeline} lines={record.lines} />
      {renderButtons(timelineRules)}
    </>
  );

  return (
    <RecordSheetsProvider record={record} onDecided={onDecided}>
      <Page title={record.number} trailing={headerActions} footer={renderButtons(footerRules)}>
        <Scroller refreshable>
          {staleness}
          <RecordHeading record={record} />
          {!isDeciding && latestComment}
          {record.kind === "pr" && record.problem && <ProblemCallout problem={record.problem} />}
          <RecordNotices record={record} isDeciding={isDeciding} remarksButtons={renderButtons(remarksRules)} />
          {isDeciding ? (
            <DecisionContents record={record} latestComment={latestComment}>
              {standingCard}
              {history}
            </DecisionContents>
          ) : (
            <>
              <ResubmissionCard record={record} />
              {standingCard}
              {record.kind === "pr" && <OrdersCard request={record} />}
              {record.kind === "nfa" ? <NfaContents nfa={record} /> : <RequestContents request={record} />}
              {history}
            </>
          )}
        </Scroller>
      </Page>
    </RecordSheetsProvider>
  );
}

export function RecordScreen({ kind, id, ...queue }: RecordRef & QueueProps) {
  const query = useRecord(kind, id);
  if (query.data) return <OpenRecord record={query.data} staleness={<Staleness query={query} />} {...queue} />;
  return (
    <Page title={kind === "nfa" ? "NFA" : "Purchase request"}>
      {query.data === null ? <UnavailableRecord /> : <NotLoaded query={query} what="this record" />}
    </Page>
  );
}
