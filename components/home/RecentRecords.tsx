import { useRecentNfas, useRecentRequests } from "../../lib/forms/useRecentRecords";
import { useViewer } from "../../lib/session/viewer";
import { Caption, RowsCard } from "../kit/layout";
import { RecordRow } from "../lists/RecordRow";
import { PurchaseGuide } from "./PurchaseGuide";

const MAX_ROW_COUNT = 4;
/** A requester with fewer records than this on Home also gets the guide. */
const MIN_RECORDS_WITHOUT_GUIDE = 3;

/** The requester's latest purchases. `omittedIds` are the records that Home shows above. */
export function RecentRecords({ omittedIds }: { omittedIds: string[] }) {
  const hasOtherRoles = useViewer().roles.length > 1;
  const nfas = useRecentNfas();
  const requests = useRecentRequests();
  if (!nfas || !requests) return null;

  // Once an NFA has a request, the request says where the purchase stands.
  const records = [...nfas.filter(({ liveRequestCount }) => liveRequestCount === 0), ...requests]
    .filter(({ id }) => !omittedIds.includes(id))
    .sort((a, b) => b.createdAt - a.createdAt)
    .slice(0, MAX_ROW_COUNT);
  const isNewcomer = nfas.length === 0;
  const hasFewRecords = !hasOtherRoles && records.length + omittedIds.length < MIN_RECORDS_WITHOUT_GUIDE;

  return (
    <>
      {records.length > 0 && (
        <>
          <Caption>Your latest</Caption>
          <RowsCard>
            {records.map((record) => (
              <RecordRow key={record.id} record={record} />
            ))}
          </RowsCard>
        </>
      )}
      {(isNewcomer || hasFewRecords) && <PurchaseGuide isNewcomer={isNewcomer} showsSteps={!hasOtherRoles} />}
    </>
  );
}
