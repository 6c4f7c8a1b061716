import { hasAnyRole } from "../../domain/access";
import { getDepartedHolderLookups, getDepartedRequesterLookups } from "../../domain/lookups/holders";
import { useCount } from "../../lib/reading/hooks";
import { useViewer } from "../../lib/session/viewer";
import { RowsCard } from "../kit/layout";
import { DepartureRow } from "../leavers/DepartureRow";

/** The leavers' records that the viewer can act on as an HOD or a buyer. */
export function DeparturesCard() {
  const viewer = useViewer();
  const requesterCount = useCount(hasAnyRole(viewer, "hod") ? getDepartedRequesterLookups(viewer) : []).data ?? 0;
  const buyerCount = useCount(hasAnyRole(viewer, "buyer") ? getDepartedHolderLookups("buyer") : []).data ?? 0;
  if (requesterCount + buyerCount === 0) return null;
  return (
    <RowsCard>
      {requesterCount > 0 && <DepartureRow role="requester" count={requesterCount} />}
      {buyerCount > 0 && <DepartureRow role="buyer" count={buyerCount} />}
    </RowsCard>
  );
}
