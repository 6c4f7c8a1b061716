import { router } from "expo-router";
import { getDay, formatNearDay } from "../../domain/days";
import { getPendingElsewhereLookups } from "../../domain/lookups/holders";
import { getAwayEndDay } from "../../domain/routing";
import { useViewer } from "../../lib/session/viewer";
import { useNow } from "../../lib/useNow";
import { RerouteOffer } from "../approvals/RerouteOffer";
import { MenuRow } from "../kit/MenuRow";
import { ViewCard } from "./ViewCard";

export function PendingCard() {
  const now = useNow();
  const viewer = useViewer();
  const awayUntil = getAwayEndDay(viewer, getDay(now));
  return (
    <>
      {!awayUntil && <RerouteOffer lookups={getPendingElsewhereLookups(viewer)} />}
      <ViewCard view="pending" needsAction>
        {awayUntil && (
          <MenuRow
            icon="calendar"
            tone="waiting"
            title={`You are away through ${formatNearDay(awayUntil, now)}`}
            detail="Hand over what waits, or end your time away"
            onPress={() => router.navigate("/account")}
          />
        )}
      </ViewCard>
    </>
  );
}
