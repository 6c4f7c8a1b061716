import { router } from "expo-router";
import { getDay, formatNearDay } from "../../domain/days";
import { getPendingElsewhereLookups } from "../../domain/lookups/holders";
import { getAwayEndDay } from "../../domain/routing";
import { useReroutePlan } from "../../lib/admin/useReroutePlan";
import { useViewer } from "../../lib/session/viewer";
import { useNow } from "../../lib/useNow";
import { RerouteCallout, ReroutePlanFailure } from "../approvals/RerouteOffer";
import { MenuRow } from "../kit/MenuRow";
import { ViewCard } from "./ViewCard";

export function PendingCard() {
  const now = useNow();
  const viewer = useViewer();
  const awayUntil = getAwayEndDay(viewer, getDay(now));
  const { plan, isRefreshing, failedQuery } = useReroutePlan(awayUntil ? [] : getPendingElsewhereLookups(viewer));
  const rerouteOffers = plan?.groups.map((group) => (
    <RerouteCallout key={group.approver.id} group={group} isRefreshing={isRefreshing} />
  ));
  return (
    <>
      {failedQuery && <ReroutePlanFailure query={failedQuery} />}
      <ViewCard view="pending" needsAction notices={failedQuery ? [] : rerouteOffers}>
        {awayUntil && (
          <MenuRow
            icon="calendar"
            tone="waiting"
            title={`You are away through ${formatNearDay(awayUntil, now)}`}
            detail="End your time away, or hand over anything that waits"
            onPress={() => router.navigate("/account")}
          />
        )}
      </ViewCard>
    </>
  );
}
