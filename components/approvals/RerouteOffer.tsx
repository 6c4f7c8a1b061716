import type { ReactNode } from "react";
import { formatDay } from "../../domain/days";
import type { RecordLookups } from "../../domain/lookups/records";
import type { AnyRecord } from "../../domain/model";
import type { RerouteGroup } from "../../domain/rerouting";
import { formatCount } from "../../domain/text";
import { useReroutePlan } from "../../lib/admin/useReroutePlan";
import { toFailure } from "../../lib/commands/failure";
import { useRerouting } from "../../lib/commands/useRerouting";
import type { QueryResult } from "../../lib/reading/hooks";
import { useViewer } from "../../lib/session/viewer";
import { ActionButton } from "../kit/ActionButton";
import { Callout, FailureCallout } from "../kit/Callout";
import { RetryButton } from "../kit/Loaded";

function getButtonLabel({ approver, records }: RerouteGroup, viewerId: string) {
  if (approver.id === viewerId) return "Take over";
  return records.every(({ hodId }) => hodId === viewerId) ? "Hand over" : "Reroute";
}

function describeGroup({ approver, records }: RerouteGroup, viewerId: string) {
  const getName = (id: string | null, name: string | null) => (id === viewerId ? "you" : name);
  const holderNames = new Set(records.map(({ hodId, hodName }) => getName(hodId, hodName)));
  const absence = approver.awayUntil ? ` ${approver.name} is away through ${formatDay(approver.awayUntil)}.` : "";
  return {
    message: `${formatCount(records.length, "record")} can go to ${getName(approver.id, approver.name)}`,
    help: `${records.length === 1 ? "It is" : "They are"} with ${[...holderNames].join(", ")}.${absence}`,
  };
}

export function RerouteCallout({ group, isRefreshing }: { group: RerouteGroup; isRefreshing?: boolean }) {
  const viewerId = useViewer().id;
  const { mutate, variables: recordsInProgress, error, isPending } = useRerouting();
  // `group` shrinks as each record moves.
  const shownGroup = isPending ? { ...group, records: recordsInProgress } : group;
  return (
    <>
      <Callout icon="shuffle" {...describeGroup(shownGroup, viewerId)}>
        <ActionButton
          small
          online
          label={getButtonLabel(shownGroup, viewerId)}
          loading={isPending || isRefreshing}
          onPress={() => mutate(group.records)}
        />
      </Callout>
      <FailureCallout failure={error && toFailure(error)} />
    </>
  );
}

export function ReroutePlanFailure({ query }: { query: QueryResult<unknown> }) {
  return (
    <Callout tone="quiet" icon="cloud-off" message="Could not check for records to reroute">
      <RetryButton query={query} />
    </Callout>
  );
}

interface Props {
  /** They find submitted records. */
  lookups: RecordLookups;
  /** Renders the next step for the records that rerouting would not help. */
  renderRemaining?: (records: AnyRecord[]) => ReactNode;
}

/** Offers to reroute records wherever that helps, with their count and their next approver. */
export function RerouteOffer({ lookups, renderRemaining }: Props) {
  const { plan, isRefreshing, failedQuery } = useReroutePlan(lookups);
  if (failedQuery) return <ReroutePlanFailure query={failedQuery} />;
  if (!plan) return null;
  return (
    <>
      {plan.groups.map((group) => (
        <RerouteCallout key={group.approver.id} group={group} isRefreshing={isRefreshing} />
      ))}
      {plan.remainingRecords.length > 0 && renderRemaining?.(plan.remainingRecords)}
    </>
  );
}
